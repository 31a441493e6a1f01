import * as z from 'zod';
import { numeric, optional } from './common';

const notALine = "The header's row is a line's number, such as 3.";

/** How a file is to be read, where its own headers and bytes do not say. */
export const ImportChoice = z.object({
  column: z
    .union([z.string(), z.array(z.string())])
    .optional()
    .describe('Such as `Consumer No=Acc No`, once for each column to choose. `Mobile=` leaves that one unread.'),
  headerRow: optional(numeric(z.int(notALine).min(1, notALine))).describe("The header's line."),
  encoding: optional(z.string().max(40)).describe('Such as `windows-1256`, for text that is not UTF-8.'),
});
export type ImportChoice = z.infer<typeof ImportChoice>;

export const ImportQuery = ImportChoice.extend({
  dryRun: z.stringbool().default(false).describe('Report what would change, and change nothing.'),
  ask: z
    .stringbool()
    .default(false)
    .describe('Where a dry run needs a choice, answer with a `question` and the `reading` so far, and do not refuse.'),
});
export type ImportQuery = z.infer<typeof ImportQuery>;

const Sample = z.object({
  outcome: z.enum(['added', 'changed', 'unchanged', 'skipped', 'passedOver']),
  sheet: z.string().optional().describe('Where the workbook has several.'),
  line: z.int(),
  cells: z
    .array(z.string())
    .describe('In the order of `columns`, as they are stored. Those of a row with a `cause`, as read.'),
  text: z.string().optional().describe('The whole row, where it is not read by columns.'),
  cause: z.string().optional().describe('Why the row is skipped, or is saved without some cell.'),
});
export type ImportSample = z.infer<typeof Sample>;

const ImportReading = z.object({
  columns: z.array(
    z.object({
      title: z.string(),
      isRequired: z.boolean(),
      isUndecided: z.boolean(),
      headers: z.array(z.string()).describe("The file's headers that are read as this column."),
    }),
  ),
  headers: z.array(z.object({ name: z.string(), example: z.string() })).describe('Those that can be chosen.'),
  headerRow: z.int().optional(),
  firstRows: z.array(z.object({ line: z.int(), text: z.string() })),
  encoding: z.string().optional().describe('Where one was named, now or last time.'),
});
export type ImportReading = z.infer<typeof ImportReading>;

export const ImportReport = z.object({
  rows: z.int().describe('Those with something in them, on every visible sheet. The next five counts add up to it.'),
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  skipped: z.int(),
  passedOver: z.int().describe('Titles, headers, totals and footers.'),
  incomplete: z.int().describe('Of the rows added, changed or unchanged, those with a bad cell that was left out.'),
  columns: z.array(z.string()).describe('The columns that the file has, by their standard names.'),
  reading: ImportReading,
  question: z.object({ field: ImportChoice.keyof(), message: z.string() }).optional().describe('Only with `ask`.'),
  notes: z.array(z.string()),
  samples: z.array(Sample).describe('A few rows of each outcome.'),
  skippedCsv: z
    .string()
    .describe('The skipped and incomplete rows with their lines and causes, as a file that imports again.'),
  passedOverCsv: z.string(),
});
export type ImportReport = z.infer<typeof ImportReport>;
export type ImportCounts = Pick<ImportReport, ImportSample['outcome'] | 'rows' | 'incomplete'>;
