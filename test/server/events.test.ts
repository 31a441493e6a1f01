import { expect, test } from 'vitest';
import { HASSAN_DESK } from '../support/city';
import { startWorld } from '../support/world';

async function longStory() {
  const world = await startWorld();
  const [admin, elsewhere] = [await world.admin(), await world.clerk(HASSAN_DESK)];
  const { owner, desk, request } = await world.trip('accepted');
  await owner.act(request, 'postpone', { preferredDate: '2027-01-08', slot: 'morning' });
  await desk.act(request, 'assign', desk.crew.anyway);
  await admin.act(request, 'reassign', { hydrantId: 'hassan', reason: 'Pump failed', anyway: true });
  await elsewhere.advance(request, 'dispatched');
  await admin.act(request, 'close', { reason: 'Stuck' });
  return { admin, owner, desk, elsewhere, request };
}

const crewOf = ({ crew }) => ({ plateNo: crew.tanker.plateNo, driverName: crew.driver.name });

test('every event is stored with its actor and its details', async () => {
  const { admin, desk, elsewhere, request } = await longStory();
  const { events } = await admin.read(request);
  expect(events.map(({ action, by, staffName, details }) => [action, by, staffName, details])).toEqual([
    ['book', 'consumer', undefined, { hydrantId: 'nipa', preferredDate: '2027-01-05', slot: 'evening' }],
    ['accept', 'staff', 'NIPA desk', { totalCharge: 2700 }],
    ['postpone', 'consumer', undefined, { preferredDate: '2027-01-08', slot: 'morning' }],
    ['assign', 'staff', 'NIPA desk', crewOf(desk)],
    ['reassign', 'admin', 'Head office', { hydrantId: 'hassan', reason: 'Pump failed', anyway: true }],
    ['accept', 'staff', 'Hassan desk', { totalCharge: 2700 }],
    ['dispatch', 'staff', 'Hassan desk', { ...crewOf(elsewhere), anyway: true }],
    ['close', 'admin', 'Head office', { reason: 'Stuck' }],
  ]);
});

test('a consumer sees why, and not who acted, a crew that never left, or that a limit was passed', async () => {
  const { owner, desk, elsewhere, request } = await longStory();
  const story = JSON.stringify((await owner.read(request)).events);
  const told = ['Pump failed', 'Stuck', `"${elsewhere.crew.driver.name}"`];
  const kept = ['desk', 'Head office', 'anyway', ...Object.values(crewOf(desk)).map((name) => `"${name}"`)];
  expect([...told, ...kept].filter((words) => story.includes(words))).toEqual(told);
});
