// Zone files at and past the limits. The nested ones are built as text, since they overflow JSON.stringify.
const TRIANGLE = '{"type":"Polygon","coordinates":[[[67,25],[67.1,25],[67,25.1]]]}';

/** Triangles in rows of 400, in the empty north of the test city. */
export function smallZones(count: number, prefix = 'Ward'): string {
  const features = Array.from({ length: count }, (_, index) => {
    const corner = (east: number, north: number): number[] => [
      (66_600 + 2 * (index % 400) + east) / 1000,
      (25_100 + 2 * Math.floor(index / 400) + north) / 1000,
    ];
    const geometry = { type: 'Polygon', coordinates: [[corner(0, 0), corner(1, 0), corner(0, 1), corner(0, 0)]] };
    return { type: 'Feature', properties: { name: `${prefix} ${index}` }, geometry };
  });
  return JSON.stringify({ type: 'FeatureCollection', features });
}

export const nestedCollections = (depth: number): string =>
  '{"type":"GeometryCollection","geometries":['.repeat(depth) + TRIANGLE + ']}'.repeat(depth);

export const nestedArrays = (depth: number): string =>
  `{"type":"Polygon","coordinates":${'['.repeat(depth)}${']'.repeat(depth)}}`;

export const zoneFile = (geometry: string): string =>
  `{"type":"FeatureCollection","features":[{"type":"Feature","properties":{"name":"Deep"},"geometry":${geometry}}]}`;

export const nestedKml = (depth: number): string =>
  `<kml><Placemark><name>Deep</name>${'<MultiGeometry>'.repeat(depth)}${'</MultiGeometry>'.repeat(depth)}</Placemark></kml>`;
