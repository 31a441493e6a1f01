import { EventEmitter } from 'node:events';
import type { Context } from '../core/context';
import type { Scope } from '../core/who';
import { changesFrom, cityStamp, readSpan } from './changes';

const LOOK_EVERY = 250;
/** No hydrant's code, since those are lower case. */
const WHOLE_CITY = 'CITY';
const EVERYONE = Symbol();

/** Wakes the calls that wait for a change. However many wait, the process reads the log for all of them at once. */
export function waitingRoom(ctx: Context) {
  const bell = new EventEmitter().setMaxListeners(0);
  let seen: { floor: number; city: string } | undefined;
  let timer: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function look(): Promise<void> {
    const [before, city] = [seen, cityStamp(ctx)];
    seen = undefined;
    const { horizon } = await readSpan(ctx);
    if (before?.city === city) {
      const rows = await changesFrom(ctx, before.floor).select(['consumerId', 'hydrantId']).distinct().execute();
      for (const owner of new Set(rows.flatMap(Object.values))) bell.emit(`of ${owner}`);
      if (rows.some(({ hydrantId }) => hydrantId)) bell.emit(`of ${WHOLE_CITY}`);
    } else {
      bell.emit(EVERYONE);
    }
    seen = { floor: horizon, city };
  }

  async function keepLooking(): Promise<void> {
    // Woken by a failure, each call meets it for itself and reports it.
    await look().catch(() => bell.emit(EVERYONE));
    const isWanted = !isClosed && bell.listenerCount(EVERYONE) > 0;
    timer = isWanted ? setTimeout(keepLooking, LOOK_EVERY) : (seen = undefined);
  }

  return {
    isClosed: (): boolean => isClosed,

    /** Calls `wake` whenever there may be news within this scope, until the function returned is called. */
    listen({ consumerId, hydrantId }: Scope, wake: () => void): () => void {
      const owner = consumerId ?? hydrantId ?? WHOLE_CITY;
      bell.on(`of ${owner}`, wake).on(EVERYONE, wake);
      timer ??= setTimeout(keepLooking, LOOK_EVERY);
      return () => void bell.off(`of ${owner}`, wake).off(EVERYONE, wake);
    },

    close(): void {
      isClosed = true;
      clearTimeout(timer);
      bell.emit(EVERYONE);
    },
  };
}
