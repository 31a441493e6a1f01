// An administrator shares water out in a drought: classes, their tariffs, suspensions and the waiting list.
import { expect, test } from 'vitest';
import { HOUR } from '../../domain/time';
import { column, fillWaitlist } from '../support/adminScenes';
import { desktop, openApp, useChromium } from '../support/browser';
import { withClasses } from '../support/city';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';
import { pickDate } from '../support/writes/admin';

useChromium();

const classesOf = async (admin) => (await admin.ok('GET', '/city')).classes;

test('a city with one class rations it, and meets no class or waiting list anywhere else', async () => {
  const world = await startWorld();
  const admin = await world.admin();
  const { owner } = await world.trip('delivered');
  const app = await openApp(world.url, { as: admin, ...desktop });
  await app.sees("Today's load");
  await app.seesNo('Waiting list');
  await app.go('Reports');
  await app.tap('By day');
  await app.choose('By hydrant');
  await app.sees('Sakhi Hassan');
  await app.seesNo('Waiting now');
  await app.go('Tariffs');
  await app.tap(/NIPA.*1,000/);
  await app.sees('What residents would pay');
  await app.seesNo(/^Class$|All classes/);

  await app.go('Classes');
  await app.tap(/^Standard/);
  await app.seesNo(/Remove class|^Urgent/);
  await app.type('Days between loads', '400');
  await app.tap('Save');
  await app.tap('Change it now');
  await app.sees('Enter 0 to 365 days.');
  await app.type('Days between loads', '3');
  await app.tap('Save');
  await app.sees('For every consumer, the ration goes from none to 3 days between loads');
  await app.tap('Change it now');
  await app.seesNo('This holds for every consumer');
  expect((await owner.ok('GET', '/me')).nextDate).toBe('2027-01-07');

  await app.page.goto(`${world.url}/app/consumers/${owner.id}`);
  await app.sees('Change mobile');
  await app.seesNo('Change class');
});

