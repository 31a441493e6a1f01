import { groupThousands } from '../../../domain/numbers';
import type { ImportChoice, ImportCounts, ImportSample } from '../../../domain/schemas/imports';

type Place = Pick<ImportSample, 'sheet' | 'line'>;

const quoted = (names: string[], joint = ' and '): string => names.map((name) => `"${name}"`).join(joint);
const counted = (count: number, noun: string): string => `${groupThousands(count)} ${noun}${count === 1 ? '' : 's'}`;
const megabytes = (bytes: number): string => `${bytes / 2 ** 20} MB`;
const lineNo = ({ sheet, line }: Place): string => (sheet === undefined ? `${line}` : `${line} of "${sheet}"`);
const someOf = (names: string[]): string => quoted(names.slice(0, 30), ', ') + (names.length > 30 ? ' and more' : '');

const SAVE = 'Open it in a spreadsheet, and save it as .xlsx or "CSV UTF-8".';
const ASK = 'Ask for the table as .xlsx or CSV.';
const formats: Record<string, string> = {
  ods: `The file is an OpenDocument spreadsheet (.ods). ${SAVE}`,
  xlsb: `The file is a binary Excel workbook (.xlsb). ${SAVE}`,
  xls95: `The file is a workbook of Excel 95 or older. ${SAVE}`,
  xml2003: `The file is an XML Spreadsheet 2003, whatever its name says. ${SAVE}`,
  html: `The file is a web page (HTML), whatever its name says. ${SAVE}`,
  zip: 'The file is a zip archive. Unpack it, and import the .xlsx, .xls or CSV file inside.',
  cfb: `The file is an Office document, but not a workbook. ${ASK}`,
};

