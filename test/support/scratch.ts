import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject, onTestFinished } from 'vitest';
import { openDatabase } from '../../server/db/open';
import { createDatabase, dropDatabase } from './postgres';

export function scratchDir() {
  const dir = mkdtempSync(join(tmpdir(), 'tanker-test-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  return dir;
}

/** This worker's cluster, in a run on PostgreSQL. */
export const workerCluster = () => inject('postgresUrls')?.[Number(process.env.VITEST_POOL_ID) - 1];

/** Left behind, each would take 10 MB, and a visit from autovacuum every minute. */
async function scratchOnPostgres(cluster, template) {
  const name = randomUUID();
  const url = await createDatabase(cluster, name, template);
  onTestFinished(() => dropDatabase(cluster, name));
  return url;
}

/** An empty database on the engine that this run tests. */
export async function scratchDatabase(dir: string, cluster = workerCluster()) {
  return cluster ? scratchOnPostgres(cluster) : join(dir, `${randomUUID()}.db`);
}

/** A PostgreSQL database's name, or a SQLite file's bytes. */
async function makeTemplate(dir, cluster) {
  const name = randomUUID();
  const address = cluster ? await createDatabase(cluster, name) : join(dir, `${name}.db`);
  await (await openDatabase(address, { create: true })).close();
  return cluster ? name : readFileSync(address);
}

let template;

/** As `scratchDatabase`, with its tables made. A worker runs the migrations once, and copies the result. */
export async function migratedDatabase(dir: string) {
  const cluster = workerCluster();
  template ??= await makeTemplate(dir, cluster);
  if (cluster) return scratchOnPostgres(cluster, template);
  const file = await scratchDatabase(dir);
  writeFileSync(file, template);
  return file;
}
