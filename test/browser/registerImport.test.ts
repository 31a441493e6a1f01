import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { limits } from '../../domain/limits';
import { desktop, openApp, useChromium } from '../support/browser';
import { inspector } from '../support/inspect';
import { workbook } from '../support/workbook';
import { startWorld } from '../support/world';

useChromium();

const register = workbook({
  Register: [
    ['Billing register'],
    ['Consumer No', 'Name', 'Mobile', 'Address', 'Arrears'],
    ['001', 'Ali Khan', 3001234567, 'House 14, Street 2, Block 7, near the water tower, Gulshan-e-Iqbal'],
    ['002', 'Sara Ahmed', '021-34567890', 'Flat 2'],
    ['003', 'Omar Farooq', '3.00123E+09', 'Plot 7'],
    ['004'],
    ...Array.from({ length: 1200 }, (_, index) => [{ value: 100 + index, format: '00000000' }, `Resident ${index}`]),
  ],
});

test.each([
  ['desk', desktop],
  ['phone', { colorScheme: 'dark' }],
])(
  'an admin chooses how a register is read, previews it, downloads its rows to mend and imports it: %s',
  async (look, options) => {
    const world = await startWorld();
    const [admin, check] = [await world.admin(), inspector(`register-${look}`)];
    await admin.ok('POST', '/register/import', 'Consumer No,Name\n001,Ali');
    const app = await openApp(world.url, { as: admin, ...options });
    async function choose(name, buffer) {
      const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(/^Choose (a|another) file/)]);
      await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
    }
    await app.go('Record of changes');
    await app.sees('Imported register');
    await app.go('Register');
    await check(app, 'start', 'Choose a CSV or Excel file');

    await choose('huge.csv', Buffer.alloc(limits.uploadBytes + 1));
    await app.sees('over 20 MB');
    await choose('page.xls', Buffer.from('<html><table>'));
    await app.sees('The file is a web page');

    async function pick(setting, option) {
      await app.tap(setting);
      await app.role('radio', option).click();
    }
    await choose('old.csv', Buffer.from('Zone,Clerk,Day\n"Bill, no",Payer,Phone\n900,Jos\xe9,03001112223', 'latin1'));
    await check(app, 'encoding', 'cannot be told apart');
    await pick('Encoding: choose', /English/);
    await pick('Header row: Line 2', /Line 1/);
    await app.sees('Choose from "Zone"');
    await pick('Header row: Line 1', /Line 2/);
    await check(app, 'question', 'Choose from "Bill, no"');
    await app.tap('Consumer No: choose');
    await check(app, 'headers', '03001112223');
    await app.role('radio', /Bill, no/).click();
    await pick('Name: choose', /Payer/);
    await pick('Mobile: Phone', 'Do not read it');
    await check(app, 'chosen', 'Mobile: not read');
    await app.tap('Import 1 row');
    await app.sees('Imported: 1 row added');
    expect(await world.rows('register')).toContainEqual(expect.objectContaining({ name: 'José', mobile: null }));

    await choose('January.xlsx', register);
    await check(app, 'preview', 'To add: 1,202');
    expect(await world.rows('register')).toHaveLength(2);
    const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Download 2 rows to mend')]);
    expect(download.suggestedFilename()).toBe('January-to-mend.csv');
    expect(readFileSync(await download.path(), 'utf8')).toMatch(
      /^\ufeff"Consumer No".*\r\n"004".*\r\n"003",.*,5,"Mobile is 3/,
    );
    await app.text('rounded it').scrollIntoViewIfNeeded();
    await check(app, 'rows', 'rounded it');

    await app.button('Import 1,203 rows').dblclick();
    await check(app, 'done', 'Imported: 1,202 rows added and 1 row changed.');
    expect(await world.rows('register')).toHaveLength(1204);
    await app.go('Record of changes');
    await app
      .role('button', /Imported register/)
      .nth(2)
      .waitFor();
    await app
      .role('button', /Imported register/)
      .first()
      .click();
    await app.sees('1202');
  },
);
