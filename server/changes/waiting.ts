import { limits } from '../../domain/limits';
import type { Changes } from '../../domain/schemas/changes';
import { SECOND } from '../../domain/time';
import { isStaffSide, type Caller } from '../core/access/actors';
import type { Context } from '../core/context';
import { cityChanges, readChanges, stampIn } from './changes';
import { cityNews, cityStamp } from './cityNews';
import { ownerOf, watchLog } from './watch';

// An app that is let go calls again at once. So when all must go, residents go a few at each step: 400 a second.
const STEP = 50;
const RESIDENTS_A_STEP = 20;
/** While the process is at work for more than this share of its time, one goes at each step. Their time still runs out. */
const BUSY = 0.8;
/** However many wait, a process that is stopping lets them all go in five seconds. */
const STEPS_TO_CLOSE = 100;

interface Waiter {
  caller: Caller;
  owner: string;
  /** The city's stamp when it last held no news for this call. Absent during the call's first read. */
  stamp?: string;
  /** The log may hold something for it that it has not read. */
  mustRead: boolean;
  isOver: boolean;
  wake(): void;
}

const isNews = ({ everything, city, changed }: Changes): boolean => everything ?? city ?? changed.length > 0;

function end(waiter: Waiter): void {
  waiter.isOver = true;
  waiter.wake();
}

/** Holds a process's calls that wait for a change. A call reads the database again only for news of its own. */
export function waitingRoom(ctx: Context) {
  const waiters = new Set<Waiter>();
  const waitsOfAccount = new Map<string, number>();
  let watching: AbortController | undefined;
  /** Why the log cannot be read, for as long as it cannot. */
  let failure: unknown;
  let isClosed = false;
  let waitingAtClose = 0;
  let lastLoad = performance.eventLoopUtilization();

  function onLook(mayHaveNews: (owner: string) => boolean): void {
    failure = undefined;
    for (const waiter of waiters) {
      if (!mayHaveNews(waiter.owner)) continue;
      waiter.mustRead = true;
      waiter.wake();
    }
  }

  function mustGo(waiter: Waiter, stamp: string): boolean {
    if (isClosed || failure) return true;
    if (waiter.stamp === undefined || waiter.stamp === stamp) return false;
    if (cityNews(ctx, waiter.caller, waiter.stamp).city) return true;
    waiter.stamp = stamp;
    return false;
  }

  function residentsThisStep(): number {
    if (isClosed) return Math.max(RESIDENTS_A_STEP, waitingAtClose / STEPS_TO_CLOSE);
    const { utilization } = performance.eventLoopUtilization(lastLoad);
    lastLoad = performance.eventLoopUtilization();
    return utilization > BUSY ? 1 : RESIDENTS_A_STEP;
  }

  /** Of those who must go, lets go all staff, and the residents who have waited longest. */
  function letSomeGo(): void {
    const stamp = cityStamp(ctx);
    let residentsLeft = residentsThisStep();
    for (const waiter of waiters) {
      const isResident = !isStaffSide(waiter.caller);
      if (waiter.isOver || (isResident && residentsLeft <= 0) || !mustGo(waiter, stamp)) continue;
      if (isResident) residentsLeft -= 1;
      end(waiter);
    }
  }

  /** Watches the log and the city until nobody is waiting. */
  function startWatching(): AbortController {
    const control = new AbortController();
    failure = undefined;
    void watchLog(ctx, { onLook, onFailure: (error) => (failure = error) }, control.signal);
    const steps = setInterval(() => {
      if (waiters.size > 0) return letSomeGo();
      clearInterval(steps);
      control.abort();
      watching = undefined;
    }, STEP);
    return control;
  }

  const waitsOf = ({ account }: Caller): number => waitsOfAccount.get(account) ?? 0;

  function enter(caller: Caller): Waiter {
    waitsOfAccount.set(caller.account, waitsOf(caller) + 1);
    const waiter = { caller, owner: ownerOf(caller), mustRead: false, isOver: isClosed, wake: () => {} };
    waiters.add(waiter);
    watching ??= startWatching();
    return waiter;
  }

  function leave(waiter: Waiter): void {
    const { account } = waiter.caller;
    const held = waitsOf(waiter.caller) - 1;
    if (held > 0) waitsOfAccount.set(account, held);
    else waitsOfAccount.delete(account);
    waiters.delete(waiter);
  }

  async function nextNews(waiter: Waiter, cursor: string | undefined): Promise<Changes> {
    let answer = await readChanges(ctx, waiter.caller, cursor);
    while (!isNews(answer)) {
      waiter.stamp = stampIn(answer.cursor);
      if (waiter.mustRead) {
        // Cleared before the read, so that a change during the read is not lost.
        waiter.mustRead = false;
        answer = await readChanges(ctx, waiter.caller, answer.cursor);
      } else if (waiter.isOver) {
        if (failure) throw failure;
        return cityChanges(ctx, waiter.caller, answer.cursor);
      } else {
        await new Promise<void>((resolve) => (waiter.wake = resolve));
      }
    }
    return answer;
  }

  return {
    hasPlaceFor: (caller: Caller): boolean => waitsOf(caller) < limits.waits,

    /** Answers once there is news, the time is up, or `hungUp` settles. */
    async wait(caller: Caller, cursor: string | undefined, hungUp: Promise<unknown>): Promise<Changes> {
      const waiter = enter(caller);
      const timer = setTimeout(end, limits.waitSeconds * SECOND, waiter);
      void hungUp.then(() => end(waiter));
      try {
        return await nextNews(waiter, cursor);
      } finally {
        clearTimeout(timer);
        leave(waiter);
      }
    },

    close(): void {
      isClosed = true;
      waitingAtClose = waiters.size;
      watching?.abort();
    },
  };
}
