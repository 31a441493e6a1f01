import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';
import { groupThousands } from '../../../domain/numbers';
import { ZoneFault } from '../zoneShape';
import { wordsOf } from './faults';
import { inMegabytes, zoneFileLimits } from './limits';

const { zipEntries, unpackedBytes } = zoneFileLimits;

/** Folders, and the shadow that a Mac adds for each file. */
const NOT_A_FILE = /\/$|(^|\/)(__MACOSX\/|\._)/;

/** The names of all of a zip's files, and the bytes of those wanted. yauzl holds each to the size that it declares. */
export async function unzip(bytes: Buffer, wanted: RegExp): Promise<{ names: string[]; files: Map<string, Buffer> }> {
  try {
    const zip = await yauzl.fromBufferPromise(bytes);
    if (zip.entryCount > zipEntries) throw new ZoneFault(`this zip holds over ${groupThousands(zipEntries)} files`);
    const entries: yauzl.Entry[] = [];
    for await (const entry of zip.eachEntry()) if (!NOT_A_FILE.test(entry.fileName)) entries.push(entry);

    const toRead = entries.filter(({ fileName }) => wanted.test(fileName));
    if (toRead.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > unpackedBytes) {
      throw new ZoneFault(`it unpacks to more than the limit of ${inMegabytes(unpackedBytes)}. Simplify the outlines`);
    }
    if (toRead.some((entry) => entry.isEncrypted())) throw new ZoneFault('this zip has a password. Zip it without one');
    const files = new Map<string, Buffer>();
    for (const entry of toRead) files.set(entry.fileName, await buffer(await zip.openReadStreamPromise(entry)));
    return { names: entries.map(({ fileName }) => fileName), files };
  } catch (error) {
    if (error instanceof ZoneFault) throw error;
    throw new ZoneFault(`this zip is damaged or cut short (${wordsOf(error)}). Download or zip it again`);
  }
}
