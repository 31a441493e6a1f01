// Streamed here, since the ready-made readers hold a whole sheet in memory or hide a cell's format, and so its zeros.
import { posix } from 'node:path';
import { plainNumber, readNumberFormats, type ShowNumber } from './numberFormats';
import type { SharedStrings } from './sharedStrings';
import { badFile, LONGEST_ROW, type Line, type Sheet } from './sheet';
import type { Listener, Zip } from './zippedXml';

const fromCode = (_: string, code: string): string => String.fromCharCode(parseInt(code, 16));
const unescaped = (text: string): string => (text.includes('_') ? text.replace(/_x([\dA-F]{4})_/gi, fromCode) : text);

/** Gathers the text of each `element`, less its formula and its phonetic guide. */
function textOf(element: string, hear: (text: string) => void): Required<Listener> {
  let text = '';
  let isWanted = false;
  let isGuide = false;
  return {
    open(name) {
      isGuide ||= name === 'rPh';
      isWanted = !isGuide && (name === 't' || name === 'v');
    },
    text(more) {
      if (isWanted && text.length < LONGEST_ROW) text += more;
    },
    close(name) {
      isWanted = false;
      isGuide &&= name !== 'rPh';
      if (name !== element) return;
      hear(text);
      text = '';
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

async function* linesOf(zip: Zip, path: string, styles: ShowNumber[], shared: SharedStrings) {
  const lines: Line[] = [];
  let row: Line = { line: 0, cells: [] };
  let column = 0;
  let type = 'n';
  let style = 0;
  let length = 0;
  const cell = textOf('c', (value) => {
    if (value === '') return;
    const show = styles[style] ?? plainNumber;
    const text = type === 'n' ? show(Number(value)) : unescaped(type === 's' ? shared.at(Number(value)) : value);
    if ((length += text.length) > LONGEST_ROW) throw badFile((say) => say.longRow(row.line));
    row.cells[column] = type === 'b' ? (value === '0' ? 'FALSE' : 'TRUE') : text;
  });
  const pieces = zip.stream(path, {
    text: cell.text,
    open(name, attribute) {
      if (name === 'row') [row, column, length] = [{ line: Number(attribute('r') ?? row.line + 1), cells: [] }, -1, 0];
      cell.open(name, attribute);
      if (name !== 'c') return;
      const reference = attribute('r');
      column = reference ? columnOf(reference) : column + 1;
      type = attribute('t') ?? 'n';
      style = Number(attribute('s') ?? 0);
    },
    close(name) {
      cell.close(name);
      if (name === 'row' && row.cells.length > 0) lines.push(row);
    },
  });
  try {
    while (!(await pieces.next()).done) yield lines.splice(0);
  } finally {
    await pieces.return(undefined);
  }
}

/** The sheets that are not hidden. A cell is the text that it stands for, and a date is written year first. */
export async function sheetsOf(zip: Zip, shared: SharedStrings): Promise<Sheet[]> {
  const parts: { id?: string; type?: string; path: string }[] = [];
  await zip.read('xl/_rels/workbook.xml.rels', {
    open(_, attribute) {
      const path = posix.resolve('/xl', attribute('Target') ?? '').slice(1);
      parts.push({ id: attribute('Id'), type: attribute('Type')?.split('/').at(-1), path });
    },
  });
  const [stylesAt, stringsAt] = ['styles', 'sharedStrings'].map((type) => parts.find((part) => part.type === type));
  const styles = stylesAt ? await readNumberFormats(zip, stylesAt.path) : [];
  if (stringsAt) await zip.read(stringsAt.path, textOf('si', shared.add));

  const sheets: Sheet[] = [];
  await zip.read('xl/workbook.xml', {
    open(name, attribute) {
      if (name !== 'sheet' || (attribute('state') ?? 'visible') !== 'visible') return;
      const { path = '' } = parts.find(({ id }) => id === attribute(':id')) ?? {};
      sheets.push({ name: attribute('name') ?? '', lines: () => linesOf(zip, path, styles, shared) });
    },
  });
  return sheets;
}
