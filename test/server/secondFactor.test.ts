import { expect, test } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../../domain/time';
import { totpAt } from '../support/authenticator';
import { ADMIN } from '../support/city';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

const STEP = 30 * SECOND;
const wrongFactor = refusal(422, 'wrong_code', { field: 'totp' });

async function start() {
  const world = await startWorld();
  const totpUri = await world.addAdmin();
  const send = () => world.nobody.ok('POST', '/auth/otp', { mobile: ADMIN });
  const verify = (totp, code = world.providers.lastCode(ADMIN)) =>
    world.nobody.post('/auth/verify', { mobile: ADMIN, code, totp });
  const factor = (steps = 0, uri = totpUri) => totpAt(uri, world.ctx.now() + steps * STEP);
  await send();
  return { ...world, totpUri, send, verify, factor };
}

test("the tests' authenticator gives the codes of RFC 6238", () => {
  const uri = 'otpauth://totp/x?secret=GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
  expect([59, 1_111_111_109].map((seconds) => totpAt(uri, seconds * SECOND))).toEqual(['287082', '081804']);
});

test('without the factor, the texted code stays good and no guess is counted', async () => {
  const { verify, factor } = await start();
  for (let tries = 0; tries < 6; tries++) expect(await verify()).toMatchObject(refusal(422, 'totp_required'));
  expect(await verify(factor())).toMatchObject({ status: 200, body: { role: 'admin', matches: [] } });
});

test("a wrong texted code does not show that the mobile is an admin's, and a right factor does not mend it", async () => {
  const { verify, factor, providers } = await start();
  const wrong = providers.lastCode(ADMIN) === '000000' ? '111111' : '000000';
  for (const totp of [undefined, factor()]) {
    expect(await verify(totp, wrong)).toMatchObject(refusal(422, 'wrong_code', { field: 'code' }));
  }
  expect((await verify(factor())).status).toBe(200);
});

test('a wrong factor counts as a guess, and the fifth locks the mobile', async () => {
  const { verify, factor } = await start();
  for (const step of [5, 5, 6, 7, 8]) expect(await verify(factor(step))).toMatchObject(wrongFactor);
  expect(await verify(factor(9))).toMatchObject(refusal(423, 'locked'));
  expect(await verify(factor())).toMatchObject(refusal(423, 'locked'));
});

test.each([-1, 1])('a clock that is out by %i step is forgiven, and one twice as far out is not', async (steps) => {
  const { verify, factor } = await start();
  expect(await verify(factor(2 * steps))).toMatchObject(wrongFactor);
  expect((await verify(factor(steps))).status).toBe(200);
});

test('each step works once', async () => {
  const { verify, factor, send, pass } = await start();
  const used = factor(1);
  expect((await verify(used)).status).toBe(200);
  await pass(2 * STEP);
  await send();
  expect(factor(-1)).toBe(used);
  expect(await verify(used)).toMatchObject(wrongFactor);
  expect((await verify(factor())).status).toBe(200);
});

test('the secret is in no table or log, and is of no use under another TANKER_SECRET', async () => {
  const world = await start();
  const secret = new URL(world.totpUri).searchParams.get('secret');
  const rows = [await world.rows('staff'), await world.rows('audit'), world.logs];
  expect(JSON.stringify(rows)).not.toContain(secret);
  const { totpSecret } = rows[0].find(({ mobile }) => mobile === ADMIN);
  expect(String(Buffer.from(totpSecret, 'base64url'))).not.toContain(secret);

  world.ctx.secret = 'another-secret-of-32-or-more-characters';
  await world.pass(MINUTE);
  await world.send();
  expect(await world.verify(world.factor())).toMatchObject(
    refusal(422, 'wrong_code', { message: expect.stringContaining('tanker admin add') }),
  );
});

test('adding an admin again replaces their factor and ends their sessions', async () => {
  const world = await startWorld();
  const admin = await world.admin();
  const totpUri = await world.addAdmin();
  expect((await admin.call('GET', '/me')).status).toBe(401);
  await world.pass(MINUTE);
  await expect(world.signIn(ADMIN, admin.totpUri)).rejects.toThrow('wrong_code');
  await world.pass(MINUTE);
  expect(await (await world.signIn(ADMIN, totpUri)).get('/me')).toMatchObject({ role: 'admin' });
});

test("an admin's session lasts 12 hours", async () => {
  const world = await startWorld();
  const admin = await world.admin();
  await world.pass(12 * HOUR - 1);
  expect(await admin.get('/me')).toEqual({ role: 'admin', staff: { id: expect.any(String), name: 'Head office' } });
  await world.pass(1);
  expect(await admin.call('GET', '/me')).toMatchObject(refusal(401, 'unauthorized'));
});
