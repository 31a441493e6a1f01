import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { pins } from '../support/city';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

const shop = { label: 'Shop', text: 'Shop 4, Main Road', ...pins.west };

test('registering turns every session of the mobile into a consumer, once', async () => {
  const world = await startWorld();
  const other = await world.signIn();
  await world.pass(MINUTE);
  const resident = await world.resident({ mobile: other.mobile });
  expect(resident.consumerNo).toMatch(/^\d{8}$/);
  expect(await other.get('/me')).toMatchObject({ role: 'consumer', consumer: { id: resident.id } });
  expect(await other.post('/consumers', { name: 'Again', address: shop })).toMatchObject(
    refusal(409, 'already_registered'),
  );
});

test("registering with someone else's consumer number links and shows nothing of theirs", async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip('pending', { name: 'Real owner' });
  const claimant = await world.resident({ existingConsumerNo: owner.consumerNo });
  expect(claimant.consumerNo).not.toBe(owner.consumerNo);
  expect(JSON.stringify(await claimant.get('/me'))).not.toMatch(/Real owner/);
  expect((await claimant.get(`/requests?q=${owner.consumerNo}`)).items).toEqual([]);
  expect((await desk.read(await claimant.book())).consumer.existingConsumerNo).toBe(owner.consumerNo);
  expect((await desk.get(`/requests?q=${owner.consumerNo}`)).items.map(({ id }) => id)).toEqual([request.id]);
});

test('deleting the default address makes another the default, and the last one stays', async () => {
  const resident = await (await startWorld()).resident();
  const added = await resident.ok('POST', '/addresses', shop);
  expect(added.zoneId).toBe('West');
  expect((await resident.call('DELETE', `/addresses/${resident.defaultAddressId}`)).status).toBe(204);
  expect((await resident.get('/me')).consumer.defaultAddressId).toBe(added.id);
  expect(await resident.call('DELETE', `/addresses/${added.id}`)).toMatchObject(refusal(409, 'last_address'));
});

test('a consumer keeps 10 addresses, however fast they are added', async () => {
  const resident = await (await startWorld()).resident();
  const answers = await Promise.all(Array.from({ length: 12 }, () => resident.post('/addresses', shop)));
  expect(answers.filter(({ body }) => body.code === 'address_limit')).toHaveLength(3);
  expect((await resident.get('/addresses')).items).toHaveLength(10);
});

test("the default address must be the consumer's own", async () => {
  const world = await startWorld();
  const [resident, other] = [await world.resident(), await world.resident()];
  const patch = (body) => resident.call('PATCH', `/consumers/${resident.id}`, body);
  expect(await patch({ defaultAddressId: other.defaultAddressId })).toMatchObject(refusal(404, 'not_found'));
  const { id } = await resident.ok('POST', '/addresses', shop);
  expect((await patch({ defaultAddressId: id, name: ' New  name ' })).body).toMatchObject({
    defaultAddressId: id,
    name: 'New name',
  });
});

test('a request keeps its address when that is edited or deleted', async () => {
  const { owner, request } = await (await startWorld()).trip();
  await owner.ok('PATCH', `/addresses/${owner.defaultAddressId}`, shop);
  await owner.ok('POST', '/addresses', shop);
  await owner.ok('DELETE', `/addresses/${owner.defaultAddressId}`);
  expect(await owner.read(request)).toMatchObject({ addressSnapshot: 'House 1, Street 2', ...pins.east });
});
