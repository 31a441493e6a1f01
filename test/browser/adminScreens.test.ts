// Visits every screen of the administrator's, wide and narrow.
import { expect, test } from 'vitest';
import { desktop, openApp, useChromium } from '../support/browser';
import { pins } from '../support/city';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

test.each([
  ['desk', desktop],
  ['phone', { colorScheme: 'dark' }],
])(
  'every screen passes axe and clips nothing: %s',
  async (look, options) => {
    const world = await startWorld({ city: (city) => (city.hydrants[0].dailyCapacity = 20) });
    const check = inspector(`admin-${look}`);
    for (let count = 0; count < 14; count++) {
      const owner = await world.resident({
        pin: count % 4 === 3 ? pins.west : pins.east,
        name: `Sample resident ${count + 1}`,
      });
      await owner.book({ preferredDate: count % 2 ? '2027-01-04' : '2027-01-05' });
      if (count < 2) await owner.complain();
    }
    await world.trip('dispatched');
    const app = await openApp(world.url, { as: await world.admin(), ...options });
    async function visit(screen, words, step) {
      await step?.();
      await check(app, screen, words);
    }

    await visit('overview', '12 requests');
    if (look === 'phone') await visit('menu', 'Record of changes', () => app.tap('Menu')).then(() => app.tap('Back'));
    await visit('requests', 'R-100002', () => app.go('Requests'));
    await visit('request', 'Base charge', () => app.tap(/R-100001/));
    await app.back();
    await visit('selected', '15 selected', () => app.tap('Select all', 'checkbox'));
    await visit('reassign', 'To which hydrant', () => app.tap('Reassign'));
    await app.back();
    await app.tap('Postpone');
    await visit('postpone', 'Morning', () => app.choose('Fri 8 Jan'));
    await app.type('Reason', 'Low pressure');
    await visit('result', '14 requests postponed', () => app.tap('Postpone 14 requests'));
    await app.tap('Done');

    await visit('complaints', 'C-10002', () => app.go('Complaints'));
    await visit('complaint', 'Reply and resolve', () => app.tap(/C-10001/));
    await visit('complaint-move', 'To which hydrant', () => app.tap('Reassign'));
    await app.back();
    await app.back();

    await visit('hydrants', 'Zones served', () => app.go('Hydrants'));
    await app.tap(/^NIPA/);
    await app.choose('Paused');
    await visit('hydrant', 'open requests affected', () => app.tap('Save'));
    await visit('fleet', 'Add tanker', () => app.tap('Fleet'));
    await app.back();
    await app.tap('Closures');
    await app.tap('Add closure');
    await visit('calendar', 'January 2027', () => app.role('group', 'Last day').getByRole('button').click());
    await app.tap('Fri 8 Jan 2027');
    await visit('closure-form', 'First day', () => app.type('Notice', 'Closed for repairs'));
    await visit('closure', 'open requests affected', () => app.tap('Save'));
    await app.back();

    await app.go('Zones');
    await visit('zones', 'Served by Sakhi Hassan', () => app.tapMap(0.48, 0.65));
    await visit('zone', '4 corners', () => app.tap(/^East/));
    await app.back();
    await visit('zone-import', 'Choose a file', () => app.tap('Import zones'));
    await app.back();

    await visit('tariffs', 'In force (3)', () => app.go('Tariffs'));
    await visit('tariff', 'What residents would pay', () => app.tap(/NIPA.*1,000/));
    await app.back();
    await visit('staff', 'Hassan desk', () => app.go('Staff'));
    await visit('member', 'signs them out', () => app.tap(/Hassan desk/));
    await app.choose('Administrator');
    await visit('factor', 'Or type this key', () => app.tap('Save'));
    await app.tap('It has been scanned', 'checkbox');
    await app.tap('Done');
    await visit('city', 'Bounds', () => app.go('City'));
    await visit('audit', 'Changed staff Hassan desk', () => app.go('Record of changes'));
    await visit('audit-entry', 'Before', () => app.tap(/Changed hydrant NIPA/));
    expect(app.errors).toEqual([]);
  },
  300_000,
);
