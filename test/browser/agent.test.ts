// An agent answers the helpline for the whole city.
import { expect, test } from 'vitest';
import { desktop, openApp, useChromium } from '../support/browser';
import { HASSAN_DESK } from '../support/city';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

const SEARCH = 'Mobile, consumer number or bill number';
const MOBILE = '+923451112233';

test.each([
  ['phone', {}],
  ['desk', desktop],
])('an agent does all for a caller at two hydrants, each thing in at most 4 clicks: %s', async (look, options) => {
  const world = await startWorld();
  const check = inspector(`agent-${look}`);
  const app = await openApp(world.url, { as: await world.member('agent', 'Sana Mir'), ...options });
  const refused = [];
  app.page.on('response', (answer) => answer.status() >= 400 && refused.push(`${answer.status()} ${answer.url()}`));

  const clicks = {};
  /** Starts from the search's result, so that opening the caller's page counts as a click too. */
  async function counted(name, steps) {
    while (!(await app.field(SEARCH).count()) || (await app.role('button', /^(Back|Close panel)$/).count()))
      await app.back();
    app.taps = 0;
    await app.tap(/^Chand Bibi/);
    await steps();
    clicks[name] = app.taps;
  }
  const stored = async (requestNo) =>
    (await world.rows('requests')).find(({ seq }) => `R-${100000 + seq}` === requestNo);

  await check(app, 'start', 'Who is calling?');
  await app.seesNo(/^(Queue|Fleet|Reports|Claims)/);
  await app.type(SEARCH, '0345 1112233');
  await app.tap('Register caller');
  await app.type("Caller's name", 'Chand Bibi');
  await app.type('Address', 'Flat 3, Rabia City');
  await app.pinBySearch('Gulshan-e-Iqbal');
  await app.tap('Register caller');
  await check(app, 'new', 'Has never signed in');
  await app.tap('Add address');
  await app.type('Address', 'Shop 12, Boat Basin');
  await app.type('Label', 'Shop');
  await app.pinBySearch('Clifton');
  await app.tap('Save address');
  await app.button(/^Shop/).waitFor();

  await (await world.resident()).book({ preferredDate: '2027-01-04', slot: 'morning' });
  await counted('book', async () => {
    await app.tap('Book a tanker');
    await app.tap(/^Confirm for/);
    await check(app, 'request', '1 request ahead in line');
  });
  await counted('correct', async () => {
    await check(app, 'waiting', '1 request ahead in line');
    await app.sees('NIPA hydrant');
    await app.tap('Correct');
    await app.type('Address', 'Flat 8, Rabia City');
    await app.tap('Correct R-100002');
    await app.sees('Flat 8, Rabia City');
  });
  await counted('editAddress', async () => {
    await app.tap(/^Home/);
    await app.type('Address', 'Flat 9, Rabia City');
    await app.tap('Save address');
    await check(app, 'offer', 'R-100002 still says: Flat 8, Rabia City');
    await app.tap('Correct R-100002');
    await app.button('Cancel request').waitFor();
    await app.seesNo('Flat 8, Rabia City');
  });
  await counted('postpone', async () => {
    await app.tap('Postpone');
    await app.choose('Thu 7 Jan');
    await app.type('Reason', 'She is away');
    await app.tap(/^Move to Thu 7 Jan/);
    await app.button('Cancel request').waitFor();
    await app.sees(/^Thu 7 Jan/);
  });
  await counted('cancel', async () => {
    await app.tap('Cancel request');
    await check(app, 'cancel', 'Cancel R-100002 for the caller?');
    await app.tap('Cancel request');
    await app.sees(/^Cancelled$/);
  });
  await counted('rebook', async () => {
    await app.tap('Book a tanker');
    await app.choose(/^Shop/);
    await app.sees('Sakhi Hassan');
    await app.tap(/^Confirm for/);
    await app.sees('Next in line');
  });

  const hassan = await world.clerk(HASSAN_DESK);
  const second = await stored('R-100003');
  await hassan.advance(second, 'delivered');
  await counted('confirm', async () => {
    await check(app, 'delivered', 'Confirm received');
    await app.tap('Confirm received');
    await app.sees('Does the caller say that R-100003 came?');
    await app.tap('Confirm received');
    await app.seesNo('Confirm received');
    await app.button('Book a tanker').waitFor();
  });
  await counted('dispute', async () => {
    await app.tap('Not received');
    await app.tap('Send complaint');
    await check(app, 'disputed', /^C-10001/);
  });

  const [complaint] = await world.rows('complaints');
  await hassan.ok('POST', `/complaints/${complaint.id}/resolve`, { text: 'The driver says that he came.' });
  await counted('reopen', async () => {
    await app.tap(/^Not delivered/);
    await app.sees('The driver says that he came.');
    await app.type("The caller's words", 'Nobody came at all.');
    await check(app, 'resolved', 'Reopen for the caller');
    await app.tap('Reopen for the caller');
    await app.sees('Taken down by Sana Mir');
  });
  await counted('reply', async () => {
    await app.tap(/^Not delivered/);
    await app.type("The caller's words", 'The tank is still dry.');
    await app.tap("Add the caller's words");
    await expect.poll(() => app.text('Taken down by Sana Mir').count()).toBe(2);
  });
  await counted('removeAddress', async () => {
    await app.tap(/^Shop/);
    await app.tap('Delete address');
    await app.tap('Delete address');
    await app.button('Book a tanker').waitFor();
    await app.seesNo(/^Shop$/);
  });

  expect(clicks).toEqual({
    book: 3,
    correct: 3,
    editAddress: 4,
    postpone: 4,
    cancel: 3,
    rebook: 4,
    confirm: 3,
    dispute: 3,
    reopen: 3,
    reply: 3,
    removeAddress: 4,
  });
  expect(await stored('R-100002')).toMatchObject({ status: 'cancelled', addressSnapshot: 'Flat 9, Rabia City' });
  expect(await hassan.read(second)).toMatchObject({ closeReason: 'disputed', consumer: { mobile: MOBILE } });
  expect(await hassan.get(`/complaints/${complaint.id}`)).toMatchObject({ reopenedAt: expect.any(String) });

  // A page's own address opens it, with the search behind it.
  await app.page.reload();
  await app.sees('Flat 9, Rabia City');
  await app.back();
  await app.sees('Who is calling?');
  expect(refused).toEqual([]);
  expect(app.errors).toEqual([]);
});
