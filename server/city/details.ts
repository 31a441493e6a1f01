import { IANAZone } from 'luxon';
import { isWithin } from '../../domain/bounds';
import type { Bounds, Place } from '../../domain/schemas/city';
import { listedHydrants, readDetails, type City, type CityDetails } from '../core/loadedCity/city';
import { differences } from '../core/writes/audit';
import { checkVersion } from '../core/writes/versions';
import { invalid } from '../refusal';
import { cornersOf } from './bounds';
import { note, type CityEdit } from './edit';

const PLACES_A_STATEMENT = 100;

/** The details alone, out of a record that holds more, in the order that an exported file lists them. */
export function detailsOf(city: CityDetails): CityDetails {
  const { name, country, timeZone, currency, unit, helpline, utility, languages, classes, bounds } = city;
  return { name, country, timeZone, currency, unit, helpline, utility, languages, classes, bounds };
}

export function timeZoneOf(typed: string): string | undefined {
  return IANAZone.isValidZone(typed)
    ? new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions().timeZone
    : undefined;
}

/** New bounds must hold all that the city has, or its file would not load again. */
export function checkBounds(city: City, bounds: Bounds): void {
  if (bounds.south >= bounds.north || bounds.west >= bounds.east) throw invalid((say) => say.staff.city.boundsOrder);
  const corners = city.zones.flatMap(({ name, shape }) => cornersOf(shape).map((corner) => ({ name, ...corner })));
  const places = city.places.map((place) => ({ ...place, name: place.text }));
  const outside = [...listedHydrants(city), ...corners, ...places].find((point) => !isWithin(bounds, point));
  if (outside) throw invalid((say) => say.staff.city.leftOutside(outside.name));
}

export async function saveDetails(edit: CityEdit, patch: Partial<CityDetails>, seen?: number): Promise<void> {
  const { trx } = edit;
  const before = await readDetails(trx);
  const changes = differences<Partial<CityDetails>>(before ?? {}, patch);
  if (Object.keys(changes).length === 0) return;
  edit.details = { ...edit.details, ...changes };
  const details = detailsOf(edit.details);
  const columns = {
    ...details,
    languages: JSON.stringify(details.languages),
    classes: JSON.stringify(details.classes),
    bounds: JSON.stringify(details.bounds),
  };

  if (before) {
    checkVersion(before, seen, () => before.name);
    // A size is stored as a bare number, so another unit would change what was delivered.
    if (changes.unit && (await trx.selectFrom('requests').select('seq').limit(1).executeTakeFirst())) {
      throw invalid((say) => say.staff.city.unitFixed(before.unit), 'unit');
    }
    await trx
      .updateTable('city')
      .set({ ...columns, version: before.version + 1 })
      .execute();
  } else {
    await trx
      .insertInto('city')
      .values({ id: 1, ...columns })
      .execute();
  }
  await note(edit, { kind: 'city', recordId: 'details', label: details.name, before, after: changes });
}

export async function savePlaces(edit: CityEdit, places: Place[]): Promise<void> {
  const before = await edit.trx.selectFrom('places').select(['text', 'lat', 'lng']).orderBy('seq').execute();
  if (JSON.stringify(before) === JSON.stringify(places)) return;
  await edit.trx.deleteFrom('places').execute();
  const rows = places.map((place, seq) => ({ seq, ...place }));
  while (rows.length > 0) await edit.trx.insertInto('places').values(rows.splice(0, PLACES_A_STATEMENT)).execute();

  const without = (all: Place[], others: Place[]): string[] => {
    const known = new Set(others.map((place) => JSON.stringify(place)));
    return all
      .filter((place) => !known.has(JSON.stringify(place)))
      .map(({ text, lat, lng }) => `${text} (${lat}, ${lng})`);
  };
  const few = (names: string[]): string =>
    names.slice(0, 10).join('; ') + (names.length > 10 ? ` (+${names.length - 10})` : '');
  const gone = few(without(before, places));
  const come = few(without(places, before));
  await note(edit, {
    kind: 'city',
    recordId: 'places',
    label: edit.details.name,
    before: { places: gone },
    after: { places: come },
  });
}
