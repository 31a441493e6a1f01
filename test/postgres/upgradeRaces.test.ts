import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { connectEngine } from '../../server/db/database';
import { tanker } from '../support/command';
import { restore } from '../support/fixtures';
import { waitForBlocked } from '../support/locks';
import { scratchDir } from '../support/scratch';

test.each(['0.1.0', '0.2.0'])('of two processes that find a %s database to upgrade, one does it', async (release) => {
  const [{ databaseUrl }, cwd] = [await restore(release), scratchDir()];
  const { writer: db } = connectEngine(databaseUrl, { isPatient: true });
  onTestFinished(() => db.destroy());
  let runs;
  await db.transaction().execute(async (trx) => {
    await sql`lock table consumers`.execute(trx);
    runs = [1, 2].map(() => tanker(['unlock', '03001110001'], { cwd, env: { DATABASE_URL: databaseUrl } }));
    await waitForBlocked({ db }, 2);
  });
  const outcomes = (await Promise.all(runs)).map(({ status, stderr }) => [status, stderr.includes('Step 1 of')]);
  expect(outcomes.sort()).toEqual([
    [0, false],
    [0, true],
  ]);
});
