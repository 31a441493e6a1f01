import type { ImportReport } from '../../../domain/schemas/imports';
import { MINUTE } from '../../../domain/time';
import { api } from '../api/client';

/** What the user has said of how a file is read. */
export interface FileChoice {
  /** A header by the title of its column. An empty one leaves the column unread. */
  columns?: Record<string, string>;
  headerRow?: number;
  encoding?: string;
}

export type SendFile = (bytes: ArrayBuffer, choice: FileChoice, dryRun: boolean) => Promise<ImportReport>;

/** It needs no key against repeats: a file that is sent twice finds its rows unchanged. */
const sender =
  (path: string, hydrantId?: string): SendFile =>
  (bytes, { columns = {}, ...choice }, dryRun) => {
    // Written out here, since `column` is repeated: a header may hold the comma that would join a list.
    const query = [
      ...Object.entries({ hydrantId, dryRun, ask: true, ...choice }),
      ...Object.entries(columns).map(([title, header]) => ['column', `${title}=${header}`]),
    ].flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`));
    return api('POST', `${path}?${query.join('&')}`, { bytes, timeout: 5 * MINUTE });
  };

export const importRegister = sender('/register/import');
export const importFleet = (hydrantId: string | undefined) => sender('/fleet/import', hydrantId);
