import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../domain/time';
import { purgeExpired } from '../../server/app/purge';
import { wrongCodes } from '../support/codes';
import { caller, refusal } from '../support/people';
import { sms } from '../support/providers';
import { startWorld } from '../support/world';

const MOBILE = '+923001234567';

async function start(options) {
  const world = await startWorld(options);
  const send = (mobile = MOBILE, headers) => world.nobody.post('/auth/otp', { mobile }, headers);
  const verify = (code, mobile = MOBILE) => world.nobody.post('/auth/verify', { mobile, code });
  async function newCode() {
    await world.pass(MINUTE);
    expect((await send()).status).toBe(204);
    return world.providers.lastCode(MOBILE);
  }
  let guesses = 0;
  async function guessWrong(times) {
    const sent = world.providers.texts.map(({ text }) => text.slice(0, 6));
    let answer;
    while (times--) answer = await verify(wrongCodes(++guesses, '999999', ...sent).at(-1));
    return answer;
  }
  return { ...world, send, verify, newCode, guessWrong };
}

test('ordinary spellings of a number are one account, and a landline is refused', async () => {
  const world = await start();
  const { consumerNo } = await world.resident({ mobile: MOBILE });
  for (const spelling of [
    '0300-1234567',
    '3001234567',
    '+92 0300 1234567',
    '00923001234567',
    '923001234567',
    '0300\ufe0d1234567',
    '\u202a(0300) 123\u20134567\u202c',
  ]) {
    await world.pass(HOUR);
    await world.send(spelling);
    expect((await world.verify(world.providers.lastCode(MOBILE), spelling)).body.matches).toEqual([{ consumerNo }]);
  }
  for (const other of ['021 34567890', '+447400123456', '0300 123456', 'call 03001234567']) {
    expect(await world.send(other)).toMatchObject(
      refusal(422, 'invalid_input', { field: 'mobile', message: expect.stringContaining('not a mobile number') }),
    );
  }
});

test('Urdu and Arabic digits are read in a mobile and a code', async () => {
  const world = await start();
  expect((await world.send('۰۳۰۰۱۲۳۴۵۶۷')).status).toBe(204);
  const code = world.providers.lastCode(MOBILE).replace(/\d/g, (digit) => '۰۱۲۳۴۵۶۷۸۹'[digit]);
  expect((await world.verify(`${code.slice(0, 3)} ${code.slice(3)}`, '٠٣٠٠١٢٣٤٥٦٧')).body.role).toBe('unregistered');
});

test('the two newest codes both work, each once', async () => {
  const world = await start();
  const [oldest, first, second] = [await world.newCode(), await world.newCode(), await world.newCode()];
  expect((await world.verify(first)).status).toBe(200);
  expect(await world.verify(first)).toMatchObject(refusal(422, 'wrong_code'));
  expect((await world.verify(second)).status).toBe(200);
  expect(await world.verify(oldest)).toMatchObject(refusal(422, 'wrong_code'));
});

test('a send that the provider refused is told to the user, and counts toward nothing but a 10 s pause', async () => {
  const world = await start();
  const earlier = await world.newCode();
  await world.pass(MINUTE);
  world.providers.answers.sms = sms.noCredit;
  for (let sends = 0; sends < 12; sends++) {
    expect(await world.send()).toMatchObject(refusal(503, 'text_failed'));
    expect(await world.send()).toMatchObject(refusal(429, 'rate_limited', { retryAfter: 10 }));
    await world.pass(10_000);
  }
  expect((await world.verify(earlier)).status).toBe(200);
  world.providers.answers.sms = sms.accepted;
  expect((await world.send()).status).toBe(204);
});

test('sends that fail use up neither the limit of their address nor that of the day', async () => {
  const world = await start({ env: { CODES_PER_DAY: '2', CODES_PER_IP_HOUR: '2' } });
  for (const answer of [sms.noCredit, sms.serverError, 'drop', sms.noCredit]) {
    world.providers.answers.sms = answer;
    expect(await world.send(world.newMobile())).toMatchObject(refusal(503, 'text_failed'));
  }
  world.providers.answers.sms = sms.accepted;
  for (const status of [204, 204, 429]) expect((await world.send(world.newMobile())).status).toBe(status);
});

