import { expect, test } from 'vitest';
import { DAY } from '../../domain/time';
import { desktop, openApp, openLinkedApp, useChromium } from '../support/browser';
import { addsUpTo, agreesWithFile, download, shows } from '../support/figures';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

/** Two drivers are called Aslam. The first took one trip of Rs 2,700 on Monday, and two on Tuesday, of which one is void. */
async function twoAslams() {
  const world = await startWorld();
  const desk = await world.clerk();
  const hire = () => desk.ok('POST', '/fleet/drivers', { name: 'Aslam', phone: world.newMobile() });
  const driver = await hire();
  const namesake = await hire();
  async function deliver() {
    const request = await desk.advance(await (await world.resident()).book(), 'accepted');
    await desk.ok('POST', `/requests/${request.id}/dispatch`, { ...desk.crew.anyway, driverId: driver.id });
    return desk.ok('POST', `/requests/${request.id}/deliver`, {});
  }
  await deliver();
  await world.pass(DAY);
  await deliver();
  const voided = await deliver();
  const admin = await world.admin();
  await admin.ok('POST', `/requests/${voided.id}/rule`, { stands: false, reason: 'It never came' });
  return { world, desk, admin, driver, namesake, row: `Aslam ${driver.phone}` };
}

const handInFor = (app, row) => app.role('group', row).getByRole('button', { name: 'Hand in' }).click();

test.each([
  ['phone', {}],
  ['desk', desktop],
])('a clerk takes a hand-in in three clicks, reverses it, and each figure adds up: %s', async (look, options) => {
  const { world, desk, driver, namesake, row } = await twoAslams();
  const check = inspector(`cash-${look}`);
  const app = await openApp(world.url, { as: desk, ...options });
  await app.tab(/Cash/);
  await shows(app, row, { Opening: '2,700', Charged: '5,400', Adjusted: '-2,700', 'Handed in': '0', Balance: '5,400' });
  await check(app, 'book', namesake.phone);
  await handInFor(app, row);
  await app.field('Amount (Rs)').waitFor();
  await app.page.keyboard.type('54,000');
  await check(app, 'hand-in', 'That is Rs 48,600 more than he owes.');
  await app.type('Amount (Rs)', '0');
  await app.tap('Record hand-in');
  await app.sees('Enter a whole amount, such as 1300.');
  await app.type('Amount (Rs)', '5000');
  await app.button('Record Rs 5,000').dblclick();
  await check(app, 'receipt', 'The hand-in is recorded.');
  await app.sees('Rs 400');
  await app.tap('Done');
  await shows(app, row, { 'Handed in': '5,000', Balance: '400' });
  await shows(app, `Aslam ${namesake.phone}`, { Balance: '0' });

  const { items } = await desk.ok('GET', '/cash');
  expect(items.find(({ driverId }) => driverId === driver.id)).toMatchObject({ handedIn: 5000, balance: 400 });
  const file = await download(app, 'Download CSV');
  expect(file.name).toBe('cash-NIPA-2027-01-05-to-2027-01-05.csv');
  await agreesWithFile(
    app,
    row,
    file.rows.find(({ Phone }) => Phone.includes(driver.phone)),
  );
  await agreesWithFile(app, 'Total', file.rows.at(-1));

  for (const [figure, amount] of [
    ['Charged', '5,400'],
    ['Adjusted', '-2,700'],
    ['Balance', '400'],
  ]) {
    await app.tap(`${row}, ${figure}: ${amount}`);
    await addsUpTo(app, `Rs ${amount}`);
    if (figure !== 'Balance') await app.back();
  }
  await check(app, 'balance', 'Opening, which the sum includes');
  await app.tap('Opening: Rs 2,700');
  await addsUpTo(app, 'Rs 2,700');
  await app.back();
  await app.tap('Reverse');
  await app.type('Reason', 'It was the other Aslam');
  await check(app, 'reversal', 'Rs 5,000');
  await app.tap('Reverse hand-in');
  await app.sees('Reversed');
  await addsUpTo(app, 'Rs 5,400');
  await app.back();

  await app.tap('Today');
  await app.choose('Yesterday');
  await shows(app, row, { Opening: '0', Charged: '2,700', Adjusted: '0', Balance: '2,700' });
  await app.type('Find a driver', namesake.phone.replace('+92', '0'));
  await app.seesNo(driver.phone);
  await app.sees(namesake.phone);
  // The browser logs the refusal of an amount of 0.
  expect(app.errors).toEqual([expect.stringContaining('422')]);
});

test('an admin picks a hydrant, hears of a colleague, and cannot record a lost hand-in twice by changing it', async () => {
  const { world, desk, admin, driver, row } = await twoAslams();
  const { app, link } = await openLinkedApp(world, { as: admin, ...desktop });
  await app.go('Cash');
  await app.sees('Choose a hydrant to record a hand-in.');
  await app.tap('All hydrants');
  await app.choose('NIPA');
  await handInFor(app, row);
  await app.type('Amount (Rs)', '1000');
  await desk.ok('POST', '/cash', { driverId: driver.id, amount: 400 });
  await inspector('cash-admin')(app, 'hand-in', /NIPA desk has just recorded Rs 400 from this driver/);

  link.set('lose-answers', /^POST \/cash|^GET \/changes/);
  await Promise.all([
    app.page.waitForEvent('requestfailed', (call) => call.method() === 'POST'),
    app.tap('Record Rs 1,000'),
  ]);
  await app.type('Amount (Rs)', '1500');
  link.set('up');
  await app.tap('Record Rs 1,500');
  await app.sees(/Your earlier try was saved, and your change was not/);
  expect((await desk.ok('GET', '/cash')).total).toMatchObject({ handedIn: 1400, balance: 4000 });
});

test("Overview's cash to be handed in is on the Cash screen too, where a credit lowers the balance", async () => {
  const { world, desk, admin, namesake } = await twoAslams();
  await desk.ok('POST', '/cash', { driverId: namesake.id, amount: 300 });
  const app = await openApp(world.url, { as: admin });
  await app.tap(/^Rs 5,400 still to be handed in/);
  await inspector('cash-admin')(app, 'credit', 'The balance is 5,400 still to be handed in, less 300 in credit.');
  await shows(app, 'Total', { Balance: '5,100' });
});
