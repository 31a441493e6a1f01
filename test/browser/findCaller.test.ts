import { expect, test } from 'vitest';
import { desktop, openApp, useChromium } from '../support/browser';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

const SEARCH = 'Mobile, consumer number or bill number';

test.each([
  ['phone', {}],
  ['desktop', desktop],
])(
  'a search by name says what can be searched, and a mobile from a link starts the form: %s',
  async (size, options) => {
    const world = await startWorld();
    await world.resident({ name: 'Sana Awan' });
    const app = await openApp(world.url, { as: await world.clerk(), ...options });
    await app.tap('Book for a caller');
    await app.type(SEARCH, 'Sana Awan');
    await inspector(size)(app, 'find-by-name', 'Names cannot be searched');
    await app.seesNo('Register caller');

    await app.type(SEARCH, 'tel:+923007654321');
    await app.tap('Register caller');
    expect(await app.field("Caller's mobile").inputValue()).toBe('+923007654321');
    expect(await app.field('Bill number (optional)').inputValue()).toBe('');
  },
);
