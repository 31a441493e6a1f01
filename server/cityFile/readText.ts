import { readFile, stat } from 'node:fs/promises';
import { limits } from '../../domain/limits';
import { Fault } from '../refusal';

export async function readText(file: string): Promise<string> {
  const found = await stat(file).catch(() => undefined);
  if (!found?.isFile()) throw new Fault(`${file}: there is no such file.`);
  if (found.size > limits.cityFileBytes) {
    throw new Fault(`${file}: the file is larger than the limit of ${limits.cityFileBytes / 1024 / 1024} MB.`);
  }
  const bytes = await readFile(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Fault(`${file}: this is not UTF-8 text. Save it again with the UTF-8 encoding.`);
  }
}
