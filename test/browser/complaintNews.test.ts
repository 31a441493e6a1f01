import { expect, test } from 'vitest';
import { desktop, openApp, openLinkedApp, useChromium } from '../support/browser';
import { startDemo } from '../support/demo';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

const check = inspector('news-phone');
const marks = (app) => app.text(/^New$/).count();
const readCalls = (link) => link.calls.filter((call) => call.endsWith('/read'));

async function filed() {
  const world = await startWorld();
  const [owner, desk] = [await world.resident(), await world.clerk()];
  const path = `/complaints/${(await owner.complain()).body.id}`;
  const say = (who, text) => who.ok('POST', `${path}/replies`, { text });
  const isNewTo = async (who) => (await who.get(path)).isNew;
  return { world, owner, desk, say, isNewTo };
}

/** Whether the words are in the window, and under nothing. */
const isInSight = (app, words) =>
  app.text(words).evaluate((element) => {
    const { x, y } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + 2, y + 2));
  });

const setVisibility = (app, value) =>
  app.page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test('each side sees what the other wrote as new, until it has opened it', async () => {
  const { world, owner, desk, isNewTo } = await filed();
  const [resident, clerk] = [await openApp(world.url, { as: owner }), await openApp(world.url, { as: desk })];
  await resident.tab('Complaints');
  await clerk.tab('New: 1, Complaints');
  await check(clerk, 'clerk-list', /^New$/);
  await clerk.tap(/New.*C-10001/);
  await clerk.type('Your reply', 'We are asking the driver.');
  await clerk.tap('Send reply');
  await clerk.sees('In progress');
  await clerk.back();
  await clerk.role('tab', 'Complaints').waitFor();
  await clerk.seesNo(/^New$/);

  await resident.role('tab', 'New: 1, Complaints').waitFor();
  await check(resident, 'resident-list', /^New$/);
  await resident.tap(/New.*C-10001/);
  await expect.poll(() => isNewTo(owner)).toBe(false);
  await check(resident, 'thread', 'We are asking the driver.');
  expect(await marks(resident)).toBe(1);
  await resident.back();
  await resident.role('tab', 'Complaints').waitFor();
  await resident.seesNo(/^New$/);
  await resident.tap(/C-10001/);
  await resident.sees('We are asking the driver.');
  expect(await marks(resident)).toBe(0);
  expect([...resident.errors, ...clerk.errors]).toEqual([]);
});

test('a long thread opens at its first new reply, and once read at its last', async () => {
  const { world, owner, desk, say } = await filed();
  for (let count = 1; count <= 8; count++) await say(desk, `Earlier answer ${count}.`);
  await say(owner, 'I am still waiting.');
  for (let count = 1; count <= 9; count++) await say(desk, `Later answer ${count}.`);
  const app = await openApp(world.url, { as: owner });
  await app.tab('New: 1, Complaints');
  await app.tap(/C-10001/);
  await expect.poll(() => isInSight(app, 'Later answer 1.')).toBe(true);
  await check(app, 'long-thread', 'Later answer 9.');
  expect([await marks(app), await isInSight(app, 'Later answer 9.')]).toEqual([9, false]);
  await app.back();
  await app.seesNo(/^New$/);
  await app.tap(/C-10001/);
  await expect.poll(() => isInSight(app, 'Later answer 9.')).toBe(true);
});

test('a reply that comes while the app is behind another is read only on coming back', async () => {
  const { world, owner, desk, say, isNewTo } = await filed();
  await world.runJobs();
  const { app, link } = await openLinkedApp(world, { as: owner });
  await app.tab('Complaints');
  await app.tap(/C-10001/);
  await app.field('Your reply').waitFor();
  // The call that is already waiting brings the reply.
  await expect.poll(() => link.calls).toContainEqual(expect.stringContaining('wait=true'));
  await setVisibility(app, 'hidden');
  await say(desk, 'He had a puncture.');
  await app.sees('He had a puncture.');
  expect(await isNewTo(owner)).toBe(true);
  await setVisibility(app, 'visible');
  await expect.poll(() => isNewTo(owner)).toBe(false);
  expect(readCalls(link)).toHaveLength(1);
});

