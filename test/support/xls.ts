import CFB from 'cfb';

const words = (...values: number[]): Buffer => Buffer.from(Uint16Array.from(values).buffer);
const record = (id: number, ...parts: Buffer[]): Buffer =>
  Buffer.concat([words(id, Buffer.concat(parts).length), ...parts]);
const unicode = (text: string): Buffer => Buffer.concat([Buffer.of(1), Buffer.from(text, 'utf16le')]);
const start = (version: number, kind: number): Buffer => record(0x809, words(version, kind, 0, 0, 0, 0, 0, 0));
const END = record(0x0a);

/** An Office 97 container with one stream. */
export function container(name: string, stream: Buffer): Buffer {
  const file = CFB.utils.cfb_new();
  CFB.utils.cfb_add(file, name, stream);
  return Buffer.from(CFB.write(file, { type: 'buffer' }));
}

/**
 * An .xls file by [MS-XLS]. A cell is text, a number, or `{ value, format }`. A sheet whose name starts with a dot is
 * hidden. Each of `merges` is a first and last row and a first and last column, from 0.
 */
export function xls(sheets, { merges = [], version = 0x600, hasPassword = false } = {}): Buffer {
  const formats = ['General'];
  function cellRecord(cell, row: number, column: number): Buffer {
    if (typeof cell === 'string') return record(0x204, words(row, column, 0, cell.length), unicode(cell));
    const { value = cell, format = 'General' } = cell;
    if (!formats.includes(format)) formats.push(format);
    return record(0x203, words(row, column, formats.indexOf(format)), Buffer.from(Float64Array.of(value).buffer));
  }
  const bodies = Object.values(sheets).map((rows) =>
    Buffer.concat([
      start(version, 0x10),
      ...rows.flatMap((cells, row) => cells.flatMap((cell, at) => (cell === null ? [] : cellRecord(cell, row, at)))),
      record(0xe5, words(merges.length, ...merges.flat())),
      END,
    ]),
  );
  const globals = (offset: number): Buffer =>
    Buffer.concat([
      start(version, 0x05),
      ...(hasPassword ? [record(0x2f, words(0, 0, 0))] : []),
      ...formats.map((format, index) => record(0x41e, words(164 + index, format.length), unicode(format))),
      ...formats.map((_, index) => record(0xe0, words(0, 164 + index), Buffer.alloc(16))),
      ...Object.keys(sheets).map((name, index) => {
        const at = Buffer.from(Uint32Array.of(offset + Buffer.concat(bodies.slice(0, index)).length).buffer);
        return record(0x85, at, Buffer.of(name[0] === '.' ? 1 : 0, 0, name.length), unicode(name));
      }),
      END,
    ]);
  return container('Workbook', Buffer.concat([globals(globals(0).length), ...bodies]));
}
