// Zone files in each format, and at and past the limits. The nested ones are built as text, since they overflow JSON.stringify.
import { zipSync } from 'fflate';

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

export const zipped = (files: Record<string, string | Buffer>): Buffer =>
  Buffer.from(
    zipSync(Object.fromEntries(Object.entries(files).map(([name, content]) => [name, Buffer.from(content)]))),
  );

interface Shape {
  name: string | Buffer;
  /** Clockwise for an outline, and the other way for a hole. With none, the shape is empty. */
  rings: number[][][];
  isDeleted?: boolean;
}

function shpRecord({ rings }: Shape, index: number): Buffer {
  const numbers = rings.flat(2);
  const pointsAt = 52 + 4 * rings.length;
  const record = Buffer.alloc(rings.length > 0 ? pointsAt + 8 * numbers.length : 12);
  record.writeInt32BE(index + 1, 0);
  record.writeInt32BE((record.length - 8) / 2, 4);
  if (rings.length === 0) return record;
  record.writeInt32LE(5, 8);
  record.writeInt32LE(rings.length, 44);
  record.writeInt32LE(numbers.length / 2, 48);
  rings.forEach((_, ring) => record.writeInt32LE(rings.slice(0, ring).flat().length, 52 + 4 * ring));
  numbers.forEach((number, at) => record.writeDoubleLE(number, pointsAt + 8 * at));
  return record;
}

/** A polygon Shapefile with one text field, by Esri's technical description. Its boxes, which no reader needs, are 0. */
export function shapefile(shapes: Shape[], field = 'name', stem = 'zones'): Record<string, Buffer> {
  const shp = Buffer.concat([Buffer.alloc(100), ...shapes.map(shpRecord)]);
  shp.writeInt32BE(9994, 0);
  shp.writeInt32BE(shp.length / 2, 24);
  shp.writeInt32LE(1000, 28);
  shp.writeInt32LE(5, 32);

  const width = 40;
  const header = Buffer.alloc(65);
  header[0] = 3;
  header.writeUInt32LE(shapes.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(1 + width, 10);
  header.write(field, 32);
  header.write('C', 43);
  header[48] = width;
  header[64] = 13;
  const rows = shapes.map(({ name, isDeleted }) => {
    const row = Buffer.alloc(1 + width, ' ');
    row.write(isDeleted ? '*' : ' ');
    Buffer.from(name).copy(row, 1);
    return row;
  });
  return { [`${stem}.shp`]: shp, [`${stem}.dbf`]: Buffer.concat([header, ...rows]) };
}
