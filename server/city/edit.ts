// Every change to the city, from a screen or a file, is a command that takes a CityEdit.
import type { Actor } from '../core/access/actors';
import type { Context } from '../core/context';
import { calendarOf } from '../core/loadedCity/calendar';
import { readDetails, refreshCity, type CityDetails } from '../core/loadedCity/city';
import { writeAudit, type AuditEntry, type Recorder } from '../core/writes/audit';
import { claimKey, writeOnce, type Attempt } from '../core/writes/idempotency';
import type { Dialect } from '../db/dialect';
import type { Db } from '../db/tables';
import { notFound } from '../refusal';
import type { Words } from '../words';

export interface CityEdit extends Recorder {
  dialect: Dialect;
  /** As they are in this transaction. */
  details: CityDetails;
  /** What has been changed so far. */
  entries: AuditEntry[];
}

export const todayIn = ({ details, now }: CityEdit): string => calendarOf(details.timeZone)(now).today;

export async function note(edit: CityEdit, entry: AuditEntry): Promise<void> {
  edit.entries.push(await writeAudit(edit, entry));
}

/** Runs commands with sole use of the city, and tells every process if they changed it. `first` founds a new one. */
export async function editCity<T>(
  { dialect, now }: Pick<Context, 'dialect' | 'now'>,
  trx: Db,
  actor: Actor,
  work: (edit: CityEdit) => Promise<T>,
  first?: CityDetails,
): Promise<T> {
  await dialect.lockCity(trx);
  const details = (await readDetails(trx)) ?? (first as CityDetails);
  const edit = { trx, dialect, actor, now: now(), details, entries: [] };
  const result = await work(edit);
  if (edit.entries.length > 0) {
    await trx
      .updateTable('city')
      .set((eb) => ({ revision: eb('revision', '+', 1) }))
      .execute();
  }
  return result;
}

/** One change, which this process follows at once. */
export async function changeCity<T>(ctx: Context, actor: Actor, work: (edit: CityEdit) => Promise<T>): Promise<T> {
  const result = await ctx.transact((trx) => editCity(ctx, trx, actor, work));
  await refreshCity(ctx);
  return result;
}

interface Addition<T> {
  id?: string;
  add(edit: CityEdit, id: string): Promise<unknown>;
  read(id: string): Promise<T> | T;
  describe(record: T, say: Words): string;
}

/** A create, made once for its key. */
export function addToCity<T extends { id: string }>(
  ctx: Context,
  actor: Actor,
  attempt: Attempt,
  { id, add, read, describe }: Addition<T>,
) {
  return writeOnce(ctx, attempt, {
    id,
    write: (trx, newId) => editCity(ctx, trx, actor, (edit) => add(edit, newId)),
    read: (savedId) => refreshCity(ctx).then(() => read(savedId)),
    describe,
  });
}

/** Whether there is a row to remove. One that an earlier call removed is no fault; one that never was is not found. */
export async function isToRemove<R>(edit: CityEdit, thing: keyof Words['things'], id: string, row: R | undefined) {
  const wasRemoved = await claimKey({ now: () => edit.now }, edit.trx, { key: [thing, 'delete', id], content: {} }, id);
  if (!row && !wasRemoved) throw notFound(thing);
  return row;
}

/** Whether an id can stand in a URL, where `.` and `..` are steps along the path. */
export const fitsPath = (id: string): boolean => !/^\.\.?$/.test(id);

export function found<T>(thing: keyof Words['things'], record: T | undefined): T {
  if (!record) throw notFound(thing);
  return record;
}
