// Claims on a bill's number, and what an admin does with a consumer's account.
import { expect, test } from 'vitest';
import { wrongCodes } from '../support/codes';
import { desktop, openApp, useChromium } from '../support/browser';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

const row = { number: 'KW0042', name: 'AMINA KHAN', mobile: '+923331234567', address: 'Plot 9, Block 4, Gulshan' };

async function startWithRow() {
  const world = await startWorld();
  await world.ctx.transact((trx) => trx.insertInto('register').values([row]).execute());
  return world;
}

const linkOf = async (resident) => (await resident.get('/me')).consumer.link;

async function confirm(app, name) {
  await app.tap(name);
  await app.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

async function openRecord(app, { mobile, name }) {
  await app.go('Consumers');
  await app.type('Mobile, consumer number or bill number', mobile);
  await app.tap(new RegExp(`^${name}`));
}

test('a clerk sees claims arrive, and judges each beside its row', async () => {
  const world = await startWithRow();
  const check = inspector('claims-phone');
  const app = await openApp(world.url, { as: await world.clerk() });
  await app.sees('No pending requests');
  await app.seesNo('Claims');
  const owner = await world.resident({ name: 'Amina Khan', existingConsumerNo: row.number });
  const rival = await world.resident({ name: 'Rival Claimant', existingConsumerNo: row.number });
  await check(app, 'queue', 'Claims (2)');
  await app.tap('Claims (2)');
  const mistyped = await world.resident({ name: 'Mistyped Number', existingConsumerNo: '999' });
  await check(app, 'list', 'Mistyped Number');

  await app.tap(/^Amina Khan/);
  await check(app, 'claim', row.address);
  expect([await app.text(/^Same$/).count(), await app.text(/^Differs$/).count()]).toEqual([1, 2]);
  await confirm(app, 'Approve');
  await app.seesNo('Amina Khan');

  await app.tap(/^Rival Claimant/);
  await check(app, 'taken', 'Another consumer is linked to this number');
  await app.isDisabled('Approve');
  await confirm(app, 'Refuse');
  await app.seesNo('Rival Claimant');

  await app.tap(/^Mistyped Number/);
  await app.sees('The register has no such number');
  await app.isDisabled('Approve');
  await (await world.admin()).ok('POST', `/consumers/${mistyped.id}/link`, { approve: false });
  await app.sees('This claim is no longer waiting');
  await app.sees(/^Refused$/);
  await app.back();
  await app.sees('No claims waiting');
  expect([await linkOf(owner), await linkOf(rival)]).toEqual(['verified', 'none']);
  expect(app.errors).toEqual([]);
});

test('a claim that is corrected while its question is open is not judged', async () => {
  const world = await startWithRow();
  const owner = await world.resident({ existingConsumerNo: '999' });
  await owner.book();
  const app = await openApp(world.url, { as: await world.clerk() });
  await app.tap(/R-100001/);
  await app.sees('Not verified');
  await app.tap('Open their record');
  await app.tap('Review their claim');
  await app.tap('Refuse');
  await app.sees('is not linked to bill 999');
  await owner.ok('PATCH', `/consumers/${owner.id}`, { existingConsumerNo: row.number });
  await app.page.getByRole('dialog').getByRole('button', { name: 'Refuse' }).click();
  await app.sees('Bill number KW0042');
  await app.role('alert').waitFor();
  expect(await linkOf(owner)).toBe('claimed');
});

test("an open record follows a colleague's lifting of its lock", async () => {
  const world = await startWorld();
  const owner = await world.resident({ name: 'Amina Khan' });
  const { mobile } = owner;
  await world.pass(5 * 60_000);
  await world.nobody.ok('POST', '/auth/otp', { mobile });
  for (const code of wrongCodes(5, world.providers.lastCode(mobile)))
    await world.nobody.post('/auth/verify', { mobile, code });
  const admin = await world.admin();
  const app = await openApp(world.url, { as: admin, ...desktop });
  await openRecord(app, owner);
  await app.sees(/^Wrong codes have locked this mobile/);

  await admin.ok('POST', `/consumers/${(await owner.get('/me')).consumer.id}/unlock`);
  await expect.poll(() => app.role('button', 'Lift the lock').count()).toBe(0);
});

test.each([
  ['desk', desktop],
  ['phone', { colorScheme: 'dark' }],
])('an admin approves, unlinks, unlocks and changes a mobile: %s', async (look, options) => {
  const world = await startWithRow();
  const check = inspector(`consumers-${look}`);
  const owner = await world.resident({ name: 'Amina Khan', existingConsumerNo: row.number });
  await owner.book();
  await owner.complain();
  await world.pass(5 * 60_000);
  const { mobile } = owner;
  await world.nobody.ok('POST', '/auth/otp', { mobile });
  for (const code of wrongCodes(5, world.providers.lastCode(mobile)))
    await world.nobody.post('/auth/verify', { mobile, code });

  const app = await openApp(world.url, { as: await world.admin(), ...options });
  await app.go('Claims (1)');
  await app.tap(/^Amina Khan/);
  await check(app, 'claim', row.address);
  await confirm(app, 'Approve');
  await app.sees('No claims waiting');

  await openRecord(app, owner);
  await app.sees(/C-10001/);
  await check(app, 'record', 'It can be deleted once R-100001 is closed.');
  await app.isDisabled('Delete account');
  await app.tap('Lift the lock');
  await check(app, 'unlocked', 'The lock is lifted');
  expect(await world.rows('locks')).toEqual([]);
  await app.tap('Unlink bill number');
  await app.tap('Unlink');
  await app.sees(/^Refused$/);
  expect(await linkOf(owner)).toBe('none');
  await app.tap('Sign out everywhere');
  await check(app, 'sign-out', `signed in with ${mobile}`);
  await app.tap('Sign them out');
  await check(app, 'signed-out', 'They are signed out on every device');
  expect((await owner.call('GET', '/me')).status).toBe(401);

  await app.tap('Change mobile');
  await app.type('New mobile', '12345');
  await app.tap('Change mobile');
  await app.role('alert').waitFor();
  await check(app, 'mobile', 'The old number is signed out everywhere');
  await app.type('New mobile', '0345 1112233');
  await app.field('New mobile').press('Enter');
  await app.seesNo('The old number is signed out');
  await app.sees('+923451112233');
  expect((await owner.call('GET', '/me')).status).toBe(401);

  await app.back();
  await app.go('Record of changes');
  for (const deed of ['Approved the claim of', 'Unlinked', 'Changed'])
    await app.sees(`${deed} consumer ${owner.consumerNo}`);
});

test('an admin deletes an account, and what stays of it reads as deleted to admin and clerk', async () => {
  const world = await startWorld();
  const check = inspector('deleted');
  const { owner, desk, request } = await world.trip('delivered', { name: 'Amina Khan' });
  await owner.act(request, 'confirm');
  await owner.complain();
  const clerk = await openApp(world.url, { as: desk });
  await clerk.tab('Closed');
  await clerk.sees('Amina Khan');

  const app = await openApp(world.url, { as: await world.admin(), ...desktop });
  await openRecord(app, owner);
  await app.tap('Delete account');
  await check(app, 'question', 'Numbers, dates and amounts stay');
  await app.tap('Delete for good');
  await app.seesNo(/Amina Khan|House 1|Book a tanker|Call consumer/);
  await check(app, 'record', 'Deleted account');
  expect(await world.rows('consumers')).toMatchObject([{ name: '', mobile: '' }]);
  for (const section of ['Requests', 'Complaints']) {
    await app.go(section);
    await app.tab(/Closed|Resolved/);
    await app.sees('Deleted account');
  }

  await clerk.tap(/R-100001.*Deleted account/);
  await check(clerk, 'request', 'Base charge');
  await clerk.seesNo(/Call consumer|House 1/);
  expect(await clerk.role('group', 'Map').count()).toBe(0);
  await clerk.tap('Open their record');
  await clerk.tap(/C-10001/);
  await check(clerk, 'complaint', 'The account was deleted');
  await clerk.seesNo(/^Consumer · /);
  expect([...app.errors, ...clerk.errors]).toEqual([]);
});
