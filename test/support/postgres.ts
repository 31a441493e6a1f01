import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { freePort } from './http';

/** Debian keeps the server's programs off the PATH. */
export function postgresProgram(name: string): string {
  const root = '/usr/lib/postgresql';
  const versions = existsSync(root) ? readdirSync(root).sort((a, b) => Number(b) - Number(a)) : [];
  return versions.map((version) => join(root, version, 'bin', name)).find(existsSync) ?? name;
}

/** A scratch cluster on 127.0.0.1. PostgreSQL refuses to run as root, so root runs it as `postgres`. */
export async function startPostgres(settings = '', parent = tmpdir()) {
  const dir = mkdtempSync(join(parent, 'tanker-postgres-'));
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'postgres']));
  const owner = process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : undefined;
  if (owner) chownSync(dir, owner.uid, owner.gid);
  const run = (name: string, ...args: string[]): void =>
    void execFileSync(postgresProgram(name), ['-D', dir, ...args], { ...owner, cwd: dir, stdio: 'pipe' });

  const port = await freePort();
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= ${settings}`;
  const start = (): void => run('pg_ctl', '-w', '-l', join(dir, 'log'), '-o', options, 'start');
  const crash = (): void => run('pg_ctl', '-w', '-m', 'immediate', 'stop');
  run('initdb', '-U', 'tanker', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();

  return {
    url: `postgres://tanker@127.0.0.1:${port}`,
    start,
    crash,
    log: (): string => readFileSync(join(dir, 'log'), 'utf8'),
    stop(): void {
      crash();
      rmSync(dir, { recursive: true });
    },
  };
}

async function administer(clusterUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(`${clusterUrl}/postgres`);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createDatabase(clusterUrl: string, name: string, template = 'template1'): Promise<string> {
  await administer(
    clusterUrl,
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)}`,
  );
  return `${clusterUrl}/${name}`;
}

export const dropDatabase = (clusterUrl: string, name: string): Promise<void> =>
  administer(clusterUrl, `drop database ${pg.escapeIdentifier(name)} with (force)`);
