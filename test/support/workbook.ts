import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

/** Text, a number, a number with a format (a pattern, or a built-in one's id), or a cell's own XML after its `<c r=…`. */
export type Cell = string | number | null | { value: number; format: string | number } | { xml: string };

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const PACKAGE = 'http://schemas.openxmlformats.org/package/2006';
const escaped = (text: string): string => text.replace(/[&<"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** An .xlsx file laid out as Excel does it, with shared strings. A sheet whose name starts with a dot is hidden. */
export function workbook(sheets: Record<string, Iterable<Cell[]>>, more: Record<string, Uint8Array> = {}): Buffer {
  const strings: string[] = [];
  const formats: (string | number)[] = [0];

  function cellXml(cell: Cell, reference: string): string {
    const start = `<c r="${reference}"`;
    if (cell === null) return '';
    if (typeof cell === 'number') return `${start}><v>${cell}</v></c>`;
    if (typeof cell === 'string')
      return `${start} t="s"><v>${strings.push(`<si><t>${escaped(cell)}</t></si>`) - 1}</v></c>`;
    if ('xml' in cell) return `${start} ${cell.xml}</c>`;
    if (!formats.includes(cell.format)) formats.push(cell.format);
    return `${start} s="${formats.indexOf(cell.format)}"><v>${cell.value}</v></c>`;
  }
  function sheetXml(rows: Iterable<Cell[]>): string {
    const xml = Array.from(rows, (cells, index) => {
      const inside = cells.map((cell, place) => cellXml(cell, `${String.fromCharCode(65 + place)}${index + 1}`));
      return `<row r="${index + 1}" spans="1:${cells.length || 1}">${inside.join('')}</row>`;
    });
    return `<worksheet ${MAIN}><sheetData>${xml.join('')}</sheetData></worksheet>`;
  }

  const names = Object.keys(sheets);
  const parts = Object.values(sheets).map((rows, index) => [
    'worksheet',
    `worksheets/sheet${index + 1}.xml`,
    sheetXml(rows),
  ]);
  const custom = formats.map((format, index) =>
    typeof format === 'string' ? `<numFmt numFmtId="${164 + index}" formatCode="${escaped(format)}"/>` : '',
  );
  const styles = formats.map(
    (format, index) => `<xf numFmtId="${typeof format === 'string' ? 164 + index : format}"/>`,
  );
  parts.push(
    ['sharedStrings', 'sharedStrings.xml', `<sst ${MAIN}>${strings.join('')}</sst>`],
    [
      'styles',
      'styles.xml',
      `<styleSheet ${MAIN}><numFmts>${custom.join('')}</numFmts>
      <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs><cellXfs>${styles.join('')}</cellXfs></styleSheet>`,
    ],
  );
  const relations = (links: string[][]): string =>
    `<Relationships xmlns="${PACKAGE}/relationships">${links
      .map(([type, path], index) => `<Relationship Id="rId${index}" Type="${RELATIONS}/${type}" Target="${path}"/>`)
      .join('')}</Relationships>`;
  const tabs = names.map(
    (name, index) =>
      `<sheet name="${name}" sheetId="${index + 1}" ${name[0] === '.' ? 'state="hidden"' : ''} r:id="rId${index}"/>`,
  );
  const files: Record<string, string> = {
    '[Content_Types].xml': `<Types xmlns="${PACKAGE}/content-types"><Default Extension="xml" ContentType="application/xml"/></Types>`,
    '_rels/.rels': relations([['officeDocument', 'xl/workbook.xml']]),
    'xl/_rels/workbook.xml.rels': relations(parts),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${tabs.join('')}</sheets></workbook>`,
    ...Object.fromEntries(parts.map(([, path, xml]) => [`xl/${path}`, xml])),
  };
  const bytes = Object.entries(files).map(([path, xml]) => [
    path,
    strToU8(`<?xml version="1.0" encoding="UTF-8"?>\n${xml}`),
  ]);
  return Buffer.from(zipSync({ ...Object.fromEntries(bytes), ...more }, { level: 3 }));
}

/** A workbook with each part's path and XML passed through `edit`, as another program might have written it. */
export function rewritten(book: Buffer, edit: (text: string) => string): Buffer {
  const parts = Object.entries(unzipSync(book)).map(([path, xml]) => [edit(path), strToU8(edit(strFromU8(xml)))]);
  return Buffer.from(zipSync(Object.fromEntries(parts)));
}

/** The workbook with these ranges, such as B2:B3, merged on each sheet. */
export const merged = (book: Buffer, ...ranges: string[]): Buffer =>
  rewritten(book, (xml) =>
    xml.replace(
      '</sheetData>',
      `$&<mergeCells>${ranges.map((range) => `<mergeCell ref="${range}"/>`).join('')}</mergeCells>`,
    ),
  );
