import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../domain/time';
import { NIPA_DESK } from '../support/city';
import { tanker } from '../support/command';
import { device } from '../support/device';
import { follow, idsOf, settled } from '../support/follower';
import { refusal } from '../support/people';
import { sms } from '../support/providers';
import { scratchDatabase, scratchDir } from '../support/scratch';
import { startSite } from '../support/site';
import { startWorld } from '../support/world';

const failure = (words) => ({ status: 1, stdout: '', stderr: expect.stringContaining(words) });
const digitsOf = (number) => Number(number.slice(2));

test('tanker init writes a file that loads with no hydrants or staff, and never replaces one', async () => {
  const cwd = scratchDir();
  const options = { cwd, env: { DATABASE_URL: await scratchDatabase(cwd) } };
  expect((await tanker(['init'], options)).stdout).toContain('tanker load city.yaml');
  expect((await tanker(['load', 'city.yaml'], options)).stdout).toContain('hydrants 0, staff 0');
  writeFileSync(join(cwd, 'city.yaml'), 'precious');
  expect(await tanker(['init'], options)).toMatchObject(failure('already exists'));
  expect(readFileSync(join(cwd, 'city.yaml'), 'utf8')).toBe('precious');
});

test("tanker unlock clears one mobile's lock and counts", async () => {
  const site = await startSite();
  const [phone, mobile, other] = [device(site), '+923001234567', '+923007654321'];
  for (const locked of [mobile, other]) await phone.lockOut(locked);
  expect(await site.run('unlock', '12')).toMatchObject(failure('not a mobile number'));
  expect((await site.run('unlock', '0300 1234567')).stdout).toContain(mobile);
  expect((await phone.signIn(mobile)).status).toBe(200);
  expect(await phone.ask(other)).toMatchObject(refusal(423, 'locked'));
});

test('tanker code signs a clerk in once while texts are down, and nobody but staff', async () => {
  const site = await startSite();
  const [known, resident] = [device(site), await site.resident()];
  await known.signIn(NIPA_DESK);
  site.providers.answers.sms = sms.noCredit;
  for (const phone of [known, device(site)]) {
    expect((await phone.ask(NIPA_DESK)).status).toBeOneOf([429, 503]);
    const { stdout } = await site.run('code', '0300 1110001');
    expect(stdout).not.toContain('unlock');
    expect((await phone.verify(NIPA_DESK, stdout.slice(0, 6))).body.role).toBe('staff');
    expect(await phone.verify(NIPA_DESK, stdout.slice(0, 6))).toMatchObject(refusal(422, 'wrong_code'));
  }
  expect(await site.run('code', resident.mobile)).toMatchObject(failure('is not a staff mobile'));
});

test('tanker code says when a lock stands in the way, and its code works once that is cleared', async () => {
  const site = await startSite();
  const phone = device(site);
  await phone.lockOut(NIPA_DESK);
  const { stdout } = await site.run('code', NIPA_DESK);
  expect(stdout).toContain(`tanker unlock ${NIPA_DESK}`);
  expect(await phone.verify(NIPA_DESK, stdout.slice(0, 6))).toMatchObject(refusal(423, 'locked'));
  await site.run('unlock', NIPA_DESK);
  expect((await phone.verify(NIPA_DESK, stdout.slice(0, 6))).body.role).toBe('staff');
});

test('tanker restored skips numbers, in empty tables too, and more of them for an older backup', async () => {
  const site = await startSite();
  const owner = await site.resident();
  async function numbersAfterRestore() {
    const [promised] = /R-\d+/.exec((await site.run('restored')).stdout);
    const request = await owner.book();
    await owner.act(request, 'cancel');
    expect(digitsOf(request.requestNo)).toBeGreaterThanOrEqual(digitsOf(promised));
    return [request.requestNo, (await owner.complain()).body.complaintNo].map(digitsOf);
  }
  const first = await numbersAfterRestore();
  expect(first[0]).toBeGreaterThan(110_000);
  expect(first[1]).toBeGreaterThan(20_000);
  site.skip(DAY);
  const [request, complaint] = await numbersAfterRestore();
  expect(request).toBeGreaterThan(first[0] + 86_400);
  expect(complaint).toBeGreaterThan(first[1] + 86_400);
});

test('after tanker restored, an app that was open loads everything again, once', async () => {
  const site = await startSite();
  const owner = await site.resident();
  const next = await follow(owner);
  // A real restore writes too, so on PostgreSQL the log never starts again exactly at an app's cursor.
  await site.signIn();
  await site.run('restored');
  await settled(site);
  expect(await next()).toMatchObject({ everything: true });
  const request = await owner.book();
  const news = await next();
  expect([news.everything, idsOf(news, 'requests')]).toEqual([undefined, [request.id]]);
});

test('tanker restored signs staff and admins out, keeps residents in, and says what to do again', async () => {
  const site = await startSite();
  const people = [await site.clerk(), await site.admin(), await site.resident()];
  expect((await site.run('restored')).stdout).toMatch(/dismissals[^]*deletions[^]*changes of mobile[^]*sign-outs/);
  expect(await Promise.all(people.map(async ({ call }) => (await call('GET', '/me')).status))).toEqual([401, 401, 200]);
});

test('after tanker restored no old text or push goes out, and whoever was not told shows as not reached', async () => {
  const world = await startWorld({ push: true });
  const told = await world.trip('accepted');
  await world.runJobs();
  const failed = await world.trip('accepted');
  world.providers.answers.sms = sms.noCredit;
  for (const minutes of [0, 3, 6]) await world.pass(minutes * MINUTE);
  world.providers.answers.sms = sms.accepted;
  const waiting = await world.trip();
  await waiting.owner.ok('POST', '/device-tokens', { token: 'phone', platform: 'android' });
  await waiting.desk.advance(waiting.request, 'dispatched');

  expect((await tanker(['restored'], { cwd: scratchDir(), env: { DATABASE_URL: world.databaseUrl } })).status).toBe(0);
  const calls = world.providers.calls.sms.length;
  for (const minutes of [0, 5, 5, 60]) await world.pass(minutes * MINUTE);
  expect([world.providers.calls.sms.length, world.providers.pushes]).toEqual([calls, []]);

  const desk = await world.signIn(NIPA_DESK);
  const requests = await Promise.all([told, failed, waiting].map(({ request }) => desk.read(request)));
  expect(requests.map(({ unreached }) => unreached)).toEqual([false, true, true]);
  await desk.ok('POST', `/requests/${waiting.request.id}/resend`);
  await world.runJobs();
  expect(world.providers.textsAbout(waiting.request)).not.toEqual([]);
  expect((await desk.read(waiting.request)).unreached).toBe(false);
});
