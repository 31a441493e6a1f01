import { setTimeout as sleep } from 'node:timers/promises';
import { isViewer, scopeOf, WHOLE_CITY, type Caller } from '../core/access/actors';
import type { Context } from '../core/context';
import { changesFrom, readSpan } from './changes';

const LOOK_EVERY = 250;

/** The consumer or hydrant whose changes a session hears of. A newcomer hears of nobody's. */
export function ownerOf(caller: Caller): string {
  if (!isViewer(caller)) return '';
  const { consumerId, hydrantId } = scopeOf(caller);
  return consumerId ?? hydrantId ?? WHOLE_CITY;
}

interface Listener {
  /** After each look that worked. */
  onLook(mayHaveNews: (owner: string) => boolean): void;
  onFailure(error: unknown): void;
}

/** Reads the change log for all of a process's waiting calls at once, until the signal ends it. */
export async function watchLog(ctx: Context, listener: Listener, signal: AbortSignal): Promise<void> {
  let floor: number | undefined;
  // On PostgreSQL a long transaction holds the floor back, so the same rows are read many times. They are news once.
  let told = new Set<number>();

  async function look(): Promise<(owner: string) => boolean> {
    const { horizon } = await readSpan(ctx);
    const isFirst = floor === undefined;
    const rows = await changesFrom(ctx, floor ?? horizon)
      .select(['position', 'consumerId', 'hydrantId'])
      .distinct()
      .execute();
    const fresh = rows.filter(({ position }) => !told.has(position));
    floor = horizon;
    told = new Set(rows.map(({ position }) => position));
    const owners = new Set(fresh.flatMap((row) => [row.consumerId, row.hydrantId, row.hydrantId && WHOLE_CITY]));
    // The first look cannot tell what has changed since a call made its own read.
    return (owner) => isFirst || owners.has(owner);
  }

  while (!signal.aborted) {
    await look().then(listener.onLook, listener.onFailure);
    await sleep(LOOK_EVERY, undefined, { ref: false });
  }
}
