import type { ErrorCode } from '../../../domain/errors';
import { Refusal } from '../../refusal';
import type { Phrase } from '../../words';

interface Versioned {
  version: number;
}

const isStale = ({ version }: Versioned, seen: number | undefined): boolean => seen !== undefined && seen !== version;

/** Refuses a write that the record's state does not allow: as `changed`, where its sender had seen an older state. */
export function outOfStep(
  record: Versioned,
  seen: number | undefined,
  code: ErrorCode,
  phrase: Phrase,
  savedId?: string,
): Refusal {
  return new Refusal(isStale(record, seen) ? 'changed' : code, phrase, { version: record.version, savedId });
}

/** Refuses a write whose sender had seen another version. With none given, any version will do. */
export function checkVersion(record: Versioned, seen: number | undefined, what: Phrase): void {
  if (!isStale(record, seen)) return;
  throw outOfStep(record, seen, 'changed', (say) => say.write.changed(what(say)));
}

/** Whether setting these columns would leave the row as it is. */
export function holdsAlready<R extends object>(row: R, columns: Partial<R>): boolean {
  return Object.entries(columns).every(([name, value]) => value === undefined || row[name as keyof R] === value);
}

/** The columns that an edit sets, with the next version. An edit that changes nothing is a repeat, and gives none. */
export function edited<R extends Versioned>(
  row: R,
  { version: seen, ...patch }: Partial<NoInfer<R>>,
  what: Phrase,
): (Partial<R> & Versioned) | undefined {
  if (holdsAlready(row, patch as Partial<R>)) return undefined;
  checkVersion(row, seen, what);
  const given = Object.entries(patch).filter(([, value]) => value !== undefined);
  return { ...(Object.fromEntries(given) as Partial<R>), version: row.version + 1 };
}
