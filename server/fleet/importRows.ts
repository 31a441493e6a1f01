// A row of a fleet's file is a tanker, with its usual driver where it names one.
import type { Unit } from '../../domain/booking';
import { fields } from '../../domain/fields';
import { limits } from '../../domain/limits';
import { plateKeyOf } from '../../domain/numbers';
import { readWhole } from '../../domain/reading';
import { Size } from '../../domain/schemas/common';
import type { City, Hydrant } from '../core/loadedCity/city';
import { mobileInCell } from '../core/lookup/mobileCell';
import { invalid } from '../refusal';
import { meansNone } from '../sheets/cells';
import { each, type Columns } from '../sheets/columns';
import type { Clean, Importer } from '../sheets/importer';

export type Field = 'plate' | 'size' | 'driver' | 'phone' | 'owner';

const unitNames = {
  gallons: ['gallons', 'gallon', 'gals', 'gal', 'glns', 'gln', 'g', 'گیلن'],
  litres: ['litres', 'litre', 'liters', 'liter', 'ltrs', 'ltr', 'l', 'لیٹر'],
};
const phones = each(['Phone', 'Ph', 'Mobile', 'Mob', 'Cell', 'Contact'], ['', 'No']);

const DRIVER = /driver|ڈرائیور/i;
const OTHER_PERSON = /owner|contractor|proprietor|vendor|supervisor|helper|conductor|cleaner|مالک|ٹھیکیدار/i;

/** A trip's link goes to this phone. Where a file names other people too, a phone is that of the last one before it. */
function mayBeAnothers(headers: string[], place: number): boolean {
  const person = headers.slice(0, place + 1).findLast((header) => DRIVER.test(header) || OTHER_PERSON.test(header));
  return person ? !DRIVER.test(person) : headers.some((header) => OTHER_PERSON.test(header));
}

/** A header that names the other unit is not the city's size. */
export const columnsIn = (unit: Unit): Columns<Field> => ({
  plate: {
    title: 'Plate',
    names: [
      [
        ...each(['Tanker', 'Registration', 'Vehicle Reg', 'Vehicle Registration'], ['', 'No']),
        ...each(['Plate', 'Vehicle', 'Veh', 'Reg', 'Regn', 'Truck', 'Bowser'], ['No']),
        ...['Number Plate', 'گاڑی نمبر', 'ٹینکر نمبر', 'نمبر پلیٹ'],
      ],
    ],
    isRequired: true,
  },
  size: {
    title: 'Size',
    names: [
      [
        ...each(['Size', 'Tanker Size', 'Capacity', 'Tanker Capacity'], ['', ...each(['', 'in'], unitNames[unit])]),
        'سائز',
        'گنجائش',
      ],
    ],
    isRequired: true,
  },
  driver: { title: 'Driver', names: [['Driver Name', 'Drivers Name', 'Name of Driver', 'ڈرائیور', 'ڈرائیور کا نام']] },
  phone: {
    title: 'Phone',
    surerNames: [...each(['Driver', 'Drivers'], phones), ...each(phones, ['of Driver'])],
    names: [[...phones, ...each(['موبائل', 'فون'], ['', 'نمبر'])]],
    isCode: true,
    isDoubtful: mayBeAnothers,
  },
  owner: {
    title: 'Owner',
    names: [
      [
        ...each(['Owner', 'Contractor'], ['', 'Name']),
        ...each(['Name of'], ['Owner', 'Contractor']),
        'مالک',
        'ٹھیکیدار',
      ],
    ],
  },
});

/** A driver is saved only with both his name and his mobile. Without them the tanker keeps the one that it has. */
function readDriver(row: Clean<Field>, nameCell = '', phoneCell = '', { country }: City): void {
  const name = meansNone(nameCell) ? '' : fields.name.clean(nameCell);
  const phone = mobileInCell(phoneCell, country);
  const problem = name ? fields.name.problem(name) : undefined;
  if (problem) row.flaws.push((say) => problem(say.field));
  else if (typeof phone === 'string' && name) Object.assign(row.values, { driver: name, phone });
  else if (typeof phone === 'string') row.flaws.push((say) => say.imports.fleet.noDriver);
  else if (phone.reason !== 'none') row.flaws.push(phone.flaw);
  else if (name) row.flaws.push((say) => say.imports.fleet.noPhone(name));
}

function readOwner(row: Clean<Field>, text: string): void {
  const owner = fields.owner.clean(text);
  const problem = fields.owner.problem(owner);
  if (problem) row.flaws.push((say) => problem(say.field));
  else row.values.owner = meansNone(owner) ? null : owner;
}

export function rowReader(city: City, hydrant: Hydrant): Importer<Field>['read'] {
  const unit = new RegExp(`(${unitNames[city.unit].join('|')})\\.?$`, 'i');
  const plates = new Map<string, string>();
  return (cells) => {
    const plate = fields.plateNo.clean(cells.plate ?? '');
    const size = Size.safeParse(readWhole((cells.size ?? '').replace(unit, '').trim())).data;
    const problem = fields.plateNo.problem(plate);
    if (problem) return (say) => problem(say.field);
    if (!/\d/.test(plate)) return (say) => say.imports.fleet.notPlate(plate);
    if (!size) return (say) => say.imports.fleet.notSize(city.unit);

    // Another spelling of a plate is given the first, by which it is found to be a repeat.
    if (!plates.has(plateKeyOf(plate))) plates.set(plateKeyOf(plate), plate);
    if (plates.size > limits.fleetRows) throw invalid((say) => say.imports.fleet.tooMany(limits.fleetRows));
    const row: Clean<Field> = { values: { plate: plates.get(plateKeyOf(plate)), size: String(size) }, flaws: [] };
    readDriver(row, cells.driver, cells.phone, city);
    if (cells.owner !== undefined) readOwner(row, cells.owner);
    // No request can be booked in such a size, so it may be a slip of the finger.
    if (!hydrant.tariffs.some(({ tankerSize, withdrawn }) => tankerSize === size && !withdrawn))
      row.note = (say) => say.imports.fleet.notOffered(hydrant.name, say.size(size, city.unit));
    return row;
  };
}
