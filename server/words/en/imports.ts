import { groupThousands } from '../../../domain/numbers';

const quoted = (names: string[], joint = ' and '): string => names.map((name) => `"${name}"`).join(joint);
const counted = (count: number, noun: string): string => `${groupThousands(count)} ${noun}${count === 1 ? '' : 's'}`;
const megabytes = (bytes: number): string => `${bytes / 2 ** 20} MB`;
const SAVE = 'Save it as "CSV UTF-8", or as .xlsx with no password.';

/** What an import says of a file and its rows. */
export const imports = {
  file: {
    missing: (path: string) => `There is no file at ${path}.`,
    tooLarge: (bytes: number) => `The file is over the limit of ${megabytes(bytes)}. Split it, and import each part.`,
    unpacksTooLarge: (bytes: number) =>
      `The workbook unpacks to over ${megabytes(bytes)}, which is the limit. Save its one sheet as "CSV UTF-8".`,
    notUtf8: `The file is neither UTF-8 text nor an .xlsx workbook. ${SAVE}`,
    notWorkbook: `The file is damaged, or is not an .xlsx workbook. ${SAVE}`,
    noHeader: (titles: string[]) => `No header row was found. One of the first rows must name ${quoted(titles)}.`,
    lacksColumn: (line: number, titles: string[]) =>
      `The header on line ${line} has no column named ${quoted(titles, ' or ')}. Rename or add one.`,
    twoColumns: (line: number, title: string, headers: string[]) =>
      `On line ${line}, ${quoted(headers)} could each be the column "${title}". Give that name to the right one only.`,
    otherHeader: (line: number) => `Line ${line} starts a table with other columns. Import each from its own file.`,
    twoSheets: (names: string[]) => `The sheets ${quoted(names)} each hold such a table. Keep one in the file.`,
    openQuote: (line: number) =>
      `On line ${line}, a cell starts with a quotation mark and does not end with one. Remove or close it.`,
    longRow: (line: number) => `Line ${line} is too long to be a row.`,
  },
  row: {
    extraCells: 'It has more cells than the header. Put quotation marks round a cell that holds the separator.',
    empty: (title: string) => `${title} is empty.`,
    errorCell: (title: string, text: string) => `${title} is a formula's error, ${text}.`,
    rounded: (title: string, text: string) =>
      `${title} is ${text}: a spreadsheet has rounded it. Export it again with that column as text.`,
    date: (title: string, text: string) => `${title} is a date, ${text}. Export it again with that column as text.`,
    repeated: (title: string, line: number) => `Line ${line} has the same ${title}, and is the one that counts.`,
  },
  fleet: {
    notSize: (unit: string) => `A size is a whole number of ${unit}, such as 1000.`,
    notOffered: (hydrant: string, size: string) => `${hydrant} has no tariff for ${size}, so check that size`,
    tooMany: (most: number) => `A fleet file holds at most ${counted(most, 'tanker')}.`,
  },
  register: {
    notNumber: (text: string) => `"${text}" is not a consumer number, since it has no digit.`,
    lostZeros: (stored: string) =>
      `The register has ${stored} under this name, so the number has lost its zeros. Export it again as text.`,
    notMobile: (text: string) => `"${text}" is not one mobile number. Correct it, or empty the cell.`,
    landline: 'A landline is stored as no mobile',
    noNumber: 'A mobile such as "N/A" or "0" is stored as none',
    linked: (count: number) => `${counted(count, 'consumer')} linked to the register.`,
  },
  note: (note: string, count: number, line: number) => `${note}: ${counted(count, 'row')}, first on line ${line}.`,
  notRead: (headers: string[]) => `Columns not read: ${quoted(headers, ', ')}.`,
  firstSkipped: (count: number) => `The download holds the first ${counted(count, 'skipped row')}.`,
  skippedColumns: ['Line', 'Cause'],
};
