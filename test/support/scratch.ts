import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject, onTestFinished } from 'vitest';
import { createDatabase } from './postgres';

export function scratchDir() {
  const dir = mkdtempSync(join(tmpdir(), 'tanker-test-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  return dir;
}

/** An empty database on the engine that this run tests. */
export async function scratchDatabase(dir: string, cluster = inject('postgresUrl')) {
  return cluster ? createDatabase(cluster, randomUUID()) : join(dir, `${randomUUID()}.db`);
}
