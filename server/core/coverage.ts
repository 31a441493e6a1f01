import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from '@turf/distance';
import type { Point } from '../../domain/schemas/common';
import type { City, Hydrant } from './city';

const REACH_METRES = 25_000;

export function straightMetres(from: Point, to: Point): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });
}

/** The names of the zones that hold the pin. An edge is inside. */
export function zonesHolding(city: City, { lat, lng }: Point): string[] {
  return city.zones.filter(({ shape }) => booleanPointInPolygon([lng, lat], shape)).map(({ name }) => name);
}

/** The hydrants of the city file, nearest first. Ties go to the lowest code. */
function byDistance(city: City, pin: Point): { hydrant: Hydrant; metres: number }[] {
  return [...city.hydrants.values()]
    .filter(({ listed }) => listed)
    .map((hydrant) => ({ hydrant, metres: Math.round(straightMetres(hydrant, pin)) }))
    .sort((a, b) => a.metres - b.metres || (a.hydrant.id < b.hydrant.id ? -1 : 1));
}

export function servingHydrant(city: City, pin: Point): Hydrant | undefined {
  const zones = zonesHolding(city, pin);
  const active = byDistance(city, pin).filter(({ hydrant }) => hydrant.active);
  const inZone = active.find(({ hydrant }) => hydrant.zone !== null && zones.includes(hydrant.zone));
  return (inZone ?? active.find(({ metres }) => metres <= REACH_METRES))?.hydrant;
}

/** Who hears a complaint from this pin. Someone always does, even where nobody would deliver. */
export function answeringHydrant(city: City, pin: Point): Hydrant {
  const nearest = byDistance(city, pin).map(({ hydrant }) => hydrant);
  const hydrant = servingHydrant(city, pin) ?? nearest.find(({ active }) => active) ?? nearest[0];
  if (!hydrant) throw new Error('A loaded city has at least one hydrant');
  return hydrant;
}
