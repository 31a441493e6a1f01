// Tells which parts of the city an edit changed, so that residents' apps hear only of those, and read only those again.
import { isDeepStrictEqual } from 'node:util';
import type { City } from './city';

type Tables = Omit<City, 'changedAt' | 'calendar' | 'today' | 'findPlaces'>;

/** What each part is made from. Whatever else residents come to see of the city belongs in one of these. */
function partsOf(city: Tables) {
  const hydrants = [...city.hydrants.values()];
  const zones = city.zones.map(({ id, name, digest }) => [id, name, digest]);
  const sites = hydrants.map(({ id, name, lat, lng, listed }) => [id, name, lat, lng, listed]);
  return {
    details: city.version,
    tariffs: [zones, sites, city.classes, hydrants.map(({ active, zoneIds, tariffs }) => [active, zoneIds, tariffs])],
    map: [zones, sites, city.places],
    capacity: [city.closures, hydrants.map(({ id, dailyCapacity }) => [id, dailyCapacity])],
  };
}

export type EditedPart = keyof ReturnType<typeof partsOf>;
export type PartRevisions = Record<EditedPart, number>;

export function revisionsOfParts(city: Tables, before?: City): PartRevisions {
  const { revision } = city;
  // A revision that this process did not see may have changed anything, and an app may have read it elsewhere.
  if (before?.revision !== revision - 1)
    return { details: revision, tariffs: revision, map: revision, capacity: revision };

  const oldParts = partsOf(before);
  const newParts = partsOf(city);
  const changedAt = { ...before.changedAt };
  for (const part of Object.keys(changedAt) as EditedPart[]) {
    if (!isDeepStrictEqual(oldParts[part], newParts[part])) changedAt[part] = revision;
  }
  return changedAt;
}
