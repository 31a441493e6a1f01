import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../domain/time';

/** Even a process that is never idle gets on with its own work. */
const LONGEST = SECOND / 4;

/**
 * Long work that can afford to wait calls this between its batches. It goes on once the process has had a moment
 * with nothing to do, so that calls come first.
 */
export async function giveWay(): Promise<void> {
  const before = performance.eventLoopUtilization();
  const until = performance.now() + LONGEST;
  do await sleep(1);
  while (performance.eventLoopUtilization(before).idle === 0 && performance.now() < until);
}
