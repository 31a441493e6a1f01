import { test } from 'vitest';
import { openApp, useChromium } from '../support/browser';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

test("a browser in another time zone shows the city's times, and the year of last year's complaint", async () => {
  const world = await startWorld();
  world.setTime('2026-12-30T20:15:00Z');
  const owner = await world.resident();
  await owner.complain();
  world.setTime('2027-01-04T04:00:00Z');
  await owner.complain();

  const app = await openApp(world.url, { as: owner, timezoneId: 'America/Los_Angeles' });
  await app.tab(/Complaints$/);
  await app.sees(/4 Jan, 9:00\sam/);
  await inspector('light')(app, 'city-clock', /31 Dec 2026, 1:15\sam/);
  await app.tap(/C-10001/);
  await app.sees(/You · 31 Dec 2026, 1:15\sam/);
});
