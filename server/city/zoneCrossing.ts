import type { Position } from 'geojson';

const { min, max } = Math;

/** A run this short works its halves out again when asked. Kept for every edge, they take 300 bytes a point. */
const SHORT_RUN = 8;

type Point = [number, number];

export interface Crossing {
  point: Position;
  /** The two edges that meet there, each by the index of its first point. */
  edges: [number, number];
}

/** Consecutive edges of a ring, from point `first` to point `end`, and the box around them. */
interface Run {
  first: number;
  end: number;
  halves?: [Run, Run];
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Twice the triangle's area: positive if `c` lies left of the line from `a` to `b`, negative if right. */
const turn = (a: Point, b: Point, c: Point): number => (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);

/** Left (1), right (-1) or on the line (0), which allows for rounding by a tenth of a micrometre or so. */
function side(a: Point, b: Point, c: Point): number {
  const area = turn(a, b, c);
  return Math.abs(area) > 1e-12 * (Math.abs(b[0] - a[0]) + Math.abs(b[1] - a[1])) ? Math.sign(area) : 0;
}

/** The side of the path from `a` through `b` to `c` that a line from `b` to `point` leaves on. */
function sideOfCorner(a: Point, b: Point, c: Point, point: Point): number {
  return (side(a, b, c) > 0 ? min : max)(side(a, b, point), side(b, c, point));
}

/**
 * The places where a closed ring crosses itself, up to `most` of them; touching is not crossing.
 * Only runs of edges whose boxes meet are compared. A sweep line compares all edges at one longitude, and so takes
 * quadratic time on a boundary that follows a road running north.
 */
export function crossingsOf(ring: Position[], most: number): Crossing[] {
  const found: Crossing[] = [];
  const edges = ring.length - 1;
  const at = (index: number) => ring[(index + edges) % edges] as Point;

  function runOf(first: number, end: number): Run {
    if (end - first === 1) {
      const [x1, y1] = at(first);
      const [x2, y2] = at(end);
      return { first, end, west: min(x1, x2), south: min(y1, y2), east: max(x1, x2), north: max(y1, y2) };
    }
    const [a, b] = split(first, end);
    return {
      first,
      end,
      halves: end - first > SHORT_RUN ? [a, b] : undefined,
      west: min(a.west, b.west),
      south: min(a.south, b.south),
      east: max(a.east, b.east),
      north: max(a.north, b.north),
    };
  }

  function split(first: number, end: number): [Run, Run] {
    const middle = (first + end) >> 1;
    return [runOf(first, middle), runOf(middle, end)];
  }

  const halvesOf = ({ first, end, halves }: Run) => halves ?? (end - first > 1 ? split(first, end) : undefined);

  /** Point `i`, if the ring passes there from one side of edge `j` to the other. */
  function throughCorner(i: number, j: number): Point | undefined {
    const corner = at(i);
    const from = at(j);
    const to = at(j + 1);
    const along = (corner[0] - from[0]) * (to[0] - corner[0]) + (corner[1] - from[1]) * (to[1] - corner[1]);
    const shared = corner[0] === from[0] && corner[1] === from[1];
    if (along <= 0 && !shared) return undefined;
    const sideOf = (point: Point) => sideOfCorner(shared ? at(j - 1) : from, corner, to, point);
    return sideOf(at(i - 1)) * sideOf(at(i + 1)) < 0 ? corner : undefined;
  }

  function ofEdges(i: number, j: number): Point | undefined {
    const a = at(i);
    const b = at(i + 1);
    const c = at(j);
    const d = at(j + 1);
    if (side(c, d, a) === 0) return throughCorner(i, j);
    if (side(a, b, c) === 0) return throughCorner(j, i);
    if (side(a, b, c) * side(a, b, d) >= 0 || side(c, d, a) * side(c, d, b) >= 0) return undefined;
    const share = turn(c, d, a) / (turn(c, d, a) - turn(c, d, b));
    return [a[0] + share * (b[0] - a[0]), a[1] + share * (b[1] - a[1])];
  }

  function between(a: Run, b: Run): void {
    if (found.length >= most || a.west > b.east || b.west > a.east || a.south > b.north || b.south > a.north) return;
    const halves = halvesOf(a);
    if (halves) return halves.forEach((half) => between(b, half));
    if (b.end - b.first > 1) return between(b, a);
    const point = ofEdges(a.first, b.first);
    if (point) found.push({ point, edges: [a.first, b.first] });
  }

  function within(run: Run): void {
    const halves = found.length < most && halvesOf(run);
    if (!halves) return;
    halves.forEach(within);
    between(...halves);
  }
  within(runOf(0, edges));
  return found;
}
