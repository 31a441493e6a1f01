import type { ImportReport } from '../../../domain/schemas/imports';
import { MINUTE } from '../../../domain/time';
import { api } from '../api';

export type SendFile = (bytes: ArrayBuffer, dryRun: boolean) => Promise<ImportReport>;

/** It needs no key against repeats: a file that is sent twice finds its rows unchanged. */
export const importRegister: SendFile = (bytes, dryRun) =>
  api('POST', '/register/import', { bytes, query: { dryRun }, timeout: 5 * MINUTE });
