import { createReadStream } from 'node:fs';
import { invalid, type Refusal } from '../refusal';
import type { Words } from '../words';

/** A file's path, or an upload's bytes. */
export type Source = string | Buffer;

export interface Line {
  line: number;
  cells: string[];
}

/** A grid of text, which can be read more than once. Its lines come some hundreds at a time. */
export interface Sheet {
  name: string;
  lines(): AsyncIterable<Line[]>;
}

export const CHUNK = 64 * 1024;

export const badFile = (cause: (say: Words['imports']['file']) => string): Refusal =>
  invalid((say) => cause(say.imports.file));

export async function* chunksOf(source: Source): AsyncGenerator<Buffer> {
  if (typeof source === 'string') yield* createReadStream(source, { highWaterMark: CHUNK });
  else for (let at = 0; at < source.length; at += CHUNK) yield source.subarray(at, at + CHUNK);
}

export async function* decoded(chunks: AsyncIterable<Buffer>): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true });
    decoder.decode();
  } catch (error) {
    throw error instanceof TypeError ? badFile((say) => say.notUtf8) : error;
  }
}
