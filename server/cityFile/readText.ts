import { readFile, stat } from 'node:fs/promises';
import { decodeBuffer } from 'encoding-sniffer';
import { Fault } from '../refusal';

export async function readBytes(file: string, mostBytes: number): Promise<Buffer> {
  const found = await stat(file).catch(() => undefined);
  if (!found?.isFile()) throw new Fault(`${file}: there is no such file.`);
  if (found.size > mostBytes)
    throw new Fault(`${file}: the file is larger than the limit of ${mostBytes / 1024 / 1024} MB.`);
  return readFile(file);
}

/** A file in UTF-8, or in the encoding that its byte-order mark declares. */
export async function readText(file: string, mostBytes: number): Promise<string> {
  const text = decodeBuffer(await readBytes(file, mostBytes), { defaultEncoding: 'utf-8', maxBytes: 3 });
  // Bytes of another encoding decode as U+FFFD or as NUL.
  const garbled = text.search(/[\ufffd\0]/);
  if (garbled < 0) return text;
  const line = text.slice(0, garbled).split('\n').length;
  throw new Fault(`${file}:${line}: this is not UTF-8 text. Save it again with the UTF-8 encoding.`);
}
