// Each row of a fleet's file is saved by the same rules as on screen.
import { setImmediate } from 'node:timers/promises';
import { plateKeyOf } from '../../domain/numbers';
import type { Fleet } from '../../domain/schemas/fleet';
import { scopeOf, type Actor } from '../core/access/actors';
import type { Context } from '../core/context';
import { noKey } from '../core/writes/idempotency';
import { invalid, notFound, Refusal } from '../refusal';
import type { Importer, Outcome, Values } from '../sheets/importer';
import { addDriver, isSameName, updateDriver } from './drivers';
import { readFleet } from './fleet';
import { addTanker, updateTanker } from './tankers';
import { columnsIn, rowReader, type Field } from './importRows';

export function fleetImport(ctx: Context, actor: Actor, named: string | undefined): Importer<Field> {
  const { hydrantId } = scopeOf(actor, named);
  if (hydrantId === undefined) throw invalid((say) => say.staff.chooseHydrant, 'hydrantId');
  const hydrant = ctx.city.hydrants.get(hydrantId);
  if (!hydrant?.listed) throw notFound('hydrant');

  async function saveRow({ tankers, drivers }: Fleet, row: Values<Field>, dryRun: boolean): Promise<Outcome> {
    const plateNo = row.plate as string;
    const size = Number(row.size);
    const name = row.driver ?? '';
    const { phone, owner } = row;
    const tanker = tankers.find((one) => plateKeyOf(one.plateNo) === plateKeyOf(plateNo));
    const namesakes = drivers.filter((one) => isSameName(one.name, name));
    // The tanker's own driver under another phone has a new number. Any other namesake is another person.
    let driver = namesakes.find((one) => one.phone === phone) ?? namesakes.find(({ id }) => id === tanker?.driverId);
    const isSameDriver = !phone || (driver?.phone === phone && driver.id === tanker?.driverId);
    const isSameOwner = owner === undefined || owner === tanker?.owner;
    const outcome = !tanker ? 'added' : tanker.size === size && isSameDriver && isSameOwner ? 'unchanged' : 'changed';
    if (dryRun || outcome === 'unchanged') return outcome;

    if (phone && driver) Object.assign(driver, await updateDriver(ctx, actor, driver.id, { phone }));
    else if (phone) drivers.push((driver = (await addDriver(ctx, actor, { hydrantId, name, phone }, noKey)).record));
    if (tanker) await updateTanker(ctx, actor, tanker.id, { size, owner, driverId: driver?.id });
    else await addTanker(ctx, actor, { hydrantId, plateNo, size, owner, driverId: driver?.id }, noKey);
    return outcome;
  }

  async function save(rows: Values<Field>[], dryRun: boolean): Promise<Outcome[]> {
    const fleet = await readFleet(ctx, actor, hydrantId);
    const outcomes = [] as Outcome[];
    for (const row of rows) {
      const outcome = await saveRow(fleet, row, dryRun).catch((error: unknown) => {
        if (error instanceof Refusal) return error.phrase;
        throw error;
      });
      outcomes.push(outcome);
      // SQLite answers without yielding to the event loop, so other calls get their turn here.
      await setImmediate();
    }
    return outcomes;
  }

  return {
    columns: columnsIn(ctx.city.unit),
    memory: { database: ctx, scope: `fleet ${hydrantId}` },
    read: rowReader(ctx.city, hydrant),
    inBatch: (dryRun, work) => work((rows) => save(rows, dryRun)),
  };
}
