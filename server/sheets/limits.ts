/** What a file may hold, beside the limits on its size in domain/limits.ts. */
export const sheetLimits = {
  /** Rows with something in them that may come before the header. */
  titleRows: 30,
  rowCharacters: 64 * 1024,
  /** And as many different headers. */
  sheets: 500,
  /** Of one sheet, in merges that span rows. */
  mergedCells: 1_000_000,
  /** An .xls is read whole into memory, where it takes many times its size. */
  xlsBytes: 10 * 2 ** 20,
  /** From A1 to the last row and column of each of its sheets. */
  xlsCells: 2_000_000,
} as const;
