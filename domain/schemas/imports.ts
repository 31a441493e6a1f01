import * as z from 'zod';

export const ImportQuery = z.object({
  dryRun: z.stringbool().default(false).describe('Report what would change, and change nothing.'),
});

const Sample = z.object({
  outcome: z.enum(['added', 'changed', 'unchanged', 'skipped']),
  line: z.int(),
  cells: z
    .array(z.string())
    .describe('In the order of `columns`, as they are stored. Those of a skipped row, as read.'),
  cause: z.string().optional(),
});
export type ImportSample = z.infer<typeof Sample>;

export const ImportReport = z.object({
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  skipped: z.int(),
  columns: z.array(z.string()).describe('The columns that the file has, by their standard names.'),
  notes: z.array(z.string()),
  samples: z.array(Sample).describe('A few rows of each outcome.'),
  skippedCsv: z.string().describe('The skipped rows with their lines and causes, as a file that imports again.'),
});
export type ImportReport = z.infer<typeof ImportReport>;
export type ImportCounts = Pick<ImportReport, ImportSample['outcome']>;
