import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { crossingIn, mended, shapeOf, ZoneFault } from '../../server/city/zoneShape';
import { box } from '../support/city';

const BOUNDS = { south: 24.5, west: 66.5, north: 25.7, east: 67.7 };
const RING = box(67, 24.8, 67.2, 25);
const NEXT_DOOR = box(67.2, 24.8, 67.3, 25);
const METRES = box(300000, 2750000, 310000, 2760000);
const SHAPE = { type: 'MultiPolygon', coordinates: [[RING]], bbox: [67, 24.8, 67.2, 25] };
const POINT = { type: 'Point', coordinates: [67.1, 24.9] };

const polygon = (...rings) => ({ type: 'Polygon', coordinates: rings });
/** A ring from points such as `0,0 4,0 4,4`, in hundredths of a degree from latitude 25, longitude 67. */
const drawn = (points) =>
  points.split(' ').map((point) => point.split(',').map((part, axis) => [67, 25][axis] + part / 100));

describe('a shape', () => {
  test.each(
    Object.entries({
      'a Polygon': polygon(RING),
      'a stored shape': SHAPE,
      'a GeometryCollection with a label': { type: 'GeometryCollection', geometries: [POINT, polygon(RING)] },
      'an unclosed ring': polygon(RING.slice(0, -1)),
      elevation: polygon(RING.map((point) => [...point, 12])),
      'repeated points': polygon(RING.flatMap((point) => [point, point])),
      'numbers as text': polygon(RING.map((point) => point.map(String))),
    }),
  )('from %s is stored in one form', (_name, geometry) => {
    expect(JSON.stringify(shapeOf(geometry, BOUNDS))).toBe(JSON.stringify(SHAPE));
  });

  test.each([
    ['nothing', null, /not a polygon/],
    ['a point', POINT, /not a polygon/],
    ['a word for a number', polygon([['x', 25], ...RING]), /\["x",25\] is not a \[longitude, latitude\] point/],
    ['metres', polygon(METRES), /WGS 84/],
    ['another city', polygon(box(13, 52, 14, 53)), /outside the city's bounds$/],
    ['swapped coordinates', polygon(RING.map(([x, y]) => [y, x])), /swapped/],
    ['two distinct points', polygon(drawn('0,0 1,1 1,1 0,0')), /fewer than three distinct points/],
    ['a straight line', polygon(drawn('0,0 1,3 3,9')), /no area/],
    ['a path there and back', polygon(drawn('0,0 4,0 4,4 4,0')), /no area/],
  ])('from %s is refused with its cause', (_name, geometry, cause) => {
    expect(() => shapeOf(geometry, BOUNDS)).toThrow(ZoneFault);
    expect(() => shapeOf(geometry, BOUNDS)).toThrow(cause);
  });
});

describe('an outline', () => {
  const check = (...rings) =>
    crossingIn(shapeOf({ type: 'MultiPolygon', coordinates: rings.map((ring) => [ring]) }, BOUNDS));

  test.each([
    ['between corners', '0,0 4,4 4,0 0,4'],
    ['at a corner of one pass', '0,0 2,2 4,4 4,0 0,4'],
    ['at a corner of both passes', '0,0 2,2 4,5 4,0 2,2 0,4'],
  ])('that crosses itself %s is found out, saying where', (_name, points) => {
    expect(check(drawn(points))).toBe('its outline crosses itself near latitude 25.02, longitude 67.02');
  });

  test.each([
    ['touch itself at a corner', [drawn('0,0 2,2 4,0 4,4 2,2 0,4')]],
    ['touch its own edge with a corner', [drawn('0,0 6,2 6,6 3,1 0,6')]],
    ['have parts that share an edge', [RING, NEXT_DOOR]],
  ])('may %s', (_name, rings) => {
    expect(check(...rings)).toBeUndefined();
  });

  test('of 80,000 jagged points is judged by its one crossing', () => {
    const road = Array.from({ length: 80_000 }, (_, index) => [67 + (index % 2) / 1e4, 24.6 + index / 1e5]);
    expect(check([...road, [67.2, 25.4], [67.2, 24.6]])).toBeUndefined();
    expect(check([...road, [67.2, 24.6], [67.2, 25.4]])).toContain('crosses itself');
  });
});

describe('mending', () => {
  const mend = (...rings) => mended(shapeOf(polygon(...rings), BOUNDS));
  const holds = (shape, point) => booleanPointInPolygon(drawn(point)[0], shape);
  /** A square of 20 by 20, whose sides run on past a corner and close a triangle of `size` by `size` there. */
  const withLoop = (size) => drawn(`0,0 20,0 20,${20 + size} ${20 + size},20 0,20`);

  test('keeps the ground of an outline and of its loop', () => {
    const shape = mend(withLoop(1));
    expect(shape.coordinates.map(([ring]) => ring.length - 1)).toEqual([4, 3]);
    expect(['19.9,19.9', '20.2,20.2', '20.8,20.8', '21,10'].map((pin) => holds(shape, pin))).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });

  test('stops at 1% of the area', () => {
    // 3.92 of 403.92, and 4.205 of 404.205.
    expect(mend(withLoop(2.8))).toBeDefined();
    expect(mend(withLoop(2.9))).toBeUndefined();
  });

  test('does not take a loop for tiny because its own halves cancel out', () => {
    expect(mend(drawn('0,0 20,0 20,21 30,30 20,30 30,21 21,20 0,20'))).toBeUndefined();
  });

  test.each([
    ['at a corner of one pass', '0,0 20,0 20,20 20,21 21,20 0,20'],
    ['at a corner of both passes', '0,0 20,0 20,20 20,21 21,20 20,20 0,20'],
    ['twice on one side', '0,0 20,0 20,21 21,20 -1,20 0,21'],
  ])('parts an outline that crosses itself %s', (_name, points) => {
    const shape = mend(drawn(points));
    expect(['10,10', '20.2,20.2', '10,20.5'].map((pin) => holds(shape, pin))).toEqual([true, true, false]);
  });

  test('keeps a hole that has a loop', () => {
    const shape = mend(drawn('0,0 20,0 20,20 0,20'), drawn('5,5 9,5 9,10 10,9 5,9'));
    expect(['7,7', '9.2,9.2', '2,2'].map((pin) => holds(shape, pin))).toEqual([false, false, true]);
  });

  test('clears any outline with a shaky edge of its crossings, and loses none of its ground', () => {
    const shake = fc.tuple(fc.integer({ min: -999, max: 999 }), fc.integer({ min: -999, max: 999 }));
    const pins = Array.from({ length: 200 }, (_, step) => [67.0900013 + step / 1e4, 25.0000017]);
    const property = fc.property(fc.array(shake, { minLength: 20, maxLength: 40 }), (shakes) => {
      const edge = shakes.map(([x, y], step) => [67.09 + step / 2000 + x / 1e6, 25 + (y + Math.sin(step)) / 1e6]);
      const given = shapeOf(polygon([[67, 25], ...edge, [67.2, 25], [67.2, 25.2], [67, 25.2]]), BOUNDS);
      const shape = mended(given);
      expect(crossingIn(shape)).toBeUndefined();
      expect(pins.filter((pin) => booleanPointInPolygon(pin, given) && !booleanPointInPolygon(pin, shape))).toEqual([]);
    });
    fc.assert(property, { seed: 20, numRuns: 200 });
  });
});
