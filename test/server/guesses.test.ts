import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../domain/time';
import { pins } from '../support/city';
import { wrongCodes } from '../support/codes';
import { device } from '../support/device';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

const MOBILE = '+923211234567';
const address = { label: 'Home', text: 'House 1', ...pins.east };
const triesLeftIn = (answers) => answers.flatMap(({ body }) => /(\d) tr(?:y|ies) left/.exec(body.message)?.[1] ?? []);

test.each([1, 2, 3])(
  'parallel guesses among recalls and dispatches never get a sixth judged: seed %i',
  async (seed) => {
    const world = await startWorld();
    const call = fc.oneof({ arbitrary: fc.constant('guess'), weight: 6 }, fc.constantFrom('recall', 'dispatch'));
    const burst = fc.array(call, { minLength: 5, maxLength: 40, size: 'max' });
    for (const bursts of fc.sample(fc.array(burst, { minLength: 2, maxLength: 4 }), { seed, numRuns: 4 })) {
      const { owner, desk, request } = await world.trip('dispatched');
      const { deliveryCode } = await owner.read(request);
      const codes = wrongCodes(200, deliveryCode);
      const send = {
        guess: () => desk.act(request, 'deliver', { deliveryCode: codes.pop() }),
        recall: () => desk.act(request, 'recall', { reason: 'Once more' }),
        dispatch: () => desk.act(request, 'dispatch', desk.crew.anyway),
      };
      await send.recall();
      const answers = [];
      for (const calls of bursts) answers.push(...(await Promise.all(calls.map((name) => send[name]()))));
      await desk.advance(request, 'dispatched');
      for (let more = 0; more < 5; more++) answers.push(await send.guess());

      // Every guess that was judged says how many are left, but for the fifth.
      expect(triesLeftIn(answers).sort()).toEqual(['1', '2', '3', '4']);
      expect(await desk.act(request, 'deliver', { deliveryCode })).toMatchObject(refusal(422, 'wrong_code'));
      expect(await desk.read(request)).toMatchObject({ status: 'dispatched', proven: false });
    }
  },
);

test('a wrong sign-in code that is sent again costs one try, and parallel ones get five', async () => {
  const world = await startWorld();
  const phone = device(world);
  await phone.ask(MOBILE);
  const code = world.providers.lastCode(MOBILE);
  const [typo, ...others] = wrongCodes(40, code);
  const repeats = await Promise.all(Array.from({ length: 8 }, () => phone.verify(MOBILE, typo)));
  expect(triesLeftIn(repeats)).toEqual(Array(8).fill('4'));
  const answers = await Promise.all(others.map((guess) => phone.verify(MOBILE, guess)));
  expect(triesLeftIn(answers).sort()).toEqual(['1', '2', '3']);
  expect(await phone.verify(MOBILE, code)).toMatchObject(refusal(423, 'locked'));
});

async function withThreeRows() {
  const world = await startWorld();
  await world.addRows(...['A1001', 'A1002', 'A1003'].map((number) => ({ number, mobile: MOBILE })));
  async function signIn() {
    await world.pass(MINUTE);
    const session = await world.signIn(MOBILE);
    const choose = (consumerNo) => session.post('/auth/choose', { consumerNo });
    const register = (more) => session.post('/consumers', { name: 'Landlord', address, ...more });
    return { ...session, choose, register, open: (number) => choose(number).then(() => register()) };
  }
  return { ...world, signIn };
}

test('consumer numbers that are guessed at once, from several sessions, get five tries in all', async () => {
  const world = await withThreeRows();
  const phones = [await world.signIn(), await world.signIn()];
  const answers = await Promise.all(Array.from({ length: 200 }, (_, index) => phones[index % 2].choose(`B${index}`)));
  expect(answers.filter(({ body }) => body.code === 'wrong_number')).toHaveLength(5);

  const next = await world.signIn();
  expect(await next.choose('A1001')).toMatchObject(refusal(423, 'locked', { retryAfter: (DAY - MINUTE) / 1000 }));
  await world.pass(DAY);
  expect((await next.choose('A1001')).status).toBe(200);
});

test('one typo in each of many switches, over a month, never runs out of tries', async () => {
  const world = await withThreeRows();
  const phone = await world.signIn();
  for (let week = 0; week < 7; week++) {
    expect(triesLeftIn([await phone.choose(`A10${week}9`)])).toEqual(['4']);
    expect((await phone.choose(week % 2 ? 'A1001' : 'A1002')).status).toBe(200);
    await world.pass(4 * DAY);
  }
});

test('a session goes back to what it has opened even with no tries left, and shows no other number whole', async () => {
  const world = await withThreeRows();
  const [phone, other] = [await world.signIn(), await world.signIn()];
  await phone.open('A1001');
  const { body: second } = await phone.open('A1002');
  for (const number of wrongCodes(5, 'A1003')) expect((await phone.choose(number)).status).toBe(422);

  expect((await phone.get('/me')).opened).toEqual([
    { match: 0, consumerNo: 'A1001', isCurrent: false },
    { match: 1, consumerNo: 'A1002', isCurrent: true },
  ]);
  expect(JSON.stringify([(await phone.get('/me')).matches, await other.get('/me')])).not.toMatch(/A100/);
  const statuses = [await phone.choose('A1001'), await phone.choose('A1003'), await other.choose('A1001')];
  expect(statuses.map(({ status }) => status)).toEqual([200, 423, 423]);

  const admin = await world.admin();
  expect((await admin.get(`/consumers/${second.id}`)).isLocked).toBe(true);
  await admin.ok('POST', `/consumers/${second.id}/unlock`);
  expect((await phone.choose('A1003')).status).toBe(200);
});

test('typing numbers into Register is no way round the five tries', async () => {
  const world = await withThreeRows();
  const phone = await world.signIn();
  await phone.open('A1001');
  for (const existingConsumerNo of wrongCodes(5, 'A1002'))
    expect(await phone.register({ existingConsumerNo })).toMatchObject(refusal(409, 'already_registered'));
  expect(await phone.register({ existingConsumerNo: 'A1002' })).toMatchObject(refusal(423, 'locked'));
});

test('nor is typing them as the bill number of an account', async () => {
  const world = await startWorld();
  const owner = await world.resident({ mobile: MOBILE });
  await world.addRows({ number: 'A1001', mobile: MOBILE }, { number: 'A1002', mobile: MOBILE });
  const type = (existingConsumerNo) => owner.patch(`/consumers/${owner.id}`, { existingConsumerNo });
  for (const number of wrongCodes(5, 'A1002')) expect((await type(number)).body.link).toBe('claimed');
  expect(await type('A1002')).toMatchObject(refusal(423, 'locked'));
});

test('a number that was wrong works once the register has it', async () => {
  const world = await withThreeRows();
  const phone = await world.signIn();
  expect((await phone.choose('A1004')).status).toBe(422);
  await world.addRows({ number: 'A1004', mobile: MOBILE });
  await world.pass(HOUR);
  expect((await phone.choose('A1004')).status).toBe(200);
});
