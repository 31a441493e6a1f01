// With the 20 MB limit on a file, these let any zone file be read in 512 MB of memory.
import { limits } from '../../../domain/limits';
import { groupThousands } from '../../../domain/numbers';

export const zoneFileLimits = {
  /** Of the files in a zip that are read. Pictures and indexes are never unpacked. */
  unpackedBytes: limits.zoneFileBytes,
  zipEntries: 10_000,
  /** A point takes 16 bytes in a .shp file and about 40 as text, so this holds as many as the largest GeoJSON. */
  shpBytes: 8 * 1024 * 1024,
  shapes: 50_000,
  /** Rows times columns of a .dbf file. */
  dbfCells: 1_000_000,
  /** The XML parser's memory goes by tags and attributes more than by size. */
  kmlNodes: 100_000,
} as const;

export const zoneLimit = `A city has at most ${groupThousands(limits.zones)} zones`;
export const inMegabytes = (bytes: number): string => `${bytes / 2 ** 20} MB`;
