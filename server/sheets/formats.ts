// A file is known by its bytes, since billing systems call anything .xls.
import { fileTypeFromBuffer } from 'file-type';
import { limits } from '../../domain/limits';
import { Refusal } from '../refusal';
import { openSharedStrings } from './sharedStrings';
import { badFile, chunksOf, type Sheet, type Source } from './sheet';
import { decoded } from './text';
import { sheetsOf } from './workbook';
import { openZip } from './zippedXml';

const ZIP = 'PK\x03\x04';
const OLD_OFFICE = '\xd0\xcf\x11\xe0';

/** Text that is no table, by how it starts. */
const MARKUP = {
  html: /^\s*(<\?xml[^>]*>\s*)?(<(!doctype html|html|head|meta|style|body|div|table)\b|MIME-Version:)/i,
  xml2003: /^\s*<[^]*urn:schemas-microsoft-com:office:spreadsheet/,
  xml: /^\s*<\?xml/,
  json: /^\s*(\[\s*)?[[{]\s*"[^"]*"\s*[:,]/,
  pdf: /^%PDF-/,
  rtf: /^{\\rtf/,
};

async function firstOf<T>(items: AsyncIterable<T>): Promise<T | undefined> {
  for await (const item of items) return item;
}

const formatOf = async (head: Buffer): Promise<string | undefined> =>
  (await fileTypeFromBuffer(head).catch(() => undefined))?.ext;

async function refuseUnlessText(source: Source, head: Buffer): Promise<void> {
  const start = (await firstOf(decoded(chunksOf(source)))) ?? '';
  const markup = Object.entries(MARKUP).find(([, pattern]) => pattern.test(start))?.[0];
  // Text can start like a picture or a program, as "BMC register" does, but it holds no zeros.
  const format = markup ?? (start.includes('\0') ? await formatOf(head) : undefined);
  if (format) throw badFile((say) => say.otherFormat(format));
}

/**
 * Hands over a workbook's visible sheets, or nothing for a text file, and refuses any other format by its name. The
 * caller has held the file to `mostBytes`.
 */
export async function withWorkbook<Result>(
  source: Source,
  mostBytes: number,
  use: (sheets: Sheet[] | undefined) => Promise<Result>,
): Promise<Result> {
  const head = (await firstOf(chunksOf(source))) ?? Buffer.alloc(0);
  const signature = head.toString('latin1', 0, 4);
  if (signature === OLD_OFFICE) {
    const { xlsSheets } = await import('./xls');
    return use(await xlsSheets(source));
  }
  if (signature !== ZIP) {
    await refuseUnlessText(source, head);
    return use(undefined);
  }

  const zip = await openZip(source, mostBytes * limits.unpackFactor);
  const shared = openSharedStrings();
  try {
    const sheets = await sheetsOf(zip, shared).catch(async (error: unknown) => {
      const format = error instanceof Refusal ? await formatOf(head) : undefined;
      const isOther = format && (format === 'zip' ? !zip.has('_rels/.rels') : !format.startsWith('xl'));
      throw isOther ? badFile((say) => say.otherFormat(format)) : error;
    });
    return await use(sheets);
  } finally {
    shared.close();
    zip.close();
  }
}
