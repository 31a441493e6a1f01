import type { Position } from 'geojson';
import type { Crossing } from './zoneCrossing';

/** The ring with a corner at each crossing, on both of the edges that meet there. */
function withCornersAt(ring: Position[], crossings: Crossing[]): Position[] {
  const byEdge = new Map<number, Position[]>();
  for (const { point, edges } of crossings) {
    for (const edge of edges) byEdge.set(edge, [...(byEdge.get(edge) ?? []), point]);
  }
  return ring.flatMap((corner, edge) => {
    const [x = 0, y = 0] = corner;
    const distance = ([lng = 0, lat = 0]: Position): number => Math.hypot(lng - x, lat - y);
    return [corner, ...(byEdge.get(edge) ?? []).sort((a, b) => distance(a) - distance(b))];
  });
}

/**
 * Parts a closed ring at its crossings into closed rings that have none: it walks the ring, and cuts a loop off
 * whenever it comes back to a crossing. A clipping library does the same, in many times the time and memory.
 */
export function partAtCrossings(ring: Position[], crossings: Crossing[]): Position[][] {
  const longitudes = new Set(crossings.map(({ point }) => point[0]));
  const isSame = (a: Position, b: Position | undefined): boolean => a[0] === b?.[0] && a[1] === b?.[1];
  const loops: Position[][] = [];
  const path: Position[] = [];
  /** Where on the path each crossing was last met. That stretch may have been cut off since. */
  const metAt = new Map<string, number>();

  for (const corner of withCornersAt(ring, crossings)) {
    if (longitudes.has(corner[0])) {
      const start = metAt.get(String(corner));
      if (start !== undefined && isSame(corner, path[start])) loops.push([...path.splice(start), corner]);
      metAt.set(String(corner), path.length);
    }
    path.push(corner);
  }
  return [...loops, path].filter(({ length }) => length > 3);
}
