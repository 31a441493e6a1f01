import { limits } from '../../domain/limits';
import type { ListQuery, RankedPage } from '../../domain/schemas/common';

export { v7 as newId } from 'uuid';

export function isoTime(time: number): string;
export function isoTime(time: number | null): string | null;
export function isoTime(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}

export const requestNo = (seq: number): string => `R-${100_000 + seq}`;
export const complaintNo = (seq: number): string => `C-${10_000 + seq}`;

/** The sequence number in a compacted request number, with or without its letter. */
export function requestSeqOf(number: string): number | undefined {
  const digits = /^#?r?(\d{6,9})$/i.exec(number)?.[1];
  return digits === undefined ? undefined : Number(digits) - 100_000;
}

export function complaintSeqOf(number: string): number | undefined {
  const digits = /^#?(?:c(\d{5,9})|(\d{5}))$/i.exec(number);
  return digits ? Number(digits[1] ?? digits[2]) - 10_000 : undefined;
}

/** Reads one row more than the page holds, to learn whether another page follows. */
export async function readPage<R extends { seq: number }>(
  { limit = limits.pageRows }: ListQuery,
  isOldestFirst: boolean,
  read: (count: number) => Promise<R[]>,
  positionOf = (row: R): number => row.seq,
): Promise<RankedPage<R>> {
  const rows = await read(limit + 1);
  const items = rows.slice(0, limit);
  const ranks = items.map((row) => (isOldestFirst ? positionOf(row) : -positionOf(row)));
  return { items, ranks, nextCursor: rows.length > limit ? String(positionOf(items.at(-1) as R)) : null };
}
