// Someone who has never signed in has only texts and the helpline.
import { SegmentedMessage } from 'sms-segments-calculator';
import { expect, test } from 'vitest';
import { billedParts } from '../../domain/texts';
import { DAY } from '../../domain/time';
import { texts } from '../../server/words/en/texts';
import { pins } from '../support/city';
import { bookFor, day, startDrought } from '../support/drought';

const answer = `${'The pump at the hydrant failed on Sunday night. '.repeat(9)}It is mended now.`;

async function start({ language, city } = {}) {
  const world = await startDrought(600, city && { city });
  const agent = await world.member('agent');
  const address = { label: 'Home', text: 'House 1', ...pins.east };
  const caller = await agent.ok('POST', '/consumers', { name: 'Caller', mobile: world.newMobile(), address, language });
  const forCaller = { consumerId: caller.id };
  const complain = () =>
    agent.ok('POST', '/complaints', { ...forCaller, category: 'other', text: 'No water has come.' });
  return { ...world, agent, caller, forCaller, complain };
}

test.each(['en', 'ur'])('each reply is texted whole, in as many parts as the form shows: %s', async (language) => {
  const { desk, caller, ...world } = await start({ language, city: (city) => (city.languages = ['en', 'ur']) });
  const { id, textFrames } = await world.complain();
  const said = [
    ['replies', textFrames.reply, answer],
    ['replies', textFrames.reply, 'One more thing.'],
    ['resolve', textFrames.resolve, `At last: ${answer}`],
  ];
  for (const [action, , text] of said) await desk.ok('POST', `/complaints/${id}/${action}`, { text });
  const sent = (await world.textsTo(caller)).slice(-3);
  for (const [index, [, frame, text]] of said.entries()) {
    expect(sent[index]).toContain(text);
    expect(new SegmentedMessage(sent[index]).segmentsCount).toBe(billedParts(frame + text));
  }
});

test('once they have signed in, replies are read in the app', async () => {
  const { desk, caller, ...world } = await start();
  const { id } = await world.complain();
  await world.signIn(caller.mobile);
  expect((await desk.ok('POST', `/complaints/${id}/replies`, { text: answer })).textFrames).toBeUndefined();
  expect((await world.textsTo(caller)).join()).not.toContain('pump');
});

/** For each text that says to call, what the caller will ask for. */
const asks = {
  'account.registered': ['complain'],
  'account.movedAway': ['complain'],
  'account.movedHere': ['complain'],
  'account.addressChanged': ['changeAddress'],
  'account.corrected': ['correct'],
  'account.suspended': ['complain'],
  'waitlist.joined': ['leaveList'],
  'waitlist.left': ['joinList'],
  'waitlist.lapsed': ['joinList'],
  fromWaitlist: ['cancel'],
  pending: ['cancel'],
  late: ['postpone', 'cancel'],
  failed: ['postpone', 'cancel'],
  delivered: ['disputeDelivered'],
  auto: ['disputeClosed'],
  confirmedForYou: ['disputeConfirmed'],
  cancelledForYou: ['book'],
  'complaint.addedForYou': ['reply'],
  'complaint.reopenedForYou': ['reply'],
  'complaint.resolved': ['reopen'],
};

/** The names of the consumers' texts that say to call. */
function sayingCall(group, prefix = '') {
  // It serves as a string, a date and a request's facts alike.
  const any = Object.assign(new String(day(5)), { date: day(5), usesApp: false, helpline: '1334' });
  return Object.entries(group).flatMap(([name, say]) => {
    if (name === 'driver') return [];
    if (typeof say !== 'function') return sayingCall(say, `${name}.`);
    return /\bcall\b/i.test(say(any, any, any, any)) ? prefix + name : [];
  });
}

test('every text that says to call names something that the helpline can do', async () => {
  expect(sayingCall(texts).sort()).toEqual(Object.keys(asks).sort());

  const { agent, desk, caller, forCaller, ...world } = await start();
  const done = new Set();
  async function does(ask, method, path, body) {
    const result = await agent.ok(method, path, { ...forCaller, ...body });
    done.add(ask);
    return result;
  }
  async function booked(status) {
    const request = await desk.advance((await bookFor(agent, caller, { preferredDate: day(8) })).body, status);
    done.add('book');
    return `/requests/${request.id}`;
  }

  const waiting = await booked('pending');
  await does('correct', 'POST', `${waiting}/correct`, { note: 'Blue gate' });
  await does('postpone', 'POST', `${waiting}/postpone`, { preferredDate: day(9), slot: 'morning', reason: 'Away' });
  await does('cancel', 'POST', `${waiting}/cancel`);
  await does('disputeDelivered', 'POST', `${await booked('delivered')}/dispute`);
  const confirmed = await booked('delivered');
  await agent.ok('POST', `${confirmed}/confirm`, forCaller);
  await does('disputeConfirmed', 'POST', `${confirmed}/dispute`);
  const unanswered = await booked('delivered');
  await world.pass(DAY);
  await does('disputeClosed', 'POST', `${unanswered}/dispute`);
  await does('changeAddress', 'PATCH', `/addresses/${caller.defaultAddressId}`, { text: 'House 2' });

  await world.setCapacity(0);
  const { quoteId } = await agent.ok('POST', '/quotes', {
    ...forCaller,
    addressId: caller.defaultAddressId,
    tankerSize: 1000,
  });
  const entry = await does('joinList', 'POST', '/waitlist', { quoteId, slot: 'morning' });
  await does('leaveList', 'DELETE', `/waitlist/${entry.id}`);

  await world.admin.ok('POST', `/consumers/${caller.id}/suspend`, { reason: 'Reselling' });
  const { id } = await does('complain', 'POST', '/complaints', { category: 'other', text: 'That was not me.' });
  await does('reply', 'POST', `/complaints/${id}/replies`, { text: 'Nor was that.' });
  await desk.ok('POST', `/complaints/${id}/resolve`, { text: 'Looked into.' });
  await does('reopen', 'POST', `/complaints/${id}/reopen`);
  expect(done).toEqual(new Set(Object.values(asks).flat()));
});
