import { bbox } from '@turf/bbox';
import type { MultiPolygon } from 'geojson';
import type { CountryCode } from 'libphonenumber-js/max';
import type { Bounds, Place } from '../../domain/schemas/city';
import type { Tariff } from '../../domain/schemas/request';
import type { Context } from './context';
import type { Reader, Row } from '../db/tables';
import { placeFinder } from './places';
import { Fault } from '../refusal';
import { calendarOf, type Calendar } from './calendar';

/** What is stored of a city file besides its hydrants and staff. */
export interface CityDocument {
  name: string;
  country: CountryCode;
  timeZone: string;
  currency: string;
  helpline: string | null;
  bounds: Bounds;
  places: Place[];
  zones: { name: string; shape: MultiPolygon }[];
}

export interface Hydrant extends Omit<Row<'hydrants'>, 'tariffs'> {
  tariffs: Tariff[];
}

/** The loaded city, held in memory so that no call has to read it. */
export interface City extends CityDocument {
  version: string;
  /** By code. It includes hydrants that left the file, which old requests still name. */
  hydrants: Map<string, Hydrant>;
  calendar(now: number): Calendar;
  findPlaces(query: string): Place[];
}

function middleOf({ name, shape }: CityDocument['zones'][number]): Place {
  const [west, south, east, north] = bbox(shape);
  return { text: name, lat: (south + north) / 2, lng: (west + east) / 2 };
}

export async function readCity(db: Reader): Promise<City> {
  // The version is read first: if a load lands between the two reads, the next refresh sees a newer one.
  const stored = await db.selectFrom('city').selectAll().executeTakeFirst();
  if (!stored) throw new Fault('No city is loaded. Run: tanker load FILE');
  const hydrants = await db.selectFrom('hydrants').selectAll().execute();

  const document = JSON.parse(stored.document) as CityDocument;
  return {
    ...document,
    version: stored.version,
    hydrants: new Map(hydrants.map((row) => [row.id, { ...row, tariffs: JSON.parse(row.tariffs) as Tariff[] }])),
    calendar: calendarOf(document.timeZone),
    findPlaces: placeFinder([...document.places, ...document.zones.map(middleOf)], document.name),
  };
}

export async function refreshCity(ctx: Context): Promise<void> {
  const { version } = await ctx.db.selectFrom('city').select('version').executeTakeFirstOrThrow();
  if (version !== ctx.city.version) ctx.city = await readCity(ctx.db);
}

/** The code stands in for the name during the second before this process hears of a new hydrant. */
export function hydrantRef(city: City, id: string): { id: string; name: string } {
  return { id, name: city.hydrants.get(id)?.name ?? id };
}
