import { expect, test } from 'vitest';
import { refusal } from '../support/people';
import { creates, prepare, senderOf } from '../support/routeTable';
import { startWorld } from '../support/world';

const key = { 'idempotency-key': 'one' };

test.each(Object.entries(creates))('%s makes one record for one key', async (route, { table, other }) => {
  const world = await startWorld();
  const { prepared, send, ...people } = await prepare(world, route);
  const who = await senderOf(world, route, people);
  const count = (await world.rows(table)).length;

  const first = await send(who, prepared, key);
  expect(first.status).toBeLessThan(300);
  // A key's token is shown once.
  delete first.body.token;
  expect(await send(who, prepared, key)).toMatchObject({ status: 200, body: first.body });
  expect(await send(who, { ...prepared, body: { ...prepared.body, ...other } }, key)).toMatchObject(
    refusal(409, 'changed', { savedId: first.body.id, message: expect.stringContaining('earlier try was saved') }),
  );
  expect(await world.rows(table)).toHaveLength(count + 1);
});

test('every call that answers 201 is among the creates tried here', async () => {
  const { paths } = await (await startWorld()).nobody.get('/openapi.json');
  const published = Object.keys(paths).filter((path) => paths[path].post?.responses[201]);
  expect(published).toContain('/requests');
  expect(Object.keys(creates)).toEqual(expect.arrayContaining(published.map((path) => `POST ${path}`)));
});

test("a key is its sender's own, and a refused try does not use it up", async () => {
  const world = await startWorld();
  const [one, two] = [await world.resident(), await world.resident()];
  expect((await one.complain({ requestId: 'none' }, key)).status).toBe(404);
  expect([await one.complain({}, key), await two.complain({}, key)]).toMatchObject([
    { status: 201, body: { consumerId: one.id } },
    { status: 201, body: { consumerId: two.id } },
  ]);
});

test('of two phones that book for one account, the second is told of the open request', async () => {
  const owner = await (await startWorld()).resident();
  const [first, second] = [await owner.booking(), await owner.booking()];
  await owner.ok('POST', '/requests', first, key);
  expect(await owner.post('/requests', second, { 'idempotency-key': 'two' })).toMatchObject(
    refusal(409, 'open_request_exists'),
  );
});
