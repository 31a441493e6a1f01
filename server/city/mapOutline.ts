import type { Position } from 'geojson';
import type { CityInfo } from '../../domain/schemas/city';
import type { Point } from '../../domain/schemas/common';
import { listedHydrants, type City } from '../core/loadedCity/city';

/** For all the zones together, so that a city drawn in millions of points is still a light download. */
const POINTS = 4000;

const rounded = (degrees: number | undefined): number => Math.round((degrees ?? 0) * 1e4) / 1e4;

/** Thins each of these rings alike, so that together they have about `points` corners. */
export function thinnerFor(rings: Position[][], points: number): (ring: Position[]) => Point[] {
  const step = Math.ceil(rings.reduce((sum, { length }) => sum + length, 0) / points);
  return (ring) =>
    Array.from({ length: Math.max(Math.min(ring.length, 8), Math.ceil(ring.length / step)) }).map(
      (_, index, { length }) => {
        const [lng, lat] = ring[Math.floor((index * ring.length) / length)] as Position;
        return { lat: rounded(lat), lng: rounded(lng) };
      },
    );
}

/** What a map with no tiles draws. */
export function mapOutlineOf(city: City): Pick<CityInfo, 'places' | 'zones' | 'hydrants'> {
  const rings = city.zones.map(({ shape }) => shape.coordinates.map(([outer]) => outer as Position[]));
  const thinned = thinnerFor(rings.flat(), POINTS);
  return {
    places: city.places,
    zones: city.zones.map(({ name }, index) => ({ name, outlines: (rings[index] ?? []).map(thinned) })),
    hydrants: listedHydrants(city).map(({ name, lat, lng }) => ({ text: name, lat, lng })),
  };
}
