import { describe, expect, test } from 'vitest';
import { checkOutline, shapeOf, ZoneFault } from '../../server/city/zoneShape';
import { readZoneText, zoneKey } from '../../server/city/zoneText';
import { box, zone } from '../support/city';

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
const geoJson = (...features) => JSON.stringify({ type: 'FeatureCollection', features });
const withFields = (properties) => ({ ...zone('', RING), properties });
const kmlPolygon = (ring) =>
  `<Polygon><outerBoundaryIs><LinearRing><coordinates>${ring.join(' ')}</coordinates></LinearRing></outerBoundaryIs></Polygon>`;
const kml = (...placemarks) =>
  `<?xml version="1.0"?><kml><Document>${placemarks.map((inside) => `<Placemark>${inside}</Placemark>`).join('')}</Document></kml>`;
const EAST = `<name>East</name>${kmlPolygon(RING)}`;
const load = (text, nameProperty?) =>
  readZoneText(text, nameProperty).zones.map(({ name, geometry }) => ({ name, shape: shapeOf(geometry, BOUNDS) }));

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
    checkOutline(shapeOf({ type: 'MultiPolygon', coordinates: rings.map((ring) => [ring]) }, BOUNDS));

  test.each([
    ['between corners', '0,0 4,4 4,0 0,4'],
    ['at a corner of one pass', '0,0 2,2 4,4 4,0 0,4'],
    ['at a corner of both passes', '0,0 2,2 4,5 4,0 2,2 0,4'],
  ])('that crosses itself %s is refused, saying where', (_name, points) => {
    expect(() => check(drawn(points))).toThrow('its outline crosses itself near latitude 25.02, longitude 67.02');
  });

  test.each([
    ['touch itself at a corner', [drawn('0,0 2,2 4,0 4,4 2,2 0,4')]],
    ['touch its own edge with a corner', [drawn('0,0 6,2 6,6 3,1 0,6')]],
    ['have parts that share an edge', [RING, NEXT_DOOR]],
  ])('may %s', (_name, rings) => {
    expect(() => check(...rings)).not.toThrow();
  });

  test('of 80,000 jagged points is judged by its one crossing', () => {
    const road = Array.from({ length: 80_000 }, (_, index) => [67 + (index % 2) / 1e4, 24.6 + index / 1e5]);
    expect(() => check([...road, [67.2, 25.4], [67.2, 24.6]])).not.toThrow();
    expect(() => check([...road, [67.2, 24.6], [67.2, 25.4]])).toThrow('crosses itself');
  });
});

describe('a zone file', () => {
  test.each(
    Object.entries({
      GeoJSON: geoJson(zone('East', RING)),
      'a byte-order mark': `\ufeff${geoJson(zone('East', RING))}`,
      'a lone feature': JSON.stringify(zone('East', RING)),
      'a list of features': JSON.stringify([zone('East', RING)]),
      'a NAME property beside an empty name': geoJson(withFields({ name: '', NAME: ' East ' })),
      'labels and empty features': geoJson({ ...zone('Pump'), geometry: POINT }, zone('East', RING), {
        properties: null,
        geometry: null,
      }),
      KML: kml(EAST),
      'KML after a byte-order mark and a blank line': `\ufeff\r\n${kml(EAST)}`,
      'KML with spaces after commas': kml(EAST.replaceAll(',', ', ')),
      'KML with a bare ampersand': kml(`<description>Water & Sewerage</description>${EAST}`),
      'KML named in ExtendedData': kml(
        `<ExtendedData><Data name="Name"><value>East</value></Data></ExtendedData>${kmlPolygon(RING)}`,
      ),
    }),
  )('as %s gives the same zone', (_name, text) => {
    expect(load(text)).toEqual([{ name: 'East', shape: SHAPE }]);
    expect(readZoneText(text).notes).toEqual([]);
  });

  test.each([
    ['nothing in it', ' \n', /^it is empty$/],
    ['a KMZ', 'PK\u0003\u0004', /KMZ.*Unzip it/],
    ['a table', 'name,lat,lng', /not valid JSON.*GeoJSON or KML$/],
    ['other JSON', '{"zones":[]}', /not a GeoJSON FeatureCollection/],
    ['a web page', '<html><body>Sign in</body></html>', /not KML/],
    ['KML cut short', kml(EAST).slice(0, -30), /not valid KML/],
    ['more KML than fits in memory', kml('<a/>'.repeat(100_000)), /too large.*GeoJSON$/],
    ['a bare geometry', JSON.stringify(SHAPE), /each zone must be a named feature/],
    ['nameless zones in metres', geoJson(zone(null, METRES)), /named feature.*WGS 84/],
    [
      'names in another field',
      geoJson(withFields({ No: 4, 'Zone Name': 'East' })),
      /"No" \(such as "4"\), "Zone Name" \(such as "East"\)$/,
    ],
  ])('with %s is refused with its cause', (_name, text, cause) => {
    expect(() => readZoneText(text)).toThrow(ZoneFault);
    expect(() => readZoneText(text)).toThrow(cause);
  });

  test.each(['Zone Name', 'zonename', ' ZONE_NAME'])('is named by the field that "%s" picks', (field) => {
    expect(load(geoJson(withFields({ name: 'Other', 'Zone Name': 13 })), field)).toEqual([
      { name: '13', shape: SHAPE },
    ]);
  });

  test('keeps every part of a KML zone', () => {
    const [{ shape }] = load(
      kml(`<name>East</name><MultiGeometry>${kmlPolygon(RING)}${kmlPolygon(NEXT_DOOR)}</MultiGeometry>`),
    );
    expect(shape.coordinates).toEqual([[RING], [NEXT_DOOR]]);
  });

  test('merges neighbours of one name without a note', () => {
    const text = geoJson(zone('East Town', RING), zone('EAST  town', NEXT_DOOR));
    expect(load(text)).toMatchObject([{ name: 'East Town', shape: { coordinates: [[RING], [NEXT_DOOR]] } }]);
    expect(readZoneText(text).notes).toEqual([]);
    expect(zoneKey(' EAST\u00a0 town')).toBe(zoneKey('East Town'));
  });

  test('notes far-apart features of one name, and polygons with none', () => {
    const text = geoJson(zone('East', RING), zone('East', box(67, 25.3, 67.2, 25.4)), zone('', RING), zone(null, RING));
    expect(readZoneText(text).notes).toEqual([
      '2 features named "East" lie far apart, and were merged into one zone.',
      '2 polygons have no name, and were left out.',
    ]);
  });

  test('leaves bad geometry for the caller to judge', () => {
    const text = geoJson(zone('Bad', METRES), zone('Bad', null), zone('Bad', [['x']]));
    expect(readZoneText(text).zones).toMatchObject([{ name: 'Bad' }]);
  });

  test('may have no zones', () => {
    expect(readZoneText(geoJson()).whyNot('East')).toBe('The file has no zones.');
  });

  test.each([
    ['Kondapur', 'The nearest in the file: Ward 104 Kondapur.'],
    ['Eats', 'The nearest in the file: East.'],
    ['Berlin', 'The file has: Ward 1, Ward 2, Ward 3, Ward 4, Ward 104 Kondapur and more.'],
    ['pump', 'The file has that name, but it is not a polygon.'],
  ])('says what it has in place of %s', (name, sentence) => {
    const names = ['Ward 1', 'Ward 2', 'Ward 3', 'Ward 4', 'Ward 104 Kondapur', 'East'];
    const text = geoJson(...names.map((each) => zone(each, RING)), { ...zone('Pump'), geometry: POINT });
    expect(readZoneText(text).whyNot(name)).toBe(sentence);
  });
});
