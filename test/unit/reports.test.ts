import { expect, test } from 'vitest';
import { doubtsOf, isTooLongToSum, periodsUpTo, withEnd } from '../../src/utils/format/reports';

test('last month is whole, across a new year and a leap day', () => {
  expect(periodsUpTo('2027-01-04').lastMonth).toEqual({ from: '2026-12-01', to: '2026-12-31' });
  expect(periodsUpTo('2028-03-31').lastMonth).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test.each([
  ['from', '2027-01-12', '2027-01-12', '2027-01-20'],
  ['from', '2027-01-25', '2027-01-25', '2027-01-25'],
  ['from', '2026-10-01', '2026-10-01', '2026-12-31'],
  ['to', '2027-01-05', '2027-01-05', '2027-01-05'],
  ['to', '2027-05-31', '2027-03-01', '2027-05-31'],
])('setting %s to %s keeps a span in order and within 92 days', (end, date, from, to) => {
  expect(withEnd({ from: '2027-01-10', to: '2027-01-20' }, end, date)).toEqual({ from, to });
});

test('a summary covers the longest month, and not a day more', () => {
  expect(isTooLongToSum({ from: '2026-12-01', to: '2026-12-31' })).toBe(false);
  expect(isTooLongToSum({ from: '2026-12-01', to: '2027-01-01' })).toBe(true);
});

test('a clerk who dispatched nothing stands out for the trips that they marked with no code', () => {
  const total = { delivered: 5, unproven: 3, disputed: 0 };
  expect(doubtsOf({ delivered: 0, unproven: 3, disputed: 0 }, total)).toEqual(['unproven']);
  expect(doubtsOf({ delivered: 5, unproven: 0, disputed: 0 }, total)).toEqual([]);
});

test.each([
  ['twice the others', [20, 16, 0], [100, 90, 0], ['unproven']],
  ['just under twice', [21, 17, 0], [100, 90, 0], []],
  ['too few to tell', [2, 0, 2], [100, 100, 0], []],
  ['both', [10, 5, 3], [100, 95, 1], ['unproven', 'disputed']],
  ['disputed on the road alone', [0, 0, 3], [100, 100, 1], ['disputed']],
  ['nobody to compare with', [10, 0, 5], [0, 0, 0], []],
])('who stands out: %s', (_, own, others, doubts) => {
  const row = ([delivered, proven, disputed]) => ({ delivered, unproven: delivered - proven, disputed });
  expect(doubtsOf(row(own), row(own.map((count, index) => count + others[index])))).toEqual(doubts);
});
