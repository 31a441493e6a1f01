import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { connectEngine } from '../../server/db/database';
import { writeCity } from './city';
import { startTanker, tanker } from './command';
import { people } from './people';
import { startProviders } from './providers';
import { scratchDatabase, scratchDir } from './scratch';

/** An installation as an operator runs it: the built command, in processes of its own, with its real jobs. */
export async function startSite({ city, processes = 1, cluster, push, env: moreEnv } = {}) {
  const cwd = scratchDir();
  const providers = await startProviders();

  // The processes read how far their clock is moved on from a file.
  let skipped = 0;
  function skip(span) {
    writeFileSync(join(cwd, 'skip.next'), String((skipped += span)));
    renameSync(join(cwd, 'skip.next'), join(cwd, 'skip'));
  }
  skip(0);
  const clock = `const real = Date.now, fs = require('fs'); Date.now = () => real() + Number(fs.readFileSync('skip'));`;
  writeFileSync(join(cwd, 'clock.cjs'), clock);

  const DATABASE_URL = await scratchDatabase(cwd, cluster);
  const env = {
    ...providers.env,
    ...(push && providers.pushEnv()),
    DATABASE_URL,
    NODE_OPTIONS: '--require ./clock.cjs',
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
  async function addAdmin(mobile, name) {
    const { status, stdout, stderr } = await run('admin', 'add', mobile, '--name', name);
    if (status !== 0) throw new Error(stderr);
    return /^otpauth:\S+/m.exec(stdout)[0];
  }
  const operator = { now: () => Date.now() + skipped, addAdmin };
  const stored = { db, dialect, rows, transact: (work) => db.transaction().execute(work) };
  return { ...people(nextUrl, providers, operator), ...stored, cwd, env, providers, servers, serve, run, skip };
}
