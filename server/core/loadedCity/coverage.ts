import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from '@turf/distance';
import { classIn } from '../../../domain/classes';
import { tariffsInForce } from '../../../domain/price';
import type { Point } from '../../../domain/schemas/common';
import { Refusal } from '../../refusal';
import { listedHydrants, type City, type Hydrant, type Zone } from './city';

const REACH_METRES = 25_000;

export function straightMetres(from: Point, to: Point): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });
}

/** An edge is inside. */
export function zonesHolding(city: City, { lat, lng }: Point): Zone[] {
  return city.zones.filter(({ shape }) => booleanPointInPolygon([lng, lat], shape));
}

/** Nearest first. Ties go to the lowest code. */
function byDistance(city: City, pin: Point): { hydrant: Hydrant; metres: number }[] {
  return listedHydrants(city)
    .map((hydrant) => ({ hydrant, metres: Math.round(straightMetres(hydrant, pin)) }))
    .sort((a, b) => a.metres - b.metres || (a.hydrant.id < b.hydrant.id ? -1 : 1));
}

/** With no tariff in force nothing can be booked there, so a new hydrant takes nobody from its neighbours. */
export const isPriced = (city: City, { tariffs }: Hydrant, classCode?: string): boolean =>
  tariffsInForce(tariffs, city.today(), classIn(city.classes, classCode).code).length > 0;

/** The hydrants that could serve the pin, paused or not, best first: its zones' own, then any within reach. */
function candidates(city: City, pin: Point, classCode?: string): Hydrant[] {
  const zones = zonesHolding(city, pin);
  const nearest = byDistance(city, pin).filter(({ hydrant }) => isPriced(city, hydrant, classCode));
  const inZone = nearest.filter(({ hydrant }) => zones.some(({ id }) => hydrant.zoneIds.includes(id)));
  return [...inZone, ...nearest.filter(({ metres }) => metres <= REACH_METRES)].map(({ hydrant }) => hydrant);
}

/** The hydrant that serves a class at a pin, or why none does. With no class given, it is the default. */
export function servingHydrant(city: City, pin: Point, classCode?: string): Hydrant | Refusal {
  const possible = candidates(city, pin, classCode);
  return (
    possible.find(({ active }) => active) ??
    new Refusal('area_not_served', (say) => (possible.length > 0 ? say.booking.paused : say.booking.notServed))
  );
}

/** Who hears a complaint from this pin. In a city with any hydrant someone does, even where nobody would deliver. */
export function answeringHydrant(city: City, pin: Point): Hydrant {
  const nearest = byDistance(city, pin).map(({ hydrant }) => hydrant);
  const priced = nearest.filter((hydrant) => isPriced(city, hydrant));
  const hydrant = [...candidates(city, pin), ...priced, ...nearest].find(({ active }) => active) ?? nearest[0];
  if (!hydrant) throw new Refusal('area_not_served', (say) => say.booking.notServed);
  return hydrant;
}
