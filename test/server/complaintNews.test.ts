import { expect, test } from 'vitest';
import { HOUR } from '../../domain/time';
import { sms } from '../support/providers';
import { startWorld } from '../support/world';

async function filed() {
  const world = await startWorld();
  const [owner, desk] = [await world.resident(), await world.clerk()];
  const complaint = (await owner.complain()).body;
  const act = (person, action, body) => person.ok('POST', `/complaints/${complaint.id}/${action}`, body);
  /** The count on the tab, the mark on the row, and the replies that are marked. */
  async function newTo(person) {
    const { isNew, replies } = await person.get(`/complaints/${complaint.id}`);
    return [
      (await person.get('/me')).newComplaints,
      isNew,
      replies.flatMap((reply) => (reply.isNew ? reply.text : [])),
    ];
  }
  return { ...world, owner, desk, complaint, act, newTo };
}

test('each side is shown what the other has added since it last read', async () => {
  const { owner, desk, act, newTo, admin } = await filed();
  expect([await newTo(owner), await newTo(desk)]).toEqual([
    [0, false, []],
    [1, true, []],
  ]);
  const { version } = await act(desk, 'replies', { text: 'One' });
  await act(desk, 'replies', { text: 'Two' });
  expect([await newTo(owner), await newTo(desk)]).toEqual([
    [1, true, ['One', 'Two']],
    [0, false, []],
  ]);

  for (const shown of [version, 1, 99]) await act(owner, 'read', { version: shown });
  expect(await newTo(owner)).toEqual([1, true, ['Two']]);
  expect(await act(owner, 'read', { version: version + 1 })).toMatchObject({ isNew: false, version: version + 1 });

  await act(desk, 'resolve', { text: 'Done' });
  await act(owner, 'reopen');
  await act(await admin(), 'replies', { text: 'From head office' });
  expect(await newTo(desk)).toEqual([1, true, ['From head office']]);
});

test('a resolved or closed complaint is texted in one part, and a reply is not', async () => {
  const world = await filed();
  const { desk, act } = world;
  await act(desk, 'replies', { text: 'We are looking into it.' });
  await act(desk, 'resolve', { text: `We’ve spoken to the driver.\n${'It will not happen again. '.repeat(10)}` });
  await act(await world.admin(), 'close', { reason: 'Settled' });
  await world.runJobs();
  const texts = world.providers.textsAbout(world.complaint);
  expect(texts).toEqual([
    expect.stringMatching(
      /^Complaint C-10001 is resolved: "We've spoken to the driver. It will .*\.\.\." You can reopen/,
    ),
    'Complaint C-10001 is closed by the utility. Reason: Settled',
  ]);
  expect(texts[0].length).toBeLessThanOrEqual(160);
});

test("a complaint's text replaces no request's, and does not go out once it is untrue", async () => {
  const world = await filed();
  const { owner, desk, act, providers } = world;
  const request = await owner.book();
  providers.answers.sms = sms.noCredit;
  await desk.act(request, 'accept');
  await act(desk, 'resolve', { text: 'Done' });
  await world.runJobs();
  await act(owner, 'reopen');
  providers.answers.sms = sms.accepted;
  await world.pass(HOUR);
  expect([providers.textsAbout(request).length, providers.textsAbout(world.complaint)]).toEqual([1, []]);
});
