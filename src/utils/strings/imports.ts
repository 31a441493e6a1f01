import { limits } from '../../../domain/limits';
import { groupThousands } from '../../../domain/numbers';
import type { ImportCounts, ImportSample } from '../../../domain/schemas/imports';

const rows = (count: number): string => `${groupThousands(count)} ${count === 1 ? 'row' : 'rows'}`;

/** For staff and admins, so English only. */
export const imports = {
  register: {
    title: 'Register',
    heading: "Import the utility's billing register",
    body: 'Choose a CSV or Excel file with the columns Consumer No and Name, and Mobile and Address if you have them. You see what would change before anything is saved. No row is ever removed.',
  },
  fleet: {
    title: 'Import a fleet',
    action: 'Import',
    heading: 'Add tankers and drivers from a spreadsheet',
    body: 'Choose a CSV or Excel file with a row for each tanker: its Plate and Size, and its usual Driver and his Phone if you have them. You see what would change before anything is saved. Nobody is removed.',
  },
  browserOnly: 'Open the app in a browser to import a file.',
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  tooLarge: `That file is over ${limits.uploadBytes / 2 ** 20} MB. Split it, or ask the operator to run "tanker import".`,
  unreadable: 'That file could not be opened. Choose it again.',
  noPreview: 'The service did not answer, and nothing was saved. Choose the file again.',
  preview: ({ added, changed }: ImportCounts) =>
    added + changed > 0 ? 'This is a preview. Nothing is saved until you import.' : 'This file would change no row.',
  done: ({ added, changed }: ImportCounts) =>
    added + changed > 0
      ? `Imported: ${rows(added)} added and ${rows(changed)} changed.`
      : 'Imported: every row that could be read is saved.',
  import: ({ added, changed }: ImportCounts) =>
    added + changed > 0 ? `Import ${rows(added + changed)}` : 'Import anyway',
  planned: {
    added: 'To add',
    changed: 'To change',
    unchanged: 'Unchanged',
    skipped: 'To skip',
    passedOver: 'Passed over',
  },
  outcomes: {
    added: 'Added',
    changed: 'Changed',
    unchanged: 'Unchanged',
    skipped: 'Skipped',
    passedOver: 'Passed over',
  },
  rows: (counts: ImportCounts) => `${rows(counts.rows)} in all`,
  incomplete: (counts: ImportCounts) =>
    `${rows(counts.incomplete)} kept in spite of a bad cell, which does not replace what is stored.`,
  samples: 'A few rows of each kind, as they were read',
  line: 'Line',
  lineNo: ({ sheet, line }: Pick<ImportSample, 'sheet' | 'line'>) =>
    sheet ? `${sheet}, line ${line}` : `Line ${line}`,
  outcome: 'Outcome',
  downloadToMend: (count: number) => `Download ${rows(count)} to mend`,
  downloadPassedOver: 'Download those passed over',
  listFile: (name: string, list: string) => `${name.replace(/\.\w+$/, '')}-${list}.csv`,
  reading: {
    heading: 'How the file is read. Press one to change it.',
    setting: (title: string, value: string) => `${title}: ${value}`,
    undecided: 'choose',
    notRead: 'not read',
    doNotRead: 'Do not read it',
    headerRow: 'Header row',
    encoding: 'Encoding',
    encodings: [
      { value: 'windows-1256', label: 'Urdu or Arabic', detail: 'windows-1256' },
      { value: 'windows-1252', label: 'English or Western European', detail: 'windows-1252' },
      { value: 'utf-16le', label: 'Unicode text', detail: 'utf-16le' },
      { value: 'utf-8', label: 'UTF-8, with some damaged cells', detail: 'utf-8' },
    ],
    cancel: 'Cancel',
  },
};
