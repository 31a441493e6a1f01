import { expect, onTestFinished, test } from 'vitest';
import { DAY } from '../../domain/time';
import { startClock } from '../support/clock';
import { startTanker } from '../support/command';
import { caller } from '../support/people';
import { scratchDir } from '../support/scratch';

async function startDemo(cwd = scratchDir(), env = startClock(cwd).env) {
  const demo = await startTanker('demo', { cwd, env });
  onTestFinished(() => demo.stop());
  const nobody = caller(demo.url);

  /** With nothing but what the demo shows. */
  async function signInAs(name, deviceKey) {
    const { mobile } = (await nobody.get('/demo')).accounts.find((account) => account.name === name);
    await nobody.ok('POST', '/auth/otp', { mobile, deviceKey });
    const { accounts, texts } = await nobody.get('/demo');
    const { totp } = accounts.find((account) => account.mobile === mobile);
    const answer = await nobody.ok('POST', '/auth/verify', {
      mobile,
      deviceKey,
      totp,
      code: texts.find(({ to }) => to === mobile).body.slice(0, 6),
    });
    return { ...caller(demo.url, answer.token), deviceKey: answer.deviceKey };
  }
  return { ...demo, nobody, signInAs, startAgain: () => startDemo(cwd, env) };
}

test("the demo shows a second factor that works, and keeps an admin's changes across a restart", async () => {
  const first = await startDemo();
  const admin = await first.signInAs('Sample administrator');
  await admin.ok('PATCH', '/hydrants/nipa', { name: 'Renamed', dailyCapacity: 7 });
  const clerk = (await admin.get('/staff')).items.find(({ role }) => role === 'staff');
  await admin.ok('PATCH', `/staff/${clerk.id}`, { active: false });
  async function lists(who) {
    const [fleet, ...rest] = await Promise.all(['/fleet?hydrantId=nipa', '/hydrants', '/staff', '/audit'].map(who.get));
    // The demo's tankers go on reporting, so the time of the last report moves.
    const tankers = fleet.tankers.map((tanker) => ({ ...tanker, reportedAt: undefined, reportAgeSeconds: undefined }));
    return [{ ...fleet, tankers }, ...rest];
  }
  const before = await lists(admin);
  await first.stop();

  const second = await first.startAgain();
  expect(await lists(caller(second.url, admin.token))).toEqual(before);
  expect((await second.nobody.get('/demo')).accounts.map(({ name }) => name)).not.toContain(clerk.name);
  expect((await (await second.signInAs('Sample administrator', admin.deviceKey)).get('/me')).role).toBe('admin');
});

test('the demo has a shop, a hospital, a full hydrant with a list to join, an agent and an auditor', async () => {
  const { signInAs } = await startDemo();
  async function quoteOf(name) {
    const consumer = await signInAs(name);
    const [address] = (await consumer.get('/addresses')).items;
    return { consumer, ...(await consumer.ok('POST', '/quotes', { addressId: address.id, tankerSize: 1000 })) };
  }
  expect(await quoteOf('Sample shop')).toMatchObject({ class: 'commercial', totalCharge: 2600 });
  expect(await quoteOf('Sample hospital')).toMatchObject({ class: 'hospital', totalCharge: 0 });
  const { consumer, quoteId } = await quoteOf('Sample household in Gadap');
  expect((await consumer.ok('POST', '/waitlist', { quoteId, slot: 'morning' })).ahead).toBeGreaterThan(0);

  expect((await (await signInAs('Sample agent')).get('/me')).role).toBe('agent');
  const { items } = await (await signInAs('Sample auditor')).get('/overview');
  expect(items.filter(({ waiting }) => waiting > 0)).toMatchObject([{ name: 'Super Highway' }]);
});

test("the demo's past has a few of each mishap, and a tanker that is dispatched drives towards its gate", async () => {
  const { nobody, signInAs } = await startDemo();
  const admin = await signInAs('Sample administrator');
  const flags = (await admin.get('/reports/flags')).items.map(({ kind }) => kind);
  expect([...new Set(flags)].sort()).toEqual(['far_away', 'too_fast', 'undone', 'unproven']);
  expect(flags.length).toBeLessThan(15);
  const { today } = await nobody.get('/city');
  const days = `from=${new Date(Date.parse(today) - 30 * DAY).toISOString().slice(0, 10)}&to=${today}`;
  const trips = await admin.get(`/reports/trips?${days}`);
  for (const word of [/failed/i, /recalled/i, /stands/i, /void/i, /Contractor A/, /Contractor B/])
    expect(trips).toMatch(word);
  const { total } = await admin.get(`/cash?${days}`);
  expect(total.balance).toBeGreaterThan(0);
  expect(total.balance).toBeLessThan(total.charged / 10);
  const entries = (await admin.get(`/cash/entries?${days}&figure=handedIn`)).items;
  expect(entries.filter(({ kind }) => kind === 'reversal')).toHaveLength(1);
  expect((await admin.get('/overview')).items.map(({ disputesToRule }) => disputesToRule).sort()).toEqual([0, 0, 2]);

  const desk = await signInAs('Sakhi Hassan desk');
  expect((await desk.get('/me')).hasTrackers).toBe(true);
  const [request] = (await desk.get('/requests?status=accepted')).items;
  const { id: tankerId, driverId } = (await desk.get('/fleet')).tankers.find(({ size }) => size === request.tankerSize);
  await desk.ok('POST', `/requests/${request.id}/dispatch`, { tankerId, driverId, anyway: true });
  const km = async () => (await desk.get(`/requests/${request.id}/position`)).position?.km;
  await expect.poll(km).toBeDefined();
  await expect.poll(km).toBeLessThan(await km());
});
