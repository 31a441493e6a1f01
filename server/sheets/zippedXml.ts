import Sqlite from 'better-sqlite3';
import { decode, Parser } from 'saxen';
import yauzl, { type Entry } from 'yauzl';
import { Refusal } from '../refusal';
import { badFile, decoded, type Source } from './sheet';

/** Many times Excel's largest cell. The parser holds a tag or a text whole until it ends. */
const LONGEST_TOKEN = 2 ** 20;

export interface Listener {
  /** Names come without their prefix. An attribute is asked for as `id`, or as `:id` where it has a prefix. */
  open?(name: string, attribute: (name: string) => string | undefined): void;
  text?(text: string): void;
  close?(name: string): void;
}

const local = (name: string): string => name.slice(name.indexOf(':') + 1);

function parserFor({ open, text, close }: Listener, onToken: () => void): Parser {
  const parser = new Parser();
  let attributes: () => Record<string, string>;
  function attribute(wanted: string): string | undefined {
    const all = attributes();
    const value = all[wanted[0] === ':' ? (Object.keys(all).find((key) => key.endsWith(wanted)) ?? wanted) : wanted];
    return value && decode(value);
  }
  parser.on('openTag', (name, ofTag) => {
    onToken();
    attributes = ofTag;
    open?.(local(name), attribute);
  });
  parser.on('text', (value) => text?.(decode(value)));
  parser.on('cdata', (value) => text?.(value));
  parser.on('closeTag', (name) => close?.(local(name)));
  return parser;
}

function fail(error: unknown): never {
  // A full disk under a scratch file is no fault of the workbook's.
  throw error instanceof Refusal || error instanceof Sqlite.SqliteError ? error : badFile((say) => say.notWorkbook);
}

/** The XML files in a zip. Their sizes are added up before any is unpacked, and yauzl holds each to its word. */
export async function openZip(source: Source, mostUnpacked: number) {
  const opening =
    typeof source === 'string' ? yauzl.openPromise(source, { autoClose: false }) : yauzl.fromBufferPromise(source);
  const zip = await opening.catch(fail);
  const entries = new Map<string, Entry>();
  try {
    if (zip.entryCount > 10_000) fail(undefined);
    let size = 0;
    for await (const entry of zip.eachEntry()) {
      entries.set(entry.fileName, entry);
      if ((size += entry.uncompressedSize) > mostUnpacked) throw badFile((say) => say.unpacksTooLarge(mostUnpacked));
    }
  } catch (error) {
    zip.close();
    fail(error);
  }

  /** Tells the listener of a file, and pauses after each piece of it. */
  async function* stream(path: string, listener: Listener): AsyncGenerator<void> {
    let held = 0;
    const parser = parserFor(listener, () => (held = 0));
    try {
      for await (const text of decoded(await zip.openReadStreamPromise(entries.get(path) ?? fail(undefined)))) {
        if ((held += text.length) > LONGEST_TOKEN) fail(undefined);
        yield parser.write(text);
      }
      parser.end();
    } catch (error) {
      fail(error);
    }
  }

  async function read(path: string, listener: Listener): Promise<void> {
    const pieces = stream(path, listener);
    while (!(await pieces.next()).done);
  }
  return { stream, read, close: () => zip.close() };
}

export type Zip = Awaited<ReturnType<typeof openZip>>;
