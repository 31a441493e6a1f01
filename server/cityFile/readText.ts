import { readFile, stat } from 'node:fs/promises';
import { Fault } from '../refusal';

export async function readText(file: string, mostBytes: number): Promise<string> {
  const found = await stat(file).catch(() => undefined);
  if (!found?.isFile()) throw new Fault(`${file}: there is no such file.`);
  if (found.size > mostBytes)
    throw new Fault(`${file}: the file is larger than the limit of ${mostBytes / 1024 / 1024} MB.`);
  if (/\.(kmz|zip)$/i.test(file))
    throw new Fault(`${file}: this is a zipped file. Unzip it, and name the file inside.`);
  const bytes = await readFile(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Fault(`${file}: this is not UTF-8 text. Save it again with the UTF-8 encoding.`);
  }
}