test('a reply is not read while another screen covers its thread', async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip();
  const path = `/complaints/${(await owner.complain({ requestId: request.id })).body.id}`;
  const app = await openApp(world.url, { as: owner });
  await app.tab('Complaints');
  await app.tap(/C-10001/);
  await app.tap('Request R-100001');
  await app.sees('Progress');
  await desk.ok('POST', `${path}/replies`, { text: 'It leaves at noon.' });
  await app.page.getByText('It leaves at noon.').waitFor({ state: 'attached' });
  expect((await owner.get(path)).isNew).toBe(true);
  await app.back();
  await expect.poll(async () => (await owner.get(path)).isNew).toBe(false);
});

test('a failure to mark it read shows nothing, and is tried again only on the next visit', async () => {
  const { world, owner, desk, say, isNewTo } = await filed();
  await say(desk, 'We are asking the driver.');
  const app = await openApp(world.url, { as: owner, serviceWorkers: 'block' });
  let tries = 0;
  await app.context.route('**/read', (route) => (++tries === 1 ? route.abort() : route.continue()));
  await app.tab('New: 1, Complaints');
  await app.tap(/C-10001/);
  await expect.poll(() => tries).toBe(1);
  await app.isEnabled('Send reply');
  await check(app, 'unmarked', 'We are asking the driver.');
  expect([tries, await app.role('alert').count(), await isNewTo(owner)]).toEqual([1, 0, true]);
  await app.back();
  await app.tap(/New.*C-10001/);
  await expect.poll(() => isNewTo(owner)).toBe(false);
});

test.each([
  ['phone', {}],
  ['desktop', desktop],
])("on a %s, an admin sees the hydrant's marks and leaves them", async (look, size) => {
  const { world, owner, desk, say, isNewTo } = await filed();
  await say(owner, 'Nobody has answered.');
  const { app, link } = await openLinkedApp(world, { as: await world.admin(), ...size });
  await app.go('Complaints');
  await inspector(`news-${look}`)(app, 'admin-table', /^New$/);
  await app.tap(/C-10001.*New/);
  await inspector(`news-${look}`)(app, 'admin-thread', 'Nobody has answered.');
  expect([readCalls(link), await isNewTo(desk)]).toEqual([[], true]);
});

test('the demo shows the pushes about a request and a complaint, and all of them at sign-in', async () => {
  const demo = await startDemo();
  const [resident, clerk] = [await demo.openAs('Sample resident'), await demo.openAs('NIPA desk')];
  await resident.tap('Request tanker');
  await resident.tap(/^Confirm for/);
  const requestNo = await resident.text(/^R-\d+$/).innerText();
  const push = new RegExp(`^Request ${requestNo}: `);
  await clerk.tap(new RegExp(requestNo));
  await clerk.tap('Accept');
  await resident.sees('Pushes that would have gone out');
  await resident.sees(push);

  await resident.tap('Complain');
  await resident.choose('Late');
  await resident.type('What happened?', 'The tanker is hours late.');
  await resident.tap('Send complaint');
  const complaintNo = /C-\d+/.exec(await resident.text(/^C-\d+/).innerText())[0];
  const reply = new RegExp(`^Complaint ${complaintNo}: `);
  await clerk.back();
  await clerk.tab('New: 1, Complaints');
  await clerk.tap(new RegExp(complaintNo));
  await clerk.type('Your reply', 'It is on its way.');
  await clerk.tap('Reply and resolve');
  await resident.sees(reply);
  await resident.seesNo(push);
  await resident.text('Pushes that would have gone out').scrollIntoViewIfNeeded();
  await check(resident, 'demo', 'It is on its way.');

  const visitor = await openApp(demo.url);
  await visitor.sees(push);
  await visitor.sees(reply);
});