test('classes are added, priced, given and removed, with their effects told first', async () => {
  const world = await startWorld({ city: withClasses });
  const check = inspector('classes');
  const admin = await world.admin();
  await world.addRows({ number: 'B1', class: 'shop' });
  const owner = await world.resident({ name: 'Amina Khan', existingConsumerNo: 'B1' });
  const app = await openApp(world.url, { as: admin, path: 'classes' });
  await check(app, 'list', 'Hospital');

  await app.tap('Add class');
  await app.type('Name', 'Mosque');
  await app.type('Code', 'Shop');
  await app.type('Days between loads', '2');
  await app.tap('Save');
  await check(app, 'form', 'Two classes are called "shop"');
  await app.type('Code', 'mosque');
  await app.tap(/^The default/, 'checkbox');
  await app.tap('Save');
  await check(app, 'question', 'moves from Household to Mosque, with its prices and 2 days between loads');
  await app.tap('Change it now');
  await app.seesNo('It pays the tariffs');
  expect((await classesOf(admin)).map(({ code }) => code)).toEqual(['mosque', 'home', 'shop', 'hospital']);

  await app.tap(/^Commercial/);
  await app.tap('Remove class');
  await app.tap('Remove class');
  await app.sees('Commercial cannot be removed: it has a tariff');
  await app.back();
  await app.tap(/^Household/);
  await app.tap('Remove class');
  await app.tap('Remove class');
  await app.seesNo(/^Household/);

  await app.go('Tariffs');
  await check(app, 'tariffs', 'Commercial');
  await app.tap(/NIPA.*1,000.*All classes/);
  await app.type('Base charge', '0');
  await app.sees('Not Commercial or Hospital, which have their own');
  await check(app, 'tariff', 'nobody is told to pay or collect');
  await app.tap('Save');
  await app.sees(/everyone of Mosque who books 1,000 gallons from NIPA[^]*Now: Rs 2,000[^]*After: Rs 0/);
  await app.tap('Change it now');
  await app.sees('Past (1)');
  await app.tap(/NIPA.*1,000.*Commercial/);
  await app.tap(/^Withdraw this class's own/, 'checkbox');
  await app.tap('Save');
  await check(app, 'withdrawal', /everyone of Commercial who[^]*Now: Rs 5,000[^]*After: Rs 0/);
  await app.tap('Change it now');
  await app.sees('Past (2)');

  await app.page.goto(`${world.url}/app/consumers/${owner.id}`);
  await app.sees(/^The default$/);
  await app.tap('Change class');
  await app.choose(/^Hospital/);
  await check(app, 'give', 'from their next booking');
  await app.tap('Save');
  await app.seesNo('from their next booking');
  await app.button('Change class').scrollIntoViewIfNeeded();
  await check(app, 'consumer', 'Given by an administrator');
  expect(await column(world, 'consumers', 'givenClass')).toEqual(['hospital']);
  await admin.ok('POST', `/consumers/${owner.id}/link`, { approve: true });
  await app.sees(/^Verified$/);
  await app.tap('Change class');
  await app.choose(/^None given/);
  await app.tap('Save');
  await app.sees('From the register');
  expect(await column(world, 'consumers', 'givenClass')).toEqual([null]);

  await app.page.goto(`${world.url}/app/changes`);
  await app.tap(/^Changed city/);
  await check(
    app,
    'record',
    'Mosque (the default, 2 days between loads), Household (3 days between loads), Commercial (no ration)',
  );
  await app.back();
  await app.sees('Class given: Hospital → none');
});

test('unmet demand is seen and moved, and a consumer is suspended', async () => {
  const world = await startWorld();
  const waiters = await fillWaitlist(world, [1000, 1000, 2000]);
  const check = inspector('waitlist');
  await world.pass(5 * HOUR);
  const app = await openApp(world.url, { as: await world.admin() });
  await app.sees('3 waiting');
  await check(app, 'overview', 'longest 5 hours');
  await app.go('Reports');
  await app.tap('By day');
  await app.choose('By hydrant');
  await app.role('button', 'NIPA, Waiting now: 3').waitFor();
  await check(app, 'report', 'Longest wait (hours)');
  await app.tap('NIPA, Waiting now: 3');
  await app.role('button', 'Move the waiting list').waitFor();
  await app.back();

  await app.go('Overview');
  await app.tap('3 waiting');
  await app.choose('Paused');
  await app.tap('Save');
  await check(app, 'paused', 'None of them is booked while it is paused');
  await app.tap('Move the waiting list');
  await app.choose('Sakhi Hassan');
  await check(app, 'move', 'Sakhi Hassan has no tanker');
  await app.tap('Move the waiting list');
  await app.sees('2 moved to Sakhi Hassan');
  await check(app, 'moved', '1 not moved, since Sakhi Hassan does not offer them their size');
  await app.tap('Done');
  await app.sees('1 on the waiting list');

  const reseller = waiters[2];
  await app.page.goto(`${world.url}/app/consumers/${reseller.id}`);
  await app.tap('Suspend');
  await app.type('Reason', 'Sold the water');
  await app.choose('Until a set day');
  await pickDate(app, 'Last day', 'Wed 10 Feb 2027');
  await check(app, 'suspend', 'They lose their place on the waiting list');
  await app.tap('Suspend consumer');
  await app.sees('Lift suspension');
  expect(await reseller.ok('GET', '/me')).toMatchObject({
    suspension: { reason: 'Sold the water', until: '2027-02-10' },
    waiting: null,
  });
  await app.tap('Lift suspension');
  await app.tap('Lift it');
  await check(app, 'lifted', 'The suspension is lifted');
  expect((await reseller.ok('GET', '/me')).suspension).toBeNull();

  await app.page.goto(`${world.url}/app/changes`);
  await app.sees('Lifted the suspension of consumer');
  await check(app, 'record', 'Moved the waiting list of hydrant NIPA');
  await app.tap(/^Suspended consumer/);
  await app.sees('Wed 10 Feb 2027');
  expect(app.errors).toEqual([]);
});

test('a new default that a hydrant has no tariff for is warned of', async () => {
  const world = await startWorld({
    city: (city) => (withClasses(city), (city.hydrants[1].tariffs[0].class = 'home')),
  });
  const app = await openApp(world.url, { as: await world.admin(), path: 'class?id=hospital', ...desktop });
  await app.tap(/^The default/, 'checkbox');
  await app.tap('Save');
  await app.sees('New requests of every consumer of Hospital come first in line');
  await app.sees('Hospital has no tariff at Sakhi Hassan, so they could not book there');
});
