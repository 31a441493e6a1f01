import Sqlite from 'better-sqlite3';
import { expect, test, vi } from 'vitest';
import { MINUTE } from '../../domain/time';
import { startWorld } from '../support/world';

// Both engines keep each statement for good, so one with a time or an id in its text would fill the memory.
test('a trip that is like the last needs no new statement', async () => {
  const world = await startWorld();
  const prepare = vi.spyOn(Sqlite.prototype, 'prepare');
  async function statementsOfTrip() {
    prepare.mockClear();
    await world.trip('delivered');
    await world.pass(2 * MINUTE);
    return prepare.mock.calls.map(([text]) => text);
  }
  expect(await statementsOfTrip()).not.toEqual([]);
  await statementsOfTrip();
  expect(await statementsOfTrip()).toEqual([]);
});

/** The index of requests at each step of the statements that `calls` is the first to run. */
async function indexesUsed(calls) {
  const prepare = vi.spyOn(Sqlite.prototype, 'prepare');
  await calls();
  const [db] = prepare.mock.contexts;
  const texts = prepare.mock.calls.map(([text]) => text).filter((text) => text.includes('"closedAt" is null'));
  // SQLite plans by the schema alone, so this is what it does with a million requests too.
  const plans = texts.flatMap((text) => db.prepare(`explain query plan ${text}`).all(text.match(/\?/g).fill(null)));
  const steps = plans.map(({ detail }) => detail).filter((detail) => /^(SEARCH|SCAN) requests/.test(detail));
  return steps.map((step) => /INDEX requests_(\w+)/.exec(step)?.[1]);
}

test.each([
  ['state=open', ['open', 'open', 'open']],
  ['state=open&slot=morning&from=2027-01-01', ['open', 'open', 'open']],
  ['toCall=true', ['unreached', 'unreached', 'unreached']],
  ['late=true', ['urgent', 'due', 'urgent']],
  ['status=pending', ['urgent', 'due', 'urgent']],
  ['status=accepted&late=true', ['urgent', 'due', 'urgent']],
])('the line is read without a walk through the history: %s', async (query, indexes) => {
  const admin = await (await startWorld()).admin();
  // The urgent part, the rest, and then the urgent part behind a cursor.
  const used = await indexesUsed(async () => {
    for (const cursor of ['', '&cursor=1']) await admin.get(`/requests?order=due&${query}${cursor}`);
  });
  expect(used).toEqual(indexes);
});

test('a place in line is counted without reading the backlog', async () => {
  const owner = await (await startWorld()).resident();
  const request = await owner.book();
  expect(await indexesUsed(() => owner.read(request))).toEqual(['due', 'urgent']);
});
