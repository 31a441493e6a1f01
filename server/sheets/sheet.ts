import { createReadStream } from 'node:fs';
import { invalid, type Refusal } from '../refusal';
import type { Words } from '../words';

/** A file's path, or an upload's bytes. */
export type Source = string | Buffer;

export interface Line {
  line: number;
  cells: string[];
}

/** A grid of text, which can be read more than once. Its lines come some dozens at a time. */
export interface Sheet {
  name: string;
  lines(): AsyncIterable<Line[]>;
}

/** In characters. */
export const LONGEST_ROW = 64 * 1024;
/** Small, since V8 treats all of a literal's objects as long-lived once it has seen a hundred outlast a collection. */
const PIECE = 4 * 1024;

export const badFile = (cause: (say: Words['imports']['file']) => string): Refusal =>
  invalid((say) => cause(say.imports.file));

export async function* chunksOf(source: Source): AsyncGenerator<Buffer> {
  if (typeof source === 'string') yield* createReadStream(source);
  else yield source;
}

export async function* decoded(chunks: AsyncIterable<Buffer>): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const chunk of chunks)
      for (let at = 0; at < chunk.length; at += PIECE)
        yield decoder.decode(chunk.subarray(at, at + PIECE), { stream: true });
    decoder.decode();
  } catch (error) {
    throw error instanceof TypeError ? badFile((say) => say.notUtf8) : error;
  }
}
