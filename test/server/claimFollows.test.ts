import { expect, test } from 'vitest';
import { HASSAN_DESK, pins } from '../support/city';
import { startWorld } from '../support/world';

async function claimant() {
  const world = await startWorld();
  const owner = await world.resident({ existingConsumerNo: 'B090' });
  const desks = [await world.clerk(), await world.clerk(HASSAN_DESK)];
  /** How many claims wait at NIPA, and at Sakhi Hassan. */
  const waiting = () =>
    Promise.all(desks.map(async (desk) => (await desk.get('/consumers?link=claimed')).items.length));
  return { owner, nipa: desks[0], waiting };
}

test('a refused number, saved again, is a new claim', async () => {
  const { owner, nipa, waiting } = await claimant();
  await nipa.ok('POST', `/consumers/${owner.id}/link`, { approve: false });
  expect(await waiting()).toEqual([0, 0]);
  const saved = await owner.ok('PATCH', `/consumers/${owner.id}`, { existingConsumerNo: 'B090' });
  expect([saved.link, await waiting()]).toEqual(['claimed', [1, 0]]);
});

test('a claim follows its default address when that is moved', async () => {
  const { owner, waiting } = await claimant();
  await owner.ok('PATCH', `/addresses/${owner.defaultAddressId}`, pins.west);
  expect(await waiting()).toEqual([0, 1]);
});

test('a claim stays when another address moves, and follows when that takes the place of a deleted default', async () => {
  const { owner, waiting } = await claimant();
  const shop = await owner.ok('POST', '/addresses', { label: 'Shop', text: 'Shop 4', ...pins.east });
  await owner.ok('PATCH', `/addresses/${shop.id}`, pins.west);
  expect(await waiting()).toEqual([1, 0]);
  await owner.ok('DELETE', `/addresses/${owner.defaultAddressId}`, {});
  expect(await waiting()).toEqual([0, 1]);
});

test('a claim follows another address that is made the default', async () => {
  const { owner, waiting } = await claimant();
  const shop = await owner.ok('POST', '/addresses', { label: 'Shop', text: 'Shop 4', ...pins.west });
  await owner.ok('PATCH', `/consumers/${owner.id}`, { defaultAddressId: shop.id });
  expect(await waiting()).toEqual([0, 1]);
});
