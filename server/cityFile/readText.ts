import { readFile, stat } from 'node:fs/promises';
import { limits } from '../../domain/limits';
import { invalid } from '../refusal';

export async function readText(file: string): Promise<string> {
  const found = await stat(file).catch(() => undefined);
  if (!found?.isFile()) throw invalid(`${file}: there is no such file.`);
  if (found.size > limits.cityFileBytes) {
    throw invalid(`${file}: the file is larger than the limit of ${limits.cityFileBytes / 1024 / 1024} MB.`);
  }
  const bytes = await readFile(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw invalid(`${file}: this is not UTF-8 text. Save it again with the UTF-8 encoding.`);
  }
}
