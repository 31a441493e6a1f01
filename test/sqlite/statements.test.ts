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
