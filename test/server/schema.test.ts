import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startSite } from '../support/site';

test.each([
  ['a column is added', sql`alter table consumers add column nickname text`],
  ['a newer release migrates', sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00.000Z')`],
])('a running service stops with an error when %s', async (_name, statement) => {
  const site = await startSite();
  await site.resident();
  await statement.execute(site.db);
  expect(await site.servers[0].exitCode()).toBe(1);
  expect(site.servers[0].output()).toContain("The database's schema has changed");
});
