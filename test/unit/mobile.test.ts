import examples from 'libphonenumber-js/examples.mobile.json';
import { expect, test } from 'vitest';
import { toMobile } from '../../server/core/lookup/mobile';

test.each([
  ['PK', '92', '0'],
  ['IN', '91', '0'],
  ['BD', '880', '0'],
  ['MX', '52', ''],
])("a mobile of %s is read with or without its prefixes, and another country's is not", (country, code, trunk) => {
  const national = examples[country];
  for (const typed of [national, trunk + national, `+${code}${national}`, `00${code} ${national}`])
    expect(toMobile(typed, country)).toBe(`+${code}${national}`);
  for (const typed of [national.slice(0, -2), `+44${examples.GB}`]) expect(toMobile(typed, country)).toBeUndefined();
});
