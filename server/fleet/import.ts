// A row is a tanker, with its usual driver where it names one. It is saved by the same rules as on screen.
import { setImmediate } from 'node:timers/promises';
import type { Unit } from '../../domain/booking';
import { fields } from '../../domain/fields';
import { limits } from '../../domain/limits';
import { plateKeyOf } from '../../domain/numbers';
import { readWhole } from '../../domain/reading';
import { Size } from '../../domain/schemas/common';
import type { Fleet } from '../../domain/schemas/fleet';
import { scopeOf, type Actor } from '../core/access/actors';
import type { Context } from '../core/context';
import type { Hydrant } from '../core/loadedCity/city';
import { toMobile } from '../core/lookup/mobile';
import { noKey } from '../core/writes/idempotency';
import { invalid, notFound, Refusal } from '../refusal';
import type { Columns } from '../sheets/header';
import type { Importer, Outcome, Values } from '../sheets/importer';
import type { Phrase } from '../words';
import { addDriver, addTanker, isSameName, readFleet, updateDriver, updateTanker } from './fleet';

type Field = 'plate' | 'size' | 'driver' | 'phone';

/** A header that names the other unit is not the city's size. */
const columnsIn = (unit: Unit): Columns<Field> => ({
  plate: {
    title: 'Plate',
    names: [
      'Plate No',
      'Number Plate',
      'Tanker',
      'Tanker No',
      'Vehicle No',
      'Reg No',
      'Registration',
      'Registration No',
    ],
    isRequired: true,
  },
  size: {
    title: 'Size',
    names: ['Tanker Size', 'Capacity', `Size (${unit})`, `Capacity (${unit})`],
    isRequired: true,
  },
  driver: { title: 'Driver', names: ['Driver Name', "Driver's Name"] },
  phone: {
    title: 'Phone',
    names: ['Phone No', 'Mobile', 'Mobile No', 'Cell', 'Cell No', 'Contact No', 'Driver Phone', 'Driver Mobile'],
    isCode: true,
  },
});

const unitWords = { gallons: /\s*(gallons?|gals?|g)\.?$/i, litres: /\s*(lit(re|er)s?|ltrs?|l)\.?$/i };

function rowReader({ city }: Context, hydrant: Hydrant): Importer<Field>['read'] {
  const plates = new Map<string, string>();
  return (cells) => {
    const plate = fields.plateNo.clean(cells.plate ?? '');
    const driver = fields.name.clean(cells.driver ?? '');
    const size = Size.safeParse(readWhole((cells.size ?? '').trim().replace(unitWords[city.unit], ''))).data;
    const phone = toMobile(cells.phone ?? '', city.country);
    const problem = fields.plateNo.problem(plate) ?? (driver || phone ? fields.name.problem(driver) : undefined);
    if (problem) return (say) => problem(say.field);
    if (!plateKeyOf(plate)) return (say) => say.staff.fleet.emptyPlate;
    if (!size) return (say) => say.imports.fleet.notSize(city.unit);
    if (!phone && (driver || cells.phone?.trim())) return (say) => say.input.notMobile(city.country);

    // Another spelling of a plate is given the first, by which it is found to be a repeat.
    if (!plates.has(plateKeyOf(plate))) plates.set(plateKeyOf(plate), plate);
    if (plates.size > limits.fleetRows) throw invalid((say) => say.imports.fleet.tooMany(limits.fleetRows));
    // No request can be booked in such a size, so it may be a slip of the finger.
    const isOffered = hydrant.tariffs.some(({ tankerSize, withdrawn }) => tankerSize === size && !withdrawn);
    const note: Phrase = (say) => say.imports.fleet.notOffered(hydrant.name, say.size(size, city.unit));
    const values = { plate: plates.get(plateKeyOf(plate)), size: String(size), driver, phone };
    return isOffered ? { values } : { values, note };
  };
}

export function fleetImport(ctx: Context, actor: Actor, named: string | undefined): Importer<Field> {
  const { hydrantId } = scopeOf(actor, named);
  if (hydrantId === undefined) throw invalid((say) => say.staff.chooseHydrant, 'hydrantId');
  const hydrant = ctx.city.hydrants.get(hydrantId);
  if (!hydrant?.listed) throw notFound('hydrant');

  async function saveRow({ tankers, drivers }: Fleet, row: Values<Field>, dryRun: boolean): Promise<Outcome> {
    const plateNo = row.plate as string;
    const size = Number(row.size);
    const name = row.driver as string;
    const phone = row.phone;
    const tanker = tankers.find((one) => plateKeyOf(one.plateNo) === plateKeyOf(plateNo));
    const namesakes = drivers.filter((one) => isSameName(one.name, name));
    // The tanker's own driver under another phone has a new number. Any other namesake is another person.
    let driver = namesakes.find((one) => one.phone === phone) ?? namesakes.find(({ id }) => id === tanker?.driverId);
    const isSameDriver = !phone || (driver?.phone === phone && driver.id === tanker?.driverId);
    const outcome = !tanker ? 'added' : tanker.size === size && isSameDriver ? 'unchanged' : 'changed';
    if (dryRun || outcome === 'unchanged') return outcome;

    if (phone && driver) Object.assign(driver, await updateDriver(ctx, actor, driver.id, { phone }));
    else if (phone) drivers.push((driver = (await addDriver(ctx, actor, { hydrantId, name, phone }, noKey)).record));
    if (tanker) await updateTanker(ctx, actor, tanker.id, { size, driverId: driver?.id });
    else await addTanker(ctx, actor, { hydrantId, plateNo, size, driverId: driver?.id }, noKey);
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
    key: 'plate',
    read: rowReader(ctx, hydrant),
    inBatch: (dryRun, work) => work((rows) => save(rows, dryRun)),
  };
}
