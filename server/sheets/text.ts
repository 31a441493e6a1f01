import { DecodeStream } from 'encoding-sniffer';
import { pipeline } from 'node:stream';
import { chunksOf, type Source } from './sheet';

/** Small, since V8 treats all of a literal's objects as long-lived once it has seen a hundred outlast a collection. */
const PIECE = 4 * 1024;
/** The library would look further for an HTML page's own label. */
const MARK_BYTES = 3;
/** What the decoder could not read, or the zero between each two letters of UTF-16 that has no mark. */
const NOT_UTF8 = /\ufffd|\0[^\0]\0[^\0]\0/;

/** Bytes as text: by their byte-order mark, or else in the encoding named, or else as UTF-8. */
export async function* decoded(chunks: AsyncIterable<Buffer>, encoding?: string): AsyncGenerator<string> {
  const decoder = new DecodeStream({ userEncoding: encoding, defaultEncoding: 'utf-8', maxBytes: MARK_BYTES });
  // A failure is thrown by the loop.
  for await (const text of pipeline(chunks, decoder, () => {}) as AsyncIterable<string>)
    for (let at = 0; at < text.length; at += PIECE) yield text.slice(at, at + PIECE);
}

/** Whether all of a file is text without an encoding being named. */
export async function isUnicode(source: Source): Promise<boolean> {
  for await (const text of decoded(chunksOf(source))) if (NOT_UTF8.test(text)) return false;
  return true;
}

export function isEncoding(name: string): boolean {
  try {
    return Boolean(new TextDecoder(name));
  } catch {
    return false;
  }
}
