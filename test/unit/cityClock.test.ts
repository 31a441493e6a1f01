import { expect, test } from 'vitest';
import { utcOffsetsOf } from '../../server/city/utcOffsets';
import { formatMoment } from '../../src/utils/format/dates';
import { en } from '../../src/utils/strings/en';

const NOW = Date.parse('2027-01-04T04:00:00Z');

test.each([
  ['Asia/Karachi', '2027-01-03T19:05:00Z', '4 Jan, 12:05 am'],
  ['Asia/Karachi', '2026-12-31T19:00:00Z', '1 Jan, 12:00 am'],
  ['Asia/Karachi', '2026-12-31T18:59:00Z', '31 Dec 2026, 11:59 pm'],
  ['Asia/Karachi', '2015-03-01T07:00:00Z', '1 Mar 2015, 12:00 pm'],
  ['Asia/Kathmandu', '2027-01-04T04:00:00Z', '4 Jan, 9:45 am'],
  // Cairo's clocks go forward at midnight on the last Friday of April.
  ['Africa/Cairo', '2026-04-23T21:59:00Z', '23 Apr 2026, 11:59 pm'],
  ['Africa/Cairo', '2026-04-23T22:00:00Z', '24 Apr 2026, 1:00 am'],
  ['Africa/Cairo', '2027-01-04T04:00:00Z', '4 Jan, 6:00 am'],
])('in %s, %s reads %s', (timeZone, time, expected) => {
  const strings = { ...en, cityClock: { today: '2027-01-04', utcOffsets: utcOffsetsOf(timeZone, NOW) } };
  expect(formatMoment(strings, time).replace(/\s/g, ' ')).toBe(expected);
});
