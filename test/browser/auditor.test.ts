// An auditor opens every screen of the administrator's by its address, and is offered nothing that writes.
import { expect, test } from 'vitest';
import { adminPaths } from '../../src/views/admin/routes';
import { disputedTrip, fillWaitlist } from '../support/adminScenes';
import { desktop, openApp, useChromium } from '../support/browser';
import { pins, withClasses } from '../support/city';
import { inspector } from '../support/inspect';
import { startWorld } from '../support/world';

useChromium();

const CLOSED = 'An auditor can read everything, and change nothing.';

/** The controls that only read: anything else fails the test. A table's or a list's row is told by its lines. */
const reading = [
  /^(Sign out|Close panel|Show more|Refresh|Download (CSV|every trip)|Call.*|Zoom (in|out)|Leaflet)$/,
  /^(All hydrants|Any day|All (kinds|categories|drivers)|Last 7 days|Not reached|Search.*|Mobile.* number)$/,
  /^(Fleet|Tariffs|Closures|Open their record|View (R-\d+|complaint|the evidence)|Print trip slip|NIPA|Sakhi Hassan)$/,
  /^\d+ (of \d+|requests?|complaints?|late|reopened|disputes?|waiting)$/,
  /^(Rs )?[\d,]+ (disputes? to rule on|new flags?|consumers? with no day to book|still to be handed in)$/,
  /^(By \w+|Today|Find a driver)$/,
  /^[^,]+, [\w ,()]+: /,
];

/** The names of all that can be pressed or typed in. It runs in the page. */
function controls() {
  const roles = ['button', 'radio', 'checkbox', 'switch'].map((role) => `[role=${role}]`);
  return [...document.querySelectorAll(['button', 'input', 'textarea', ...roles].join())]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => !element.matches('.leaflet-marker-icon:not(.leaflet-marker-draggable)'))
    .filter((element) => element.ariaLabel || element.role !== 'button' || !element.innerText.trim().includes('\n'))
    .map((element) => element.ariaLabel ?? element.innerText);
}

/** A city with one of everything, and for each screen its address and words that show it has loaded. */
async function busyCity() {
  const world = await startWorld({ city: withClasses });
  const admin = await world.admin();
  await world.addRows({ number: 'B1' });
  const { owner, request } = await world.trip('dispatched', { name: 'Amina Khan', existingConsumerNo: 'B1' });
  const disputed = (await disputedTrip(world)).request;
  const waiting = await (await world.resident({ pin: pins.west })).book();
  const complaint = (await owner.complain()).body;
  await fillWaitlist(world, [1000]);
  await admin.ok('PATCH', '/hydrants/nipa', { active: false });
  const key = await world.key('agent', 'Phone menu');
  const caller = await world.resident({ pin: pins.west });
  const unwanted = await caller.book();
  await key.ok('POST', `/requests/${unwanted.id}/cancel`, { consumerId: caller.id });
  const closure = await admin.ok('POST', '/closures', { from: '2027-01-04', to: '2027-01-09', notice: 'Repairs' });
  await admin.ok('POST', '/cash', { driverId: request.driverId, amount: 500 });
  const first = async (path) => (await admin.ok('GET', path)).items[0].id;
  const open = {
    Overview: ['overview', '1 waiting'],
    AllRequests: ['requests', request.requestNo],
    Request: [`requests/${request.id}`, 'Base charge'],
    AllComplaints: ['complaints', complaint.complaintNo],
    Complaint: [`complaints/${complaint.id}`, complaint.text],
    OutLong: ['out-long', 'No tanker has been out that long'],
    AllTankers: ['tankers', request.plateNo],
    Rulings: ['rulings', disputed.requestNo],
    Rule: [`rulings/${disputed.id}`, 'No tanker came to our gate.'],
    Flags: ['flags', 'marked it delivered with no code'],
    Flag: [`flags/${disputed.id}/${await first('/reports/flags')}`, 'Other flags on this request'],
    AllReports: ['reports?by=hydrant', 'Waiting now'],
    Figure: ['reports/booked?from=2027-01-04&to=2027-01-04', waiting.requestNo],
    CountedComplaints: ['counted-complaints?from=2027-01-04&to=2027-01-04', complaint.complaintNo],
    AllCash: ['cash?hydrantId=nipa', 'Handed in'],
    CashEntries: ['cash/handedIn?from=2027-01-04&to=2027-01-04', 'Hand-in'],
    Consumers: ['consumers', 'Consumers'],
    Consumer: [`consumers/${owner.id}`, complaint.complaintNo],
    Claims: ['claims', 'Amina Khan'],
    Claim: [`claims/${owner.id}`, 'Consumer number'],
    Hydrants: ['hydrants', 'East'],
    Hydrant: ['hydrant?id=nipa', '1 on the waiting list'],
    HydrantFleet: ['fleet?hydrantId=nipa', request.plateNo],
    Closures: ['closures', 'Repairs'],
    Closure: [`closure?id=${closure.id}`, 'open requests affected'],
    Zones: ['zones', 'Sakhi Hassan'],
    Zone: [`zone?id=${await first('/zones')}`, '4 corners'],
    Tariffs: ['tariffs', 'Commercial'],
    Tariff: [`tariff?id=${await first('/tariffs')}`, 'What residents would pay'],
    Classes: ['classes', 'Hospital'],
    Class: ['class?id=hospital', 'Days between loads'],
    Staff: ['staff', 'NIPA desk'],
    StaffMember: [`member?id=${await first('/staff')}`, 'Mobile'],
    Keys: ['keys', 'Phone menu'],
    Key: [`key?id=${key.id}`, 'Finds any caller'],
    City: ['city', 'Asia/Karachi'],
    Audit: ['changes', `Cancelled request ${unwanted.requestNo} for a caller`],
    AuditEntry: [`change?id=${await first('/audit')}`, 'After'],
  };
  return { world, open, pending: waiting };
}

test('an auditor reads every screen, finds no control that writes, and is refused nothing', async () => {
  const { world, open, pending } = await busyCity();
  const check = inspector('auditor');
  const app = await openApp(world.url, { as: await world.member('auditor'), ...desktop });
  const faults = [];
  app.page.on('response', (answer) => {
    const call = `${answer.request().method()} ${answer.url()}`;
    if (answer.status() >= 400 || !call.startsWith('GET')) faults.push(`${call}: ${answer.status()}`);
  });
  async function visit(name, path, words) {
    await app.page.goto(`${world.url}/app/${path}`);
    // Other tests inspect the screens that an administrator sees too.
    await (path.includes('?id=') || name === 'City' ? check(app, name, words) : app.sees(words));
    await expect.poll(() => app.role('progressbar').count()).toBe(0);
    const writing = (await app.page.evaluate(controls)).filter((label) => !reading.some((one) => one.test(label)));
    expect.soft(writing, path).toEqual([]);
  }

  for (const [name, [path, words]] of Object.entries(open)) await visit(name, path, words);
  await visit('pending', `requests/${pending.id}`, 'Base charge');
  // Every other screen is closed, and so is each record's with no id, which would add one.
  for (const [name, address] of Object.entries(adminPaths)) {
    const path = (address.path ?? address).replace(/:\w+/g, 'close');
    if (!open[name] || open[name][0].includes('?id=')) await visit(name, path, CLOSED);
  }
  expect(await app.role('link', 'Register').count()).toBe(0);
  expect(faults).toEqual([]);
}, 300_000);
