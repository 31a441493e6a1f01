// Editing a zone's corners. Here a ring does not repeat its first corner at its end, as GeoJSON's does.
import type { Bounds } from '../../../domain/schemas/city';
import type { Point } from '../../../domain/schemas/common';

/** Parts, each of rings, each of corners. */
export type Outline = Point[][][];
type Coordinates = number[][][][];

/** Its place among all of an outline's corners, counted from 0. */
type CornerIndex = number;

export const fromCoordinates = (coordinates: Coordinates): Outline =>
  coordinates.map((part) => part.map((ring) => ring.slice(0, -1).map(([lng = 0, lat = 0]) => ({ lat, lng }))));

export const toCoordinates = (outline: Outline): Coordinates =>
  outline.map((part) => part.map((ring) => [...ring, ...ring.slice(0, 1)].map(({ lat, lng }) => [lng, lat])));

export const cornersOf = (outline: Outline): Point[] => outline.flat(2);

/** The outline with what `edit` gives in place of one corner. A ring that is left with none goes. */
export function withCorner(outline: Outline, index: CornerIndex, edit: (corner: Point) => Point[]): Outline {
  let at = 0;
  return outline
    .map((part) => part.map((ring) => ring.flatMap((corner) => (at++ === index ? edit(corner) : corner))))
    .map((part) => part.filter((ring) => ring.length > 0))
    .filter((part) => part.length > 0);
}

function distanceToSide(point: Point, from: Point, to: Point): number {
  const dx = to.lng - from.lng;
  const dy = to.lat - from.lat;
  const along = ((point.lng - from.lng) * dx + (point.lat - from.lat) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.min(1, Math.max(0, along));
  return Math.hypot(point.lng - from.lng - share * dx, point.lat - from.lat - share * dy);
}

/** The corner at which the side nearest to a point begins. */
export function nearestSide(outline: Outline, point: Point): CornerIndex {
  const distances = outline
    .flat()
    .flatMap((ring) =>
      ring.map((corner, index) => distanceToSide(point, corner, ring[index + 1] ?? (ring[0] as Point))),
    );
  return distances.reduce((best, distance, index) => (distance < (distances[best] as number) ? index : best), 0);
}

export function boundsOf(points: Point[]): Bounds {
  return points.reduce(
    ({ south, west, north, east }, { lat, lng }) => ({
      south: Math.min(south, lat),
      west: Math.min(west, lng),
      north: Math.max(north, lat),
      east: Math.max(east, lng),
    }),
    { south: 90, west: 180, north: -90, east: -180 },
  );
}
