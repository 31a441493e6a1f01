import { expect, test } from 'vitest';
import { DAY } from '../../domain/time';
import { bookFor, startDrought } from '../support/drought';
import { caller, refusal } from '../support/people';
import { startSite } from '../support/site';

test('a key is shown once, is stored only as a hash, and acts under its own name until it is removed', async () => {
  const { admin, ...world } = await startDrought();
  const add = () => admin.post('/keys', { name: 'Phone menu', role: 'agent' }, { 'idempotency-key': 'first-key' });
  const { id, token } = (await add()).body;
  const repeat = await add();
  expect([repeat.status, repeat.body.id, repeat.body.token]).toEqual([200, id, undefined]);
  expect((await admin.get('/keys')).items).toEqual([repeat.body]);

  const program = caller(world.url, token);
  const { body: request } = await bookFor(program, await world.resident());
  expect(request.events).toMatchObject([{ action: 'book', staffName: 'Phone menu' }]);
  const stored = [await world.rows('apiKeys'), await world.rows('audit'), world.logs];
  expect(JSON.stringify(stored)).not.toContain(token.slice(-20));
  await world.pass(400 * DAY);
  expect((await program.read(request)).id).toBe(request.id);

  for (let tap = 0; tap < 2; tap++) await admin.ok('DELETE', `/keys/${id}`);
  expect((await program.call('GET', `/requests/${request.id}`)).status).toBe(401);
  expect((await admin.get('/audit?kind=key')).items).toMatchObject([{ after: null }, { before: null }]);
});

test("a key cannot be an admin's or a clerk's, take another's name, or make a key", async () => {
  const { admin, ...world } = await startDrought();
  const auditor = await world.key('auditor', 'Billing');
  for (const role of ['admin', 'staff']) expect((await admin.post('/keys', { name: 'Other', role })).status).toBe(422);
  expect(await admin.post('/keys', { name: 'BILLING', role: 'agent' })).toMatchObject(refusal(409, 'already_exists'));
  expect((await auditor.post('/keys', { name: 'Other', role: 'agent' })).status).toBe(403);
});

test('tanker key adds, lists and removes, and every running process follows at once', async () => {
  const site = await startSite({ processes: 2 });
  const { stdout } = await site.run('key', 'add', 'Billing system', '--role', 'auditor');
  const token = stdout.trimEnd().split('\n').at(-1);
  const statuses = () =>
    Promise.all(site.servers.map(async ({ url }) => (await caller(url, token).call('GET', '/overview')).status));
  expect(await statuses()).toEqual([200, 200]);
  expect((await site.run('key', 'list')).stdout).toMatch(/^Billing system\tauditor\t\S+\n$/);

  const failure = (words) => ({ status: 1, stderr: expect.stringContaining(words) });
  expect(await site.run('key', 'add', 'Other', '--role', 'admin')).toMatchObject(failure('agent, auditor'));
  expect(await site.run('key', 'remove', 'Other')).toMatchObject(failure('no key named'));
  expect((await site.run('key', 'remove', 'billing system')).status).toBe(0);
  expect(await statuses()).toEqual([401, 401]);
});
