import type { ImportReport } from '../../../domain/schemas/imports';
import { MINUTE } from '../../../domain/time';
import { api } from '../api/client';

export type SendFile = (bytes: ArrayBuffer, dryRun: boolean) => Promise<ImportReport>;

/** It needs no key against repeats: a file that is sent twice finds its rows unchanged. */
const sender =
  (path: string, query?: object): SendFile =>
  (bytes, dryRun) =>
    api('POST', path, { bytes, query: { ...query, dryRun }, timeout: 5 * MINUTE });

export const importRegister = sender('/register/import');
export const importFleet = (hydrantId: string | undefined) => sender('/fleet/import', { hydrantId });
