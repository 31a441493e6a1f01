import { expect, test } from 'vitest';
import { useChromium } from '../support/browser';
import { startDemo } from '../support/demo';

useChromium();

test('the demo: a newcomer books in 3 taps, dispatches in 7 and confirms, with no console error', async () => {
  const demo = await startDemo();
  const [resident, clerk] = [await demo.openAs('Sample resident'), await demo.openAs('NIPA desk')];
  await clerk.sees('No pending requests');

  await resident.tap('Request tanker');
  await resident.tap('Confirm for Rs 1,390');
  await resident.sees('Waiting for the hydrant');
  expect(resident.taps).toBeLessThanOrEqual(3);
  await resident.isDisabled('Call driver');

  // The queue and the resident's screen both refresh by themselves.
  const requestNo = await resident.text(/^R-\d+$/).innerText();
  await clerk.tap(new RegExp(requestNo));
  await clerk.sees('+923001234567');
  await clerk.tap('Accept');
  await clerk.choose('TK-101');
  await clerk.tap('Dispatch');
  // The demo runs on the real clock, and late in the evening its first slot is tomorrow's.
  await clerk.role('button', /^(Send anyway|Mark delivered)$/).waitFor();
  const isEarly = (await clerk.role('button', 'Send anyway').count()) > 0;
  if (isEarly) await clerk.tap('Send anyway');
  await resident.sees('Your tanker is on its way');
  await resident.sees(/Driver 101, \+923002220101, TK-101. Pay Rs 1,390/);
  await resident.isEnabled('Call driver');
  await clerk.tap('Mark delivered');
  await clerk.sees(`Mark ${requestNo} delivered?`);
  await clerk.tap('Mark delivered');
  expect(clerk.taps).toBeLessThanOrEqual(7);

  await resident.tap('Confirm received');
  await resident.sees('Confirmed as received');
  await resident.back();
  await resident.isEnabled('Request tanker');
  await clerk.sees('Confirmed as received');
  expect(demo.output()).toContain(`Text to +923001234567: Tanker request ${requestNo} is accepted`);
  expect([...resident.errors, ...clerk.errors.filter((error) => !isEarly || !error.includes('409'))]).toEqual([]);
});
