import { MINUTE, SECOND } from '../../domain/time';
import { announceDeadlines } from '../changes/deadlines';
import type { ServiceContext } from '../core/context';
import { giveWay } from '../core/giveWay';
import { refreshCity } from '../core/loadedCity/city';
import { eraseOldTexts } from '../outbox/erase';
import { checkDeliveries, releaseFailedTexts } from '../outbox/followUps';
import { sendDuePushes } from '../outbox/pushes';
import { sendDueTexts } from '../outbox/texts';
import { closeUnanswered } from '../requests/actions';
import { notifyLate } from '../requests/lateNotices';
import { flagLongTrips } from '../trips/flags';
import { endLapsedEntries, serveWaitlists } from '../waitlist/serve';
import { purgeExpired } from './purge';

interface Job {
  name: string;
  every: number;
  /** How many runs may be under way at once. */
  overlap?: number;
  /** Does one batch, and answers true if there may be more. */
  run(ctx: ServiceContext): Promise<boolean> | Promise<void>;
}

// Each job has its own timer, so that a hanging provider holds up nothing else. What is due lives in the database.
const jobs: Job[] = [
  // Enough runs overlap that a new text never waits for a batch that is timing out.
  { name: 'texts', every: SECOND / 2, overlap: 12, run: sendDueTexts },
  { name: 'pushes', every: SECOND / 2, overlap: 12, run: sendDuePushes },
  { name: 'failed texts', every: 5 * SECOND, run: releaseFailedTexts },
  { name: 'deliveries', every: SECOND, run: checkDeliveries },
  { name: 'old texts', every: SECOND / 2, run: eraseOldTexts },
  { name: 'auto-close', every: SECOND, run: closeUnanswered },
  { name: 'late', every: 10 * SECOND, run: notifyLate },
  { name: 'waiting list', every: SECOND, run: serveWaitlists },
  { name: 'lapsed entries', every: 5 * SECOND, run: endLapsedEntries },
  { name: 'long trips', every: 5 * SECOND, run: flagLongTrips },
  { name: 'deadlines', every: 5 * SECOND, run: announceDeadlines },
  { name: 'city', every: SECOND, run: refreshCity },
  { name: 'purge', every: MINUTE, run: purgeExpired },
];

/** Starts the jobs. The function returned stops them, after the batches under way. */
export function startJobs(ctx: ServiceContext, more: Job[]): () => Promise<void> {
  let isStopping = false;

  async function drain({ name, run }: Job): Promise<void> {
    try {
      while (!isStopping && (await run(ctx))) await giveWay();
    } catch (err) {
      ctx.log.error({ err, job: name }, 'a job failed and will run again');
    }
  }

  const started = [...jobs, ...more].map((job) => {
    const runs = new Set<Promise<void>>();
    const tick = (): void => {
      if (runs.size >= (job.overlap ?? 1)) return;
      const run = drain(job).finally(() => runs.delete(run));
      runs.add(run);
    };
    tick();
    return { runs, timer: setInterval(tick, job.every) };
  });

  return async () => {
    isStopping = true;
    for (const { timer } of started) clearInterval(timer);
    await Promise.all(started.flatMap(({ runs }) => [...runs]));
  };
}