test('a send that timed out may have arrived: its code works, and it counts for 10 minutes', async () => {
  const world = await start({ env: { CODES_PER_DAY: '1' } });
  world.providers.answers.sms = 'hang';
  expect(await world.send()).toMatchObject(refusal(503, 'text_failed', { retryAfter: 60 }));
  world.providers.answers.sms = sms.accepted;
  expect(await world.send()).toMatchObject(refusal(429, 'code_just_sent'));
  await world.pass(9 * MINUTE);
  expect(await world.send(world.newMobile())).toMatchObject(refusal(429, 'rate_limited', { retryAfter: 60 }));
  expect((await world.verify(world.providers.calls.sms[0].body.messages[0].text.slice(0, 6))).status).toBe(200);
  await world.pass(MINUTE);
  expect((await world.send(world.newMobile())).status).toBe(204);
});

test('the whole text, pasted as the code, is read', async () => {
  const world = await start();
  await world.newCode();
  expect((await world.verify(world.providers.texts[0].text)).status).toBe(200);
});

test.each([
  [DAY - 2 * MINUTE, 423],
  [DAY, 422],
])('wrong guesses are forgotten after 24 hours: the fifth, %i ms later, is a %i', async (span, status) => {
  const world = await start();
  await world.newCode();
  await world.guessWrong(4);
  await world.pass(span);
  await world.newCode();
  expect((await world.guessWrong(1)).status).toBe(status);
});

test('a code lives 10 minutes, at Infobip too', async () => {
  const world = await start();
  const code = await world.newCode();
  expect(world.providers.calls.sms[0].body.messages[0].validityPeriod).toBe(10);
  await world.pass(10 * MINUTE);
  expect(await world.verify(code)).toMatchObject(refusal(422, 'wrong_code'));
});

test('the fifth wrong guess locks both calls for 15 minutes, and a second lock lasts a day', async () => {
  const world = await start();
  const session = await world.signIn(MOBILE);
  await world.newCode();
  expect(await world.guessWrong(4)).toMatchObject(refusal(422, 'wrong_code'));
  const code = await world.newCode();
  expect(await world.guessWrong(1)).toMatchObject(
    refusal(423, 'locked', { retryAfter: 900, message: expect.stringContaining('15 minutes') }),
  );
  expect(await world.verify(code)).toMatchObject(refusal(423, 'locked'));
  await world.pass(14 * MINUTE);
  expect(await world.send()).toMatchObject(refusal(423, 'locked', { retryAfter: 60 }));
  expect(await session.get('/me')).toEqual({ role: 'unregistered' });

  await world.newCode();
  await purgeExpired(world.ctx);
  expect(await world.guessWrong(4)).toMatchObject(refusal(422, 'wrong_code'));
  expect(await world.guessWrong(1)).toMatchObject(refusal(423, 'locked', { retryAfter: 86_400 }));
});

test('guesses with no live code lock nobody out, and a sign-in resets the count', async () => {
  const world = await start();
  expect(await world.guessWrong(8)).toMatchObject(refusal(422, 'wrong_code'));
  for (let round = 0; round < 2; round++) {
    const code = await world.newCode();
    await world.guessWrong(4);
    expect((await world.verify(code)).status).toBe(200);
  }
});

test('a mobile gets codes 60 s apart, 5 an hour and 10 a day', async () => {
  const world = await start();
  await world.newCode();
  await world.pass(15_000);
  const early = await world.send();
  expect([early.status, early.headers.get('retry-after')]).toEqual([429, '45']);
  for (let sends = 0; sends < 4; sends++) await world.newCode();
  await world.pass(MINUTE);
  expect(await world.send()).toMatchObject(refusal(429, 'rate_limited'));
  await world.pass(HOUR);
  for (let sends = 0; sends < 5; sends++) await world.newCode();
  await world.pass(2 * HOUR);
  expect(await world.send()).toMatchObject(refusal(429, 'rate_limited'));
  await world.pass(DAY);
  await world.newCode();
});

