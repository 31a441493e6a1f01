import { expect, onTestFinished, test } from 'vitest';
import { startTanker } from '../support/command';
import { caller } from '../support/people';
import { scratchDir } from '../support/scratch';

async function startDemo(cwd) {
  const demo = await startTanker('demo', { cwd });
  onTestFinished(() => demo.stop());
  const nobody = caller(demo.url);

  /** With nothing but what the demo shows. */
  async function signInAsAdmin(deviceKey) {
    const { mobile } = (await nobody.get('/demo')).accounts.find(({ totp }) => totp);
    await nobody.ok('POST', '/auth/otp', { mobile, deviceKey });
    const { accounts, texts } = await nobody.get('/demo');
    const { totp } = accounts.find((account) => account.mobile === mobile);
    const answer = await nobody.ok('POST', '/auth/verify', {
      mobile,
      deviceKey,
      totp,
      code: texts[0].body.slice(0, 6),
    });
    return { ...caller(demo.url, answer.token), deviceKey: answer.deviceKey };
  }
  return { ...demo, nobody, signInAsAdmin };
}

test("the demo shows a second factor that works, and keeps an admin's changes across a restart", async () => {
  const cwd = scratchDir();
  const first = await startDemo(cwd);
  const admin = await first.signInAsAdmin();
  await admin.ok('PATCH', '/hydrants/nipa', { name: 'Renamed', dailyCapacity: 7 });
  const clerk = (await admin.get('/staff')).items.find(({ role }) => role === 'staff');
  await admin.ok('PATCH', `/staff/${clerk.id}`, { active: false });
  const lists = (who) => Promise.all(['/hydrants', '/staff', '/fleet?hydrantId=nipa', '/audit'].map(who.get));
  const before = await lists(admin);
  await first.stop();

  const second = await startDemo(cwd);
  expect(await lists(caller(second.url, admin.token))).toEqual(before);
  expect((await second.nobody.get('/demo')).accounts.map(({ name }) => name)).not.toContain(clerk.name);
  expect((await (await second.signInAsAdmin(admin.deviceKey)).get('/me')).role).toBe('admin');
});
