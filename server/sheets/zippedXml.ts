import Sqlite from 'better-sqlite3';
import { decode as decodeEntities, Parser } from 'saxen';
import yauzl, { type Entry } from 'yauzl';
import { Refusal } from '../refusal';
import { badFile, type Source } from './sheet';
import { decoded } from './text';

/** Many times Excel's largest cell. The parser holds a tag or a text whole until it ends. */
const LONGEST_TOKEN = 2 ** 20;

export interface Listener {
  /** Names come without their prefix. An attribute is asked for as `id`, or as `:id` where it has a prefix. */
  open?(name: string, attribute: (name: string) => string | undefined): void;
  text?(text: string): void;
  close?(name: string): void;
}

const local = (name: string): string => name.slice(name.indexOf(':') + 1);

const LONG_REFERENCE = /&#(?:x([\da-f]{5,6})|(\d{5,7}));/gi;

function characterOf(reference: string, hex?: string, decimal?: string): string {
  const code = hex ? parseInt(hex, 16) : Number(decimal);
  return code > 0xffff ? String.fromCodePoint(code) : reference;
}

/** The library cuts a numbered character to 16 bits, which garbles an emoji. */
const decode = (text: string): string =>
  decodeEntities(text.includes('&#') ? text.replace(LONG_REFERENCE, characterOf) : text);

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
      // Excel finds a part whatever its letter case.
      entries.set(entry.fileName.toLowerCase(), entry);
      if ((size += entry.uncompressedSize) > mostUnpacked) throw badFile((say) => say.unpacksTooLarge(mostUnpacked));
    }
  } catch (error) {
    zip.close();
    fail(error);
  }

  async function* texts(path: string): AsyncGenerator<string> {
    try {
      yield* decoded(await zip.openReadStreamPromise(entries.get(path.toLowerCase()) ?? fail(undefined)));
    } catch (error) {
      fail(error);
    }
  }

  /** Tells the listener of a file, and pauses after each piece of it. */
  async function* stream(path: string, listener: Listener): AsyncGenerator<void> {
    let held = 0;
    const parser = parserFor(listener, () => (held = 0));
    try {
      for await (const text of texts(path)) {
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
  return { has: (path: string) => entries.has(path), texts, stream, read, close: () => zip.close() };
}

export type Zip = Awaited<ReturnType<typeof openZip>>;
