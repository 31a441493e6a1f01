// What an operator sees of an upgrade. It goes to standard error, apart from the log and from what a command prints.
import { Worker } from 'node:worker_threads';

/** SQLite holds the main thread for the whole of a statement, so another thread shows that the process is alive. */
const HEARTBEAT = `
  let [seconds, doing] = [0, 'waiting for another process'];
  require('node:worker_threads').parentPort.on('message', () => (doing = 'working'));
  setInterval(() => require('node:fs').writeSync(2, '  still ' + doing + ', ' + (seconds += 5) + ' s\\n'), 5000);`;

export async function withProgress(upgrade: (onStep: (step: string) => void) => Promise<void>): Promise<void> {
  const start = performance.now();
  console.error('Upgrading the database. If this is stopped, nothing is changed, and the next start begins again.');
  // Losing the heartbeat, as to a full pipe, is no reason to lose the upgrade.
  const heartbeat = new Worker(HEARTBEAT, { eval: true, execArgv: [] }).on('error', () => {});
  try {
    await upgrade((step) => {
      console.error(step);
      heartbeat.postMessage(step);
    });
  } finally {
    await heartbeat.terminate();
  }
  console.error(`The database is up to date, after ${Math.ceil((performance.now() - start) / 1000)} s.`);
}
