// An administrator lets programs and other kinds of staff in.
import { expect, test } from 'vitest';
import { openApp, useChromium } from '../support/browser';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

test("a key's token is shown once and works until it is removed, and staff get the new roles", async () => {
  const world = await startWorld();
  const check = inspector('keys');
  const permissions = ['clipboard-read', 'clipboard-write'];
  const app = await openApp(world.url, { as: await world.admin(), path: 'keys', permissions });
  await check(app, 'none', 'No keys');
  await app.tap('Add key');
  await app.type('Name', 'Billing system');
  await app.choose(/^Auditor/);
  await check(app, 'form', 'changes nothing');
  await app.tap('Save');
  await app.tap('Copy token');
  await check(app, 'token', 'Copied.');
  const token = await app.page.evaluate('navigator.clipboard.readText()');
  const statusWithKey = async () =>
    (await fetch(`${world.url}/overview`, { headers: { authorization: `Bearer ${token}` } })).status;
  expect(await statusWithKey()).toBe(200);
  await app.back();
  await app.sees('Leave before it is stored?');
  await app.tap('Go back');
  await app.tap('I have stored it', 'checkbox');
  await app.tap('Done');

  await world.key('agent', 'Phone menu');
  await check(app, 'list', 'Phone menu');
  await app.tap(/^Billing system/);
  await check(app, 'saved', 'Its token was shown once');
  await app.seesNo(token);
  expect(await app.page.evaluate('JSON.stringify([localStorage, sessionStorage])')).not.toContain(token);
  await app.tap('Remove key');
  await app.tap('Remove key');
  await app.seesNo('Billing system');
  expect(await statusWithKey()).toBe(401);

  await app.go('Staff');
  async function addStaff(name, role) {
    await app.tap('Add staff');
    await app.type('Name', name);
    await app.type('Mobile', world.newMobile());
    await app.choose(role);
  }
  await addStaff('Helpline one', 'Agent');
  await check(app, 'agent', 'Answers the helpline');
  await app.tap('Save');
  await app.role('button', /^Helpline one.*Agent/).waitFor();
  await addStaff('Audit office', 'Auditor');
  await app.tap('Save');
  await app.sees('Audit office must scan this');
  await app.tap('It has been scanned', 'checkbox');
  await app.tap('Done');
  await app.tap(/^Audit office/);
  await app.sees('New second factor');
  await app.back();

  await app.go('Record of changes');
  await app.sees('Removed key Billing system');
  expect(app.errors).toEqual([]);
});
