import examples from 'libphonenumber-js/examples.mobile.json';
import { getCountries, getCountryCallingCode } from 'libphonenumber-js/max';
import { expect, test } from 'vitest';
import { parseMobile, toMobile } from '../../server/core/mobile';

/** A real mobile with each of its first three digits changed, and with a digit more and a digit fewer. */
const nearMisses = (mobile) => [
  ...[0, 1, 2].flatMap((at) => [...'0123456789'].map((digit) => mobile.slice(0, at) + digit + mobile.slice(at + 1))),
  ...[mobile.slice(0, -1), `${mobile}0`],
];

test("in every country, a mobile is read exactly as the library's parser reads it", () => {
  const differing = [];
  let accepted = 0;
  for (const country of getCountries()) {
    const code = getCountryCallingCode(country);
    const nationals = [...nearMisses(examples[country]), code + examples[country].slice(code.length)];
    for (const prefix of ['', '0', '00', code, `+${code}`, `+${code}0`]) {
      for (const text of nationals.map((national) => prefix + national)) {
        const expected = parseMobile(text, country);
        if (toMobile(text, country) !== expected) differing.push(`${country} ${text}`);
        if (expected) accepted++;
      }
    }
  }
  expect(differing).toEqual([]);
  expect(accepted).toBeGreaterThan(10_000);
});
