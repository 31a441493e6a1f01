import { createReadStream } from 'node:fs';
import { invalid, type Refusal } from '../refusal';
import type { Phrase, Words } from '../words';

/** A file's path, or an upload's bytes. */
export type Source = string | Buffer;

export interface Line {
  line: number;
  /** A workbook leaves holes where cells are empty. */
  cells: string[];
  /** Why its cells may not be where they belong. */
  fault?: Phrase;
}

/** A grid of text, which can be read more than once. Its lines come some dozens at a time. */
export interface Sheet {
  name: string;
  lines(): AsyncIterable<Line[]>;
}

/** Where a row is. The sheet is named only in a workbook that shows several. */
export interface Place {
  sheet?: string;
  line: number;
}

/** Stands for a formula that was saved without its result. */
export const NO_RESULT = '#FORMULA!';

const CHUNK = 64 * 1024;

export const badFile = (cause: (say: Words['imports']['file']) => string): Refusal =>
  invalid((say) => cause(say.imports.file));

export const isFilled = (cell = ''): boolean => cell.trim() !== '';

export async function* chunksOf(source: Source): AsyncGenerator<Buffer> {
  if (typeof source === 'string') yield* createReadStream(source);
  else for (let at = 0; at < source.length; at += CHUNK) yield source.subarray(at, at + CHUNK);
}

/** A whole row in one text, for a row whose columns are not known. */
export const rowText = (cells: string[], most: number): string =>
  cells.filter(isFilled).join(' | ').replace(/\s+/g, ' ').slice(0, most);
