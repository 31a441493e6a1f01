// shpjs trusts a file's own counts, and passes over what does not fit them. So they are checked here first.
import readShapefile from 'shpjs';
import { groupThousands } from '../../../domain/numbers';
import { polygonsOf, ZoneFault } from '../zoneShape';
import type { Feature } from './geoJson';
import { zoneFileLimits } from './limits';

const SHP_HEADER = 100;
const RECORD_HEADER = 8;
/** Flat, with heights, and with measures. */
const POLYGON_TYPES = [5, 15, 25];
const DELETED = '*'.charCodeAt(0);

const damaged = (): ZoneFault => new ZoneFault('this Shapefile is damaged or cut short. Export the zones again');

/** How many rings each shape has. Lengths are in pairs of bytes. */
function ringCounts(shp: Buffer): number[] {
  const counts: number[] = [];
  let at = SHP_HEADER;
  while (at < shp.length) {
    const shape = shp.subarray(at + RECORD_HEADER, at + RECORD_HEADER + 2 * shp.readUInt32BE(at + 4));
    counts.push(shape.length > 0 && POLYGON_TYPES.includes(shape.readInt32LE(0)) ? shape.readInt32LE(36) : 0);
    at += RECORD_HEADER + 2 * shp.readUInt32BE(at + 4);
  }
  if (at > shp.length) throw damaged();
  return counts;
}

/** Whether each row is marked as deleted, as an editor leaves it until the file is packed. */
function deletedRows(dbf: Buffer, shapes: number): boolean[] {
  const rows = dbf.readUInt32LE(4);
  const headerLength = dbf.readUInt16LE(8);
  const rowLength = dbf.readUInt16LE(10);
  if (rows !== shapes || headerLength + rows * rowLength > dbf.length) throw damaged();
  const columns = Math.floor(headerLength / 32) - 1;
  if (rows * columns > zoneFileLimits.dbfCells) {
    throw new ZoneFault(`its table has over ${groupThousands(zoneFileLimits.dbfCells)} cells. Export fewer fields`);
  }
  return Array.from({ length: rows }, (_, row) => dbf[headerLength + row * rowLength] === DELETED);
}

/** shpjs undoes a projection, but moves points from a local datum to WGS 84 only where the .prj says how. */
function datumNotes(prj = ''): string[] {
  const datum = /DATUM\["([^"]{1,60})"/.exec(prj)?.[1];
  if (!datum || /WGS.?(19)?84|World Geodetic/i.test(prj)) return [];
  return [`Its datum is ${datum}, so outlines may lie some hundred metres off. Export the zones in WGS 84 to be sure.`];
}

async function read(saved: Buffer, dbf: Buffer, prj?: Buffer, cpg?: Buffer) {
  // Some programs leave padding after the length that the header gives.
  const shp = saved.subarray(0, 2 * saved.readUInt32BE(24));
  const rings = ringCounts(shp);
  if (rings.length > zoneFileLimits.shapes) {
    throw new ZoneFault(`it has over ${groupThousands(zoneFileLimits.shapes)} shapes`);
  }
  const isDeleted = deletedRows(dbf, rings.length);
  const { features } = await readShapefile({ shp, dbf, prj, cpg });

  const notes = features.flatMap(({ geometry }, index) => {
    if (isDeleted[index]) return `Shape ${index + 1} is marked as deleted, and was left out.`;
    const hasLostRing = polygonsOf(geometry).flat().length < (rings[index] ?? 0);
    return hasLostRing ? `Shape ${index + 1} has a hole that lies outside its outline, which was left out.` : [];
  });
  const kept = features.filter((_, index) => !isDeleted[index]) as Feature[];
  return { features: kept, notes: [...notes, ...datumNotes(prj?.toString())] };
}

/** A Shapefile's features, in longitude and latitude where its .prj says how. `part` gives a file by its extension. */
export async function shapefileFeatures(shp: Buffer, part: (extension: string) => Buffer | undefined) {
  const dbf = part('dbf');
  if (!dbf) throw new ZoneFault('its .dbf file, which holds the names, is missing. Zip all the files of the Shapefile');
  return read(shp, dbf, part('prj'), part('cpg')).catch((error: unknown) => {
    throw error instanceof ZoneFault ? error : damaged();
  });
}
