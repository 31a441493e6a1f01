import { expect, onTestFinished } from 'vitest';
import { connectEngine } from '../../server/db/database';
import { writeCity } from './city';
import { startClock } from './clock';
import { startTanker, tanker } from './command';
import { people } from './people';
import { startProviders } from './providers';
import { scratchDatabase, scratchDir } from './scratch';

/** An installation as an operator runs it: the built command, in processes of its own, with its real jobs. */
export async function startSite({ city, processes = 1, cluster, push, env: moreEnv } = {}) {
  const cwd = scratchDir();
  const providers = await startProviders();
  const clock = startClock(cwd);

  const DATABASE_URL = await scratchDatabase(cwd, cluster);
  const env = {
    ...providers.env,
    ...(push && providers.pushEnv()),
    DATABASE_URL,
    ...clock.env,
    CODES_PER_IP_HOUR: '9999',
    ...moreEnv,
  };
  const run = (...args) => tanker(args, { cwd, env });
  const loaded = await run('load', writeCity(cwd, city));
  if (loaded.status !== 0) throw new Error(loaded.stderr);

  const serve = (more) => startTanker('serve', { cwd, env: { ...env, ...more } });
  const servers = await Promise.all(Array.from({ length: processes }, () => serve()));
  const { writer: db, dialect } = connectEngine(DATABASE_URL, { isPatient: true });
  onTestFinished(async () => {
    await Promise.all([...servers.map((server) => server.stop('SIGKILL')), providers.stop(), db.destroy()]);
  });

  // Calls take the processes in turn.
  let turn = 0;
  const nextUrl = () => servers[turn++ % servers.length].url;
  const rows = (table) => db.selectFrom(table).selectAll().execute();
  const isOutboxEmpty = async () => (await rows('messages')).every(({ status }) => status === 'sent');
  async function addAdmin(mobile, name) {
    const { status, stdout, stderr } = await run('admin', 'add', mobile, '--name', name);
    if (status !== 0) throw new Error(stderr);
    return /^otpauth:\S+/m.exec(stdout)[0];
  }
  const operator = { now: clock.now, addAdmin };
  const stored = { db, dialect, rows, transact: (work) => db.transaction().execute(work) };
  return {
    ...people(nextUrl, providers, operator),
    ...stored,
    cwd,
    env,
    providers,
    servers,
    serve,
    run,
    skip: clock.skip,
    allTextsSent: () => expect.poll(isOutboxEmpty).toBe(true),
  };
}
