import { expect, test } from 'vitest';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

test("the city's details change for everyone, and its day follows its time zone", async () => {
  const world = await startWorld();
  const admin = await world.admin();
  const details = { name: 'Greater Karachi', currency: 'PKR', unit: 'litres' };
  await admin.ok('PATCH', '/city', { ...details, timeZone: 'america/lima', helpline: '' });
  expect(await world.nobody.get('/city')).toMatchObject({
    ...details,
    timeZone: 'America/Lima',
    helpline: null,
    today: '2027-01-03',
    country: 'PK',
    version: 2,
  });
});

test('a time zone must exist, bounds must hold the whole city, and the unit stays once it is booked in', async () => {
  const world = await startWorld();
  const [admin, before] = [await world.admin(), await world.nobody.get('/city')];
  await world.trip();
  for (const [edit, words] of [
    [{ timeZone: 'Asia/Lahore' }, 'not a time zone'],
    [{ bounds: { ...before.bounds, south: 26 } }, 'South must be less'],
    [{ bounds: { ...before.bounds, west: 67.05 } }, 'Sakhi Hassan'],
    [{ bounds: { ...before.bounds, west: 66.95 } }, 'West'],
    [{ bounds: { ...before.bounds, north: 25.2 } }, 'Far Desert'],
    [{ unit: 'litres', name: 'Other' }, 'booked in gallons'],
  ]) {
    expect(await admin.patch('/city', edit)).toMatchObject(
      refusal(422, 'invalid_input', { message: expect.stringContaining(words) }),
    );
  }
  expect(await world.nobody.get('/city')).toEqual(before);
});
