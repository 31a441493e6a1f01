import { bbox } from '@turf/bbox';
import type { MultiPolygon } from 'geojson';
import type { CountryCode } from 'libphonenumber-js/max';
import PQueue from 'p-queue';
import type { Unit } from '../../../domain/booking';
import type { Closure, Hydrant as HydrantFacts } from '../../../domain/schemas/admin';
import type { Bounds, ConsumerClass, Place } from '../../../domain/schemas/city';
import type { Language } from '../../../domain/words';
import type { Reader, Row } from '../../db/tables';
import { Fault } from '../../refusal';
import type { Context } from '../context';
import { calendarOf, type Calendar } from './calendar';
import { revisionsOfParts, type PartRevisions } from './parts';
import { placeFinder } from './placeSearch';

export interface CityDetails {
  name: string;
  country: CountryCode;
  timeZone: string;
  currency: string;
  unit: Unit;
  helpline: string | null;
  utility: string | null;
  /** The first is that of whoever has chosen none. */
  languages: Language[];
  /** The first is the default. */
  classes: ConsumerClass[];
  bounds: Bounds;
}

export interface Hydrant extends HydrantFacts {
  /** False once a city file has dropped it. Old requests still name it. */
  listed: boolean;
  tariffs: Row<'tariffs'>[];
}

export type Zone = Omit<Row<'zones'>, 'shape'> & { shape: MultiPolygon };

/** The city's tables, held in memory so that no booking has to read them. */
export interface City extends CityDetails {
  /** Of the details alone. */
  version: number;
  /** Goes up with any change to the city. */
  revision: number;
  /** The revision at which each part that residents see may last have changed. */
  changedAt: PartRevisions;
  /** Whether consumers can differ in class. */
  hasClasses: boolean;
  places: Place[];
  zones: Zone[];
  /** By code. */
  hydrants: Map<string, Hydrant>;
  closures: Closure[];
  calendar(now: number): Calendar;
  today(): string;
  findPlaces(query: string): Place[];
}

export async function readDetails(db: Reader) {
  const row = await db.selectFrom('city').selectAll().executeTakeFirst();
  return (
    row && {
      ...row,
      country: row.country as CountryCode,
      bounds: JSON.parse(row.bounds) as Bounds,
      languages: JSON.parse(row.languages) as Language[],
      classes: JSON.parse(row.classes) as ConsumerClass[],
    }
  );
}

export async function readHydrants(db: Reader, only?: string): Promise<Hydrant[]> {
  const hydrants = db.selectFrom('hydrants').selectAll().orderBy('name').orderBy('id');
  const rows = await hydrants.where((eb) => eb.and({ id: only })).execute();
  const links = db.selectFrom('hydrantZones').selectAll();
  const served = await links.where((eb) => eb.and({ hydrantId: only })).execute();
  const prices = db.selectFrom('tariffs').selectAll().orderBy('tankerSize').orderBy('effectiveFrom').orderBy('id');
  const tariffs = await prices.where((eb) => eb.and({ hydrantId: only })).execute();
  return rows.map((row) => ({
    ...row,
    code: row.id,
    active: row.active === 1,
    listed: row.listed === 1,
    zoneIds: served.flatMap(({ hydrantId, zoneId }) => (hydrantId === row.id ? zoneId : [])).sort(),
    tariffs: tariffs.filter(({ hydrantId }) => hydrantId === row.id),
  }));
}

/** Outlines can run to megabytes, so only those that changed are read again. */
async function readZones(db: Reader, known: Zone[]): Promise<Zone[]> {
  const shapes = new Map(known.map(({ digest, shape }) => [digest, shape]));
  const zones: Zone[] = [];
  for (const row of await db
    .selectFrom('zones')
    .select(['id', 'version', 'name', 'digest'])
    .orderBy('name')
    .execute()) {
    const shape = shapes.get(row.digest);
    const stored = shape
      ? undefined
      : await db.selectFrom('zones').selectAll().where('id', '=', row.id).executeTakeFirst();
    if (shape) zones.push({ ...row, shape });
    else if (stored) zones.push({ ...stored, shape: JSON.parse(stored.shape) as MultiPolygon });
  }
  return zones;
}

function middleOf({ name, shape }: Zone): Place {
  const [west, south, east, north] = bbox(shape);
  return { text: name, lat: (south + north) / 2, lng: (west + east) / 2 };
}

async function readRevision(db: Reader): Promise<number> {
  return (await db.selectFrom('city').select('revision').executeTakeFirstOrThrow()).revision;
}

export async function readCity(db: Reader, before?: City, now = () => Date.now()): Promise<City> {
  const details = await readDetails(db);
  if (!details) throw new Fault('No city is loaded. Run: tanker load FILE');
  const tables = {
    ...details,
    hasClasses: details.classes.length > 1,
    places: await db.selectFrom('places').select(['text', 'lat', 'lng']).orderBy('seq').execute(),
    zones: await readZones(db, before?.zones ?? []),
    hydrants: new Map((await readHydrants(db)).map((hydrant) => [hydrant.id, hydrant])),
    closures: await db.selectFrom('closures').selectAll().orderBy('from').orderBy('id').execute(),
  };
  // An edit that landed between these reads would be taken for part of the revision before it.
  if ((await readRevision(db)) !== details.revision) return readCity(db, before, now);
  const calendar = calendarOf(details.timeZone);
  return {
    ...tables,
    changedAt: revisionsOfParts(tables, before),
    calendar,
    today: () => calendar(now()).today,
    findPlaces: placeFinder([...tables.places, ...tables.zones.map(middleOf)], details.name),
  };
}

/** Many calls can notice one edit at the same moment. They take turns, so that only the first reads the city. */
const refreshes = new PQueue({ concurrency: 1 });

export async function refreshCity(ctx: Context): Promise<void> {
  const revision = await readRevision(ctx.db);
  if (revision <= ctx.city.revision) return;
  await refreshes.add(async () => {
    if (revision > ctx.city.revision) ctx.city = await readCity(ctx.db, ctx.city, () => ctx.now());
  });
}

export const listedHydrants = (city: City): Hydrant[] => [...city.hydrants.values()].filter(({ listed }) => listed);

/** The code stands in for the name during the second before this process hears of a new hydrant. */
export function hydrantRef(city: City, id: string): { id: string; name: string } {
  return { id, name: city.hydrants.get(id)?.name ?? id };
}

export function closureOn(city: City, hydrantId: string, date: string): Closure | undefined {
  return city.closures.find(
    (closure) => (closure.hydrantId ?? hydrantId) === hydrantId && closure.from <= date && date <= closure.to,
  );
}
