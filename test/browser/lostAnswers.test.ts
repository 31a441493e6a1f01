import { expect, test } from 'vitest';
import { openLinkedApp, useChromium } from '../support/browser';
import { pins } from '../support/city';
import { startWorld } from '../support/world';

useChromium();

/** Taps, and the service does it, but its answer and the news of it never arrive. */
async function tapUnanswered({ app, link }, name, meanwhile) {
  link.set('lose-answers', /^(?!GET)|^GET \/changes/);
  await app.tap(name);
  await app.sees('The service did not answer');
  await meanwhile?.();
  link.set('up');
  await app.seesNo('You are offline');
}

test('a retry files one complaint, and words changed since then are kept, to go in as a reply', async () => {
  const world = await startWorld();
  const phone = await openLinkedApp(world, { as: await world.resident() });
  const { app } = phone;
  await app.tab('Complaints');
  for (const [number, changed] of [['C-10001'], ['C-10002', 'It never came at all.']]) {
    await app.tap('New complaint');
    await app.choose('Late');
    await app.type('What happened?', 'It was late once more.');
    await tapUnanswered(phone, 'Send complaint');
    if (changed) await app.type('What happened?', changed);
    await app.tap('Send complaint');
    if (changed) {
      await app.sees('Your earlier try was saved: C-10002, "It was late once more."');
      await app.tap('Add as a reply');
    }
    await app.field('Your reply').waitFor();
    await app.sees(number);
    await app.back();
  }
  expect(await world.rows('complaints')).toHaveLength(2);
  expect(await world.rows('replies')).toMatchObject([{ complaintSeq: 2, text: 'It never came at all.' }]);
});

test('a booking whose answer is lost opens by itself, as one request', async () => {
  const world = await startWorld();
  const { app, link } = await openLinkedApp(world, { as: await world.resident() });
  await app.tap('Request tanker');
  await app.isEnabled('Confirm for Rs 2,700');
  link.set('lose-answers', /^(?!GET)|^GET \/changes/);
  await app.tap('Confirm for Rs 2,700');
  await app.sees('The service did not answer');
  link.set('up');
  await app.isEnabled('Cancel request');
  expect(await world.rows('requests')).toHaveLength(1);
});

test('Not received, sent again with other words, says what was saved and keeps them', async () => {
  const world = await startWorld();
  const phone = await openLinkedApp(world, { as: (await world.trip('delivered')).owner });
  const { app } = phone;
  await app.tap('Confirm or report');
  await app.tap('Not received');
  await app.type('What happened?', 'Nothing ever came.');
  await tapUnanswered(phone, 'Send complaint', () => app.type('What happened?', 'The driver sold it next door.'));
  await app.tap('Send complaint');
  await app.sees('with the complaint "Nothing ever came."');
  await app.tap('Add as a reply');
  await app.field('Your reply').waitFor();
  expect(await world.rows('replies')).toMatchObject([{ text: 'The driver sold it next door.' }]);
});

test.each([
  ['the same', 'Flat 3'],
  ['with other words', 'Flat 30'],
])('a new address sent again, %s, is one row', async (_name, text) => {
  const world = await startWorld();
  const phone = await openLinkedApp(world, { as: await world.resident() });
  const { app } = phone;
  await app.tab('Profile');
  await app.tap('Add address');
  await app.type('Address', 'Flat 3');
  await app.type('Label', 'Flat');
  await app.pinBySearch('Clifton');
  await tapUnanswered(phone, 'Save address');
  await app.type('Address', text);
  await app.tap('Save address');
  if (text !== 'Flat 3') {
    await app.sees('Your earlier try was saved: Flat, Flat 3.');
    await app.tap('Save address');
  }
  await app.sees('Consumer number');
  expect((await world.rows('addresses')).map((row) => row.text).sort()).toEqual([text, 'House 1, Street 2']);
});

test('an address whose deletion went unanswered stays deleted', async () => {
  const world = await startWorld();
  const owner = await world.resident();
  await owner.ok('POST', '/addresses', { label: 'Shop', text: 'Shop 4', ...pins.west });
  const phone = await openLinkedApp(world, { as: owner });
  const { app } = phone;
  await app.tab('Profile');
  await app.tap(/Shop 4/);
  await app.tap('Delete address');
  await tapUnanswered(phone, 'Delete address');
  await app.sees('This address has been deleted');
  expect([await app.role('button', 'Save address').count(), (await world.rows('addresses')).length]).toEqual([0, 1]);
});

test('the error of a cancel whose answer was lost goes when the cancel shows', async () => {
  const world = await startWorld();
  const phone = await openLinkedApp(world, { as: (await world.trip()).owner });
  await phone.app.tap('View details');
  await phone.app.tap('Cancel request');
  await tapUnanswered(phone, 'Cancel request');
  await phone.app.sees('Cancelled before dispatch');
  await phone.app.seesNo('The service did not answer');
});
