import { readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startSite } from '../support/site';

test("a logged stack names the source's file and line, with no flag from the operator", async () => {
  const site = await startSite();
  await sql`create trigger broken before insert on requests begin select raise(abort, 'broken'); end`.execute(site.db);
  await expect(site.trip('pending')).rejects.toThrow();

  const { err } = JSON.parse(await site.servers[0].says(/.*"a call failed".*/));
  const lines = readFileSync('server/requests/booking.ts', 'utf8').split('\n');
  const insert = lines.findIndex((text) => text.includes("insertInto('requests')"));
  const line = lines.findIndex((text, index) => index >= insert && text.includes('.execute')) + 1;
  expect(err.stack).toContain(`server/requests/booking.ts:${line}:`);
});
