import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fields } from '../../domain/fields';
import { asciiDigits, formatMoney } from '../../domain/numbers';
import { transportCharge } from '../../domain/price';
import { readServiceSettings, readSettings } from '../../server/settings';
import { addDays, dayName, formatAge, formatMoment, formatVisit, formatWait } from '../../src/utils/format/dates';
import type { Strings } from '../../src/utils/strings';
import { en } from '../../src/utils/strings/en';

test('digits of every supported script read as 0-9', () => {
  for (const digits of ['۰۱۲۳۴۵۶۷۸۹', '٠١٢٣٤٥٦٧٨٩', '०१२३४५६७८९', '০১২৩৪৫৬৭৮৯', '０１２３４５６７８９']) {
    expect(asciiDigits(digits)).toBe('0123456789');
  }
});

test('money is grouped in thousands with plain spaces', () => {
  expect([0, 999, 2700, 1234567].map((amount) => formatMoney('Rs', amount))).toEqual([
    'Rs 0',
    'Rs 999',
    'Rs 2,700',
    'Rs 1,234,567',
  ]);
});

test('transport equals exact arithmetic, rounded half up', () => {
  const tenths = fc.integer({ min: 0, max: 1000 });
  fc.assert(
    fc.property(tenths, tenths, fc.integer({ min: 0, max: 5000 }), (distance, min, perKm) => {
      const exact = Number((BigInt(Math.max(0, distance - min)) * BigInt(perKm) + 5n) / 10n);
      expect(transportCharge({ minKm: min / 10, perKm }, distance / 10)).toBe(exact);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test('cleaned text is stable, and storable on either engine', () => {
  const units = fc.oneof(fc.nat(0xffff), fc.constantFrom(0, 10, 13, 32, 0x200b, 0x200c, 0xd83d, 0xde00));
  fc.assert(
    fc.property(
      fc.array(units),
      fc.constantFrom(...Object.keys(fields).filter((name) => !['code', 'totp', 'deliveryCode'].includes(name))),
      (codes, name) => {
        const cleaned = fields[name].clean(String.fromCharCode(...codes));
        expect(fields[name].clean(cleaned)).toBe(cleaned);
        expect(cleaned.isWellFormed() && !cleaned.includes('\0')).toBe(true);
      },
    ),
    { seed: 2, numRuns: 3000 },
  );
});

test('dates, ages and waits are worded for people', () => {
  expect(formatMoment(en, new Date(2027, 0, 5, 12, 30).toISOString())).toMatch(/^5 Jan, 12:30\spm$/);
  expect(addDays('2027-02-27', 2)).toBe('2027-03-01');
  expect(['2027-01-04', '2027-01-05', '2027-01-06'].map((date) => dayName(en, date, '2027-01-04'))).toEqual([
    'Today',
    'Tomorrow',
    'Wed 6 Jan',
  ]);
  expect([59_000, 60_000, 7_200_000, 300_000_000].map((elapsed) => formatAge(en, elapsed))).toEqual([
    'less than a minute ago',
    'a minute ago',
    '2 hours ago',
    '3 days ago',
  ]);
  expect([42, 900, 86_399].map((seconds) => formatWait(en, seconds))).toEqual(['42 seconds', '15 minutes', '24 hours']);
});

test('a helper given other strings uses them, and their locale', () => {
  const other: Strings = {
    ...en,
    days: { ...en.days, today: 'Hoy' },
    dates: { ...en.dates, locale: 'es', hours: (from, to) => `de ${from} a ${to}` },
  };
  const visit = { preferredDate: '2027-01-06', slot: 'morning' } as const;
  expect(dayName(other, '2027-01-04', '2027-01-04')).toBe('Hoy');
  expect(formatVisit(other, visit)).toBe('mié 6 ene, de 6 a 12');
  expect(formatVisit(en, visit)).toMatch(/^Wed 6 Jan, \d+ am–12 pm$/);
});

test('settings take what operators paste, and name what is wrong', () => {
  const env = {
    TANKER_SECRET: 'x'.repeat(32),
    INFOBIP_URL: ' abc.api.infobip.com/ ',
    INFOBIP_KEY: 'key\r',
    OSRM_URL: '',
  };
  expect(readServiceSettings(env)).toMatchObject({
    INFOBIP_URL: 'https://abc.api.infobip.com',
    INFOBIP_KEY: 'key',
    OSRM_URL: undefined,
    HOST: '127.0.0.1',
    PORT: 3000,
  });
  expect(() => readSettings({ PORT: 'eighty' })).toThrow('PORT must be a whole number');
  expect(() => readSettings({ DATABASE_URL: 'mysql://db/tanker' })).toThrow('DATABASE_URL must be a postgres:// URL');
  expect(() => readSettings({ TRUST_PROXY: 'nginx' })).toThrow('TRUST_PROXY must be the number of proxies');
});