test.each([
  ['no proxy', { TRUST_PROXY: 'false' }, [204, 429, 429]],
  ['a proxy on loopback, by default', {}, [204, 429, 204]],
  ['one proxy', { TRUST_PROXY: 'true' }, [204, 429, 204]],
])('CODES_PER_IP_HOUR holds behind %s, whatever a client claims', async (_name, env, statuses) => {
  const world = await start({ env: { CODES_PER_IP_HOUR: '1', ...env } });
  const seen = [];
  for (const chain of ['192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2']) {
    seen.push((await world.send(world.newMobile(), { 'x-forwarded-for': chain })).status);
  }
  expect(seen).toEqual(statuses);
});

test('the port in a forwarded address does not split its limit', async () => {
  const world = await start({ env: { CODES_PER_IP_HOUR: '1' } });
  const seen = [];
  for (const address of ['192.0.2.1:50001', '192.0.2.1:50002', '192.0.2.1', '[2001:db8::1]:50001', '2001:db8::1']) {
    seen.push((await world.send(world.newMobile(), { 'x-forwarded-for': address })).status);
  }
  expect(seen).toEqual([204, 429, 429, 204, 429]);
});

test('behind one address, registered mobiles have a count of their own, five times as large', async () => {
  const world = await start({ env: { CODES_PER_IP_HOUR: '1' } });
  const mobiles = [];
  while (mobiles.length < 6) {
    mobiles.push((await world.resident()).mobile);
    await world.pass(HOUR);
  }
  const seen = [];
  for (const mobile of [world.newMobile(), world.newMobile(), ...mobiles]) seen.push((await world.send(mobile)).status);
  expect(seen).toEqual([204, 429, 204, 204, 204, 204, 204, 429]);
});

test('CODES_PER_DAY stops strangers, and not residents or staff', async () => {
  const world = await start({ env: { CODES_PER_DAY: '1' } });
  await world.resident({ mobile: MOBILE });
  expect(await world.send(world.newMobile())).toMatchObject(refusal(429, 'rate_limited'));
  await world.newCode();
  expect((await (await world.clerk()).get('/me')).staff).toEqual({
    id: expect.any(String),
    name: 'NIPA desk',
    hydrant: { id: 'nipa', name: 'NIPA' },
  });
});

test('a session ends at sign-out, or after 30 days', async () => {
  const world = await start();
  const [leaver, stayer] = [await world.resident(), await world.resident()];
  expect((await leaver.post('/auth/sign-out')).status).toBe(204);
  expect(await leaver.call('GET', '/me')).toMatchObject(refusal(401, 'unauthorized'));
  await world.pass(30 * DAY - 1);
  expect((await stayer.get('/me')).role).toBe('consumer');
  await world.pass(1);
  expect((await stayer.call('GET', '/me')).status).toBe(401);
  expect((await caller(world.url, 'made-up').call('GET', '/me')).status).toBe(401);
});

test('codes and tokens are stored only as hashes, and purged once expired', async () => {
  const world = await start();
  const resident = await world.resident({ mobile: MOBILE });
  await resident.quote();
  const stored = JSON.stringify([
    await world.rows('codes'),
    await world.rows('sessions'),
    await world.rows('messages'),
  ]);
  expect(stored).not.toContain(resident.token);
  expect(stored).not.toMatch(new RegExp(`\\b${world.providers.lastCode(MOBILE)}\\b`));

  const counts = [];
  for (const span of [0, 15 * MINUTE, DAY, 29 * DAY]) {
    await world.pass(span);
    await purgeExpired(world.ctx);
    counts.push(
      await Promise.all(['quotes', 'codes', 'sessions'].map(async (table) => (await world.rows(table)).length)),
    );
  }
  expect(counts).toEqual([
    [1, 1, 1],
    [0, 1, 1],
    [0, 0, 1],
    [0, 0, 0],
  ]);
});
