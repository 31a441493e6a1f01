// Streamed here, since the ready-made readers hold a whole sheet in memory or hide a cell's format, and so its zeros.
import { posix } from 'node:path';
import { sheetLimits } from './limits';
import { mergedCells, type MergedCells } from './merges';
import { plainNumber, readNumberFormats, type ShowNumber } from './numberFormats';
import type { SharedStrings } from './sharedStrings';
import { badFile, NO_RESULT, type Line, type Sheet } from './sheet';
import type { Listener, Zip } from './zippedXml';

const MERGE = /<(?:\w+:)?mergeCell\s+ref\s*=\s*["']([A-Z]+)(\d+):[A-Z]+(\d+)["']/g;
const LONGEST_MERGE_TAG = 200;

const fromCode = (_: string, code: string): string => String.fromCharCode(parseInt(code, 16));
const unescaped = (text: string): string => (text.includes('_') ? text.replace(/_x([\dA-F]{4})_/gi, fromCode) : text);

/** Gathers the text of each `element`, less its formula and its phonetic guide. */
function textOf(element: string, hear: (text: string) => void): Required<Listener> {
  let text = '';
  let value = '';
  let inside = '';
  let isGuide = false;
  return {
    open(name) {
      isGuide ||= name === 'rPh';
      inside = isGuide ? '' : name;
    },
    text(more) {
      if (inside === 't' && text.length < sheetLimits.rowCharacters) text += more;
      if (inside === 'v' && value.length < sheetLimits.rowCharacters) value += more;
    },
    close(name) {
      inside = '';
      isGuide &&= name !== 'rPh';
      if (name !== element) return;
      // Some programs write a cell both ways.
      hear(text || value);
      text = '';
      value = '';
    },
  };
}

/** A is 0, and AA is 26. */
function columnOf(reference: string): number {
  let column = 0;
  for (let at = 0; at < 3 && reference.charCodeAt(at) > 64; at++)
    column = column * 26 + (reference.charCodeAt(at) & 31);
  return column - 1;
}

/** They are listed after the rows. To search the text for them takes a fraction of the time that parsing it twice would. */
async function mergesOf(zip: Zip, path: string): Promise<MergedCells> {
  const merges = mergedCells();
  let tail = '';
  for await (const piece of zip.texts(path)) {
    const text = tail + piece;
    let end = 0;
    for (const { 0: tag, 1: letters = '', 2: from, 3: to, index } of text.matchAll(MERGE)) {
      merges.add({ column: columnOf(letters), from: Number(from), to: Number(to) });
      end = index + tag.length;
    }
    tail = text.slice(Math.max(end, text.length - LONGEST_MERGE_TAG));
  }
  return merges;
}

async function* linesOf(zip: Zip, path: string, styles: ShowNumber[], shared: SharedStrings, merges: MergedCells) {
  const lines: Line[] = [];
  const fillMerged = merges.filler();
  let row: Line = { line: 0, cells: [] };
  let column = 0;
  let type = 'n';
  let style = 0;
  let length = 0;
  let awaitsResult = false;

  function shown(value: string): string {
    if (value === '') return NO_RESULT;
    if (type === 'b') return value === '0' ? 'FALSE' : 'TRUE';
    if (type === 'n' && !Number.isNaN(Number(value))) return (styles[style] ?? plainNumber)(Number(value));
    return unescaped(type === 's' ? shared.at(Number(value)) : value);
  }

  const cell = textOf('c', (value) => {
    if (value === '' && !awaitsResult) return;
    const text = shown(value);
    if ((length += text.length) > sheetLimits.rowCharacters) throw badFile((say) => say.longRow(row.line));
    row.cells[column] = text;
  });
  const pieces = zip.stream(path, {
    text: cell.text,
    open(name, attribute) {
      if (name === 'row') [row, column, length] = [{ line: Number(attribute('r')) || row.line + 1, cells: [] }, -1, 0];
      cell.open(name, attribute);
      if (name === 'f') awaitsResult = true;
      // Only a formula that gives text can have an empty result.
      if (name === 'v' && type === 'str') awaitsResult = false;
      if (name !== 'c') return;
      const reference = attribute('r');
      column = reference ? columnOf(reference) : column + 1;
      type = attribute('t') ?? 'n';
      style = Number(attribute('s') ?? 0);
      awaitsResult = false;
    },
    close(name) {
      cell.close(name);
      if (name === 'row' && row.cells.length > 0) lines.push(fillMerged(row));
    },
  });
  try {
    while (!(await pieces.next()).done) yield lines.splice(0);
  } finally {
    await pieces.return(undefined);
  }
}

/** The parts that a part refers to. Those of the whole package are asked for with an empty path. */
async function partsOf(zip: Zip, path: string) {
  const { dir, base } = posix.parse(path);
  const parts: { id?: string; type?: string; path: string }[] = [];
  await zip.read(posix.join(dir, '_rels', `${base}.rels`), {
    open(_, attribute) {
      const target = posix.resolve('/', dir, attribute('Target')?.replaceAll('\\', '/') ?? '');
      parts.push({ id: attribute('Id'), type: attribute('Type')?.split('/').at(-1), path: target.slice(1) });
    },
  });
  return {
    ofType: (type: string) => parts.find((part) => part.type === type)?.path,
    withId: (id: string | undefined) => parts.find((part) => part.id === id)?.path,
  };
}

/** The sheets that are not hidden. A cell is the text that it stands for. */
export async function sheetsOf(zip: Zip, shared: SharedStrings): Promise<Sheet[]> {
  const bookPath = (await partsOf(zip, '')).ofType('officeDocument') ?? '';
  if (bookPath.endsWith('.bin')) throw badFile((say) => say.otherFormat('xlsb'));
  const parts = await partsOf(zip, bookPath);
  const tabs: { name: string; path: string }[] = [];
  let isBook = false;
  let is1904 = false;
  await zip.read(bookPath, {
    open(name, attribute) {
      isBook ||= name === 'workbook';
      if (name === 'workbookPr') is1904 ||= /^(1|true)$/.test(attribute('date1904') ?? '');
      if (name !== 'sheet' || /hidden/i.test(attribute('state') ?? '')) return;
      if (tabs.length === sheetLimits.sheets) throw badFile((say) => say.tooManySheets(sheetLimits.sheets));
      tabs.push({ name: attribute('name') ?? '', path: parts.withId(attribute(':id')) ?? '' });
    },
  });
  // Tabs that shared a part would be unpacked once each, past the limit.
  if (!isBook || new Set(tabs.map(({ path }) => path.toLowerCase())).size < tabs.length)
    throw badFile((say) => say.notWorkbook);

  const stylesPath = parts.ofType('styles');
  const stringsPath = parts.ofType('sharedStrings');
  const styles = stylesPath ? await readNumberFormats(zip, stylesPath, is1904) : [];
  if (stringsPath) await zip.read(stringsPath, textOf('si', shared.add));
  return tabs.map(({ name, path }) => ({
    name,
    async *lines() {
      yield* linesOf(zip, path, styles, shared, await mergesOf(zip, path));
    },
  }));
}
