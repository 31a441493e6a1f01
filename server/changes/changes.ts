// Triggers write each change to the `changes` table. An app holds a cursor into it, which works in any process.
import { limits } from '../../domain/limits';
import type { ChangeKind, Changes } from '../../domain/schemas/changes';
import { isStaffSide, isViewer, mayBrowse, scopeOf, type Caller } from '../core/access/actors';
import type { Context } from '../core/context';
import { catchUpWith, cityNews, cityStamp } from './cityNews';

/**
 * The app has heard of every change below `floor`, and of `heard` at or above it, where some may still be committing.
 * Rows are only added there, so a higher count means news.
 */
interface Cursor {
  floor: number;
  heard: number;
  city: string;
}

function parseCursor(text: string): Cursor {
  const [floor, heard, city = ''] = text.split('.');
  return { floor: Number(floor), heard: Number(heard), city };
}

export const stampIn = (cursor: string): string => parseCursor(cursor).city;

/** The log holds every change from `oldest` on. That lies below the horizon, so a new cursor is never too old. */
export function readSpan({ db, dialect }: Context): Promise<{ horizon: number; oldest: number | null }> {
  return db
    .selectFrom('changes')
    .select((eb) => [dialect.changeLog.horizon.as('horizon'), eb.fn.min<number | null>('position').as('oldest')])
    .where('position', '<', dialect.changeLog.horizon)
    .executeTakeFirstOrThrow();
}

export function changesFrom({ db, dialect }: Context, floor: number) {
  return db.selectFrom('changes').where('position', '>=', floor).where('position', '<', dialect.changeLog.end);
}

/** An id opens its record, so those who may not browse are told only the kinds. */
function byKind(rows: { kind: ChangeKind; id: string }[], isNamed: boolean): Changes['changed'] {
  return [...new Set(rows.map(({ kind }) => kind))].map((kind) => {
    const ids = new Set(rows.filter((row) => row.kind === kind).map(({ id }) => id));
    return { kind, ids: isNamed && ids.size <= limits.pageRows ? [...ids] : undefined };
  });
}

/** What has changed for this session since its cursor. A change can be told twice, and is never missed. */
export async function readChanges(ctx: Context, caller: Caller, typed: string | undefined): Promise<Changes> {
  const cursor = typed === undefined ? undefined : parseCursor(typed);
  if (cursor) await catchUpWith(ctx, cursor.city);
  // Read first, so that whatever lies below it is in the rows read next.
  const { horizon, oldest } = await readSpan(ctx);
  // Past the horizon, it is from before a restore. Below the oldest row, what it missed has been purged.
  if (!cursor || cursor.floor > horizon || cursor.floor < (oldest ?? 0)) {
    return { cursor: `${horizon}.0.${cityStamp(ctx)}`, everything: true, changed: [] };
  }

  const rows = !isViewer(caller)
    ? []
    : await changesFrom(ctx, cursor.floor)
        .select(['position', 'kind', 'id'])
        .where((eb) => eb.and(scopeOf(caller)))
        .$if(isStaffSide(caller), (select) => select.where('hydrantId', 'is not', null))
        .execute();
  return {
    cursor: `${horizon}.${rows.filter(({ position }) => position >= horizon).length}.${cityStamp(ctx)}`,
    ...cityNews(ctx, caller, cursor.city),
    changed: rows.length > cursor.heard ? byKind(rows, mayBrowse(caller)) : [],
  };
}

/** The city's news alone, with no read. The cursor keeps its place in the log, so the next call finds what is there. */
export function cityChanges(ctx: Context, caller: Caller, typed: string): Changes {
  const { floor, heard, city } = parseCursor(typed);
  return { cursor: `${floor}.${heard}.${cityStamp(ctx)}`, ...cityNews(ctx, caller, city), changed: [] };
}