/** What an import says of a file and its rows. */
export const imports = {
  file: {
    missing: (path: string) => `There is no file at ${path}.`,
    tooLarge: (bytes: number) => `The file is over the limit of ${megabytes(bytes)}. Split it, and import each part.`,
    unpacksTooLarge: (bytes: number) =>
      `The workbook unpacks to over ${megabytes(bytes)}, which is the limit. Save each sheet as "CSV UTF-8".`,
    xlsTooLarge: (bytes: number) => `An .xls file, or one with a password, is at most ${megabytes(bytes)}. ${SAVE}`,
    tooManyCells: (most: number) => `An .xls file's sheets span at most ${counted(most, 'cell')}. ${SAVE}`,
    tooManySheets: (most: number) => `A file has at most ${counted(most, 'sheet')} or different headers. Split it.`,
    tooManyMerges: (most: number) => `A sheet has at most ${counted(most, 'merged cell')}. Unmerge them.`,
    otherFormat: (format: string) =>
      formats[format] ?? `The file is in the format ${format.toUpperCase()}, which is not a spreadsheet's. ${ASK}`,
    hasPassword: 'The workbook has a password. Open it, and save a copy with none.',
    notWorkbook: `The workbook is damaged. ${SAVE}`,
    openQuote: (line: number) =>
      `On line ${line}, a cell starts with a quotation mark and does not end with one. Remove or close it.`,
    longRow: (line: number) => `Line ${line} is too long to be a row.`,
  },
  choose: {
    encoding:
      'The file is not UTF-8 text, and other encodings cannot be told apart. Choose its encoding, or save it as "CSV UTF-8".',
    notEncoding: (name: string) =>
      `"${name}" is not an encoding. Urdu is often windows-1256, and English windows-1252.`,
    noHeader: (titles: string[]) =>
      `No header row was found. Choose the row that names the columns, or add one with ${quoted(titles)}.`,
    lacks: (place: Place, titles: string[], headers: string[]) =>
      `The header on line ${lineNo(place)} has no column named ${quoted(titles, ' or ')}. Choose from ${someOf(headers)}.`,
    doubt: (place: Place, title: string, headers: string[]) =>
      headers.length > 1
        ? `On line ${lineNo(place)}, ${quoted(headers)} could each be the column "${title}". Choose one.`
        : `On line ${lineNo(place)}, ${quoted(headers)} may be someone else's. Choose which column is "${title}", if any.`,
    noSuchHeader: (header: string, headers: string[]) =>
      `The file has no column headed "${header}". Choose from ${someOf(headers)}.`,
    notPair: (text: string, titles: string[]) =>
      `"${text}" is not a choice of column. Write one of ${quoted(titles, ', ')}, then "=" and the file's header.`,
    twice: (title: string) => `"${title}" is chosen twice. Choose one header for it.`,
  },
  row: {
    extraCells: 'It has more cells than the header. Put quotation marks round a cell that holds the separator.',
    swallows: (last: number) =>
      `A quotation mark joins it to the rows down to line ${last}, so none of them is read. Remove or close it.`,
    unclear: 'It looks like a total, a heading or the rest of a broken line. If it is one, remove it.',
    aboveHeader: 'It is above the header. Move the header to the top.',
    noHeader: 'Its sheet has no header above it. Copy the header there, or hide the sheet.',
    headerLacks: (line: number, titles: string[]) =>
      `The header on line ${line} has no column named ${quoted(titles, ' or ')}. Choose or rename one.`,
    empty: (title: string) => `${title} is empty.`,
    errorCell: (title: string, text: string) => `${title} is a formula's error, ${text}.`,
    noResult: (title: string) =>
      `${title} is a formula whose result cannot be read. Open the file, and save it as .xlsx.`,
    ditto: (title: string) => `${title} is a ditto mark. Write it out.`,
    lostLetters: (title: string) => `${title} has lost some letters. Export it again as .xlsx or "CSV UTF-8".`,
    rounded: (title: string, text: string) =>
      `${title} is ${text}: a spreadsheet has rounded it. Export it again with that column as text.`,
    date: (title: string, text: string) => `${title} is a date, ${text}. Export it again with that column as text.`,
    notMobile: (text: string) => `"${text}" is not one mobile number. Correct it, or empty the cell.`,
    repeated: (title: string, place: Place) =>
      `Line ${lineNo(place)} has the same ${title}, and is the one that counts.`,
  },
  fleet: {
    notPlate: (text: string) => `"${text}" is not a plate, since it has no digit.`,
    notSize: (unit: string) => `A size is a whole number of ${unit}, such as 1000.`,
    noPhone: (name: string) => `The driver ${name} needs a mobile, for the links to his trips.`,
    noDriver: 'The phone has no driver. Add his name.',
    notOffered: (hydrant: string, size: string) => `${hydrant} has no tariff for ${size}, so check that size`,
    tooMany: (most: number) => `A fleet file holds at most ${counted(most, 'tanker')}.`,
  },
  register: {
    notNumber: (text: string) => `"${text}" is not a consumer number, since it has no digit.`,
    notName: (text: string) => `"${text}" is not a name, since it has no letter.`,
    nameCut: (most: number) => `Name is cut to its first ${most} characters.`,
    notClass: (text: string, names: string[]) => `"${text}" is not a class. The city has ${quoted(names, ', ')}.`,
    lostZeros: (stored: string) =>
      `The register has ${stored} under this name, so the number has lost its zeros. Export it again as text.`,
    landline: 'A landline is not stored',
    noNumber: 'A mobile such as "N/A" or "0" is stored as none',
    linked: (count: number) => `${counted(count, 'consumer')} linked to the register.`,
  },
  command: {
    skipped: (place: Place, cause: string) => `Line ${lineNo(place)} skipped: ${cause}`,
    incomplete: (place: Place, cause: string) => `Line ${lineNo(place)} kept, but not whole: ${cause}`,
    passedOver: (place: Place, text: string) => `Line ${lineNo(place)} passed over: ${text}`,
    read: (count: number) => `Read ${counted(count, 'row')}`,
    done: (done: number, count: number) => `Done ${groupThousands(done)} of ${groupThousands(count)} rows`,
    account: ({ rows, passedOver, incomplete }: ImportCounts) =>
      `${counted(rows, 'row')}, with ${groupThousands(passedOver)} passed over as a title, header, total or footer` +
      (incomplete > 0 ? `, and ${groupThousands(incomplete)} kept but not whole.` : '.'),
    outcomes: (counts: ImportCounts, dryRun: boolean) =>
      (['added', 'changed', 'unchanged', 'skipped'] as const)
        .map((outcome) => `${groupThousands(counts[outcome])} ${outcome}`)
        .join(', ') + (dryRun ? '. That was a dry run: nothing was written.' : '.'),
    howToChoose: (field: keyof ImportChoice, title = 'COLUMN') =>
      ({
        column: `Add --column "${title}=HEADER", or --header-row LINE if the header is on another line.`,
        headerRow: 'Add --header-row LINE, and --column "COLUMN=HEADER" for each column.',
        encoding: 'Add --encoding windows-1256 for Urdu or Arabic, windows-1252 for English, or another name.',
      })[field],
  },
  note: (note: string, count: number, first: Place) =>
    `${note}: ${counted(count, 'row')}, first on line ${lineNo(first)}.`,
  notRead: (headers: string[]) => `Columns not read: ${someOf(headers)}.`,
  sameEncoding: (encoding: string) => `Read as ${encoding}, as was chosen for these headers before.`,
  sameColumns: (chosen: Record<string, string>) =>
    `Columns as chosen for these headers before: ${Object.entries(chosen)
      .map(([title, header]) => (header ? `${title} from "${header}"` : `no ${title}`))
      .join(', ')}.`,
  firstToMend: (count: number) => `The download holds the first ${groupThousands(count)} skipped or incomplete rows.`,
  firstPassedOver: (count: number) => `The download holds the first ${groupThousands(count)} rows passed over.`,
  listColumns: { sheet: 'Sheet', line: 'Line', cause: 'Cause', text: 'Row' },
};
