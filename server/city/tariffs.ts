import { startedTariffs } from '../../domain/price';
import type { StoredTariff, TariffInput } from '../../domain/schemas/admin';
import type { Hydrant } from '../core/loadedCity/city';
import { checkVersion, holdsAlready } from '../core/writes/versions';
import { flag, type Row } from '../db/tables';
import { newId } from '../db/values';
import { invalid, Refusal } from '../refusal';
import { en } from '../words';
import { found, isToRemove, note, todayIn, type CityEdit } from './edit';
import { listedHydrant } from './hydrants';

type Identity = Pick<TariffInput, 'hydrantId' | 'tankerSize' | 'effectiveFrom'> & { class?: string | null };
const rateNames = ['baseCharge', 'perKm', 'minKm', 'maxKm'] as const;

/** No two tariffs share this, so it names one on record even after it is removed and added again. */
export const tariffKey = ({ hydrantId, tankerSize, effectiveFrom, class: code }: Identity): string =>
  [hydrantId, tankerSize, effectiveFrom, code].filter(Boolean).join(' ');

export function presentTariffs({ tariffs }: Hydrant, today: string): StoredTariff[] {
  const current = startedTariffs(tariffs, today);
  return tariffs.map((row) => ({
    ...row,
    withdrawn: row.withdrawn === 1,
    state: row.effectiveFrom > today ? 'scheduled' : current.includes(row) ? 'in_force' : 'past',
  }));
}

function ratesOf(tariff: Pick<Row<'tariffs'>, (typeof rateNames)[number] | 'withdrawn'>) {
  const { baseCharge, perKm, minKm, maxKm, withdrawn } = tariff;
  return { baseCharge, perKm, minKm, maxKm, withdrawn: withdrawn === 1 };
}

function entryOf({ details }: CityEdit, hydrant: Hydrant, tariff: Identity) {
  const label = [hydrant.name, en.size(tariff.tankerSize, details.unit), tariff.class, tariff.effectiveFrom]
    .filter(Boolean)
    .join(', ');
  return { kind: 'tariff', recordId: tariffKey(tariff), label } as const;
}

const findTariff = ({ trx }: CityEdit, id: string) =>
  trx.selectFrom('tariffs').selectAll().where('id', '=', id).executeTakeFirst();

/** Only a tariff that has yet to start can leave its day. */
async function deleteScheduled(edit: CityEdit, tariff: Row<'tariffs'>, seen: number | undefined): Promise<void> {
  checkVersion(tariff, seen, (say) => say.staff.city.thisTariff);
  if (edit.actor.role !== 'command' && tariff.effectiveFrom <= todayIn(edit)) {
    throw new Refusal('wrong_status', (say) => say.staff.city.tariffStarted);
  }
  await edit.trx.deleteFrom('tariffs').where('id', '=', tariff.id).execute();
  await note(edit, { ...entryOf(edit, await listedHydrant(edit, tariff.hydrantId), tariff), before: ratesOf(tariff) });
}

/** Adds a tariff, or replaces the one of that hydrant, size, class and date. With an `id`, that tariff moves there. */
export async function setTariff(edit: CityEdit, input: TariffInput): Promise<void> {
  const { hydrantId, tankerSize, effectiveFrom, withdrawn = false } = input;
  const missing = withdrawn ? undefined : rateNames.find((name) => input[name] === undefined);
  if (missing) throw invalid((say) => say.input.missing(missing), missing);
  const { baseCharge = 0, perKm = 0, minKm = 0, maxKm = 0 } = withdrawn ? {} : input;
  if (maxKm < minKm) throw invalid((say) => say.staff.city.maxUnderMin, 'maxKm');
  const rates = { baseCharge, perKm, minKm, maxKm, withdrawn: flag(withdrawn) };

  const code = input.class ?? null;
  if (code !== null && !edit.details.classes.some((one) => one.code === code))
    throw invalid((say) => say.staff.classes.unknown(code), 'class');
  const hydrant = await listedHydrant(edit, hydrantId);
  const old = hydrant.tariffs.find((tariff) => tariffKey(tariff) === tariffKey(input));
  const named = input.id === undefined ? undefined : found('tariff', await findTariff(edit, input.id));
  const moved = named?.id === old?.id ? undefined : named;
  if (moved && old) throw new Refusal('already_exists', (say) => say.staff.city.tariffInTheWay);
  if (old && holdsAlready(old, rates)) return;
  // A file holds a city's past prices too.
  if (edit.actor.role !== 'command' && effectiveFrom < todayIn(edit))
    throw invalid((say) => say.staff.city.inThePast, 'effectiveFrom');
  if (old) checkVersion(old, input.version, (say) => say.staff.city.thisTariff);
  if (moved) await deleteScheduled(edit, moved, input.version);

  const columns = { ...rates, version: ((old ?? moved)?.version ?? 0) + 1 };
  await edit.trx
    .insertInto('tariffs')
    .values({ id: (old ?? moved)?.id ?? newId(), hydrantId, tankerSize, effectiveFrom, class: code, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
  await note(edit, { ...entryOf(edit, hydrant, input), before: old && ratesOf(old), after: ratesOf(rates) });
}

export async function removeTariff(edit: CityEdit, id: string, seen?: number): Promise<void> {
  const tariff = await isToRemove(edit, 'tariff', id, await findTariff(edit, id));
  if (tariff) await deleteScheduled(edit, tariff, seen);
}
