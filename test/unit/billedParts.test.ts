import fc from 'fast-check';
import { SegmentedMessage } from 'sms-segments-calculator';
import { expect, test } from 'vitest';
import { billedParts, plainText } from '../../domain/texts';

const partsOf = (text) => new SegmentedMessage(plainText(text)).segmentsCount;

test('every Latin and Greek character costs what an SMS calculator says', () => {
  for (const code of [10, ...Array.from({ length: 0x3d0 - 32 }, (_, index) => index + 32), 0x20ac]) {
    // Marks that combine with the character before them are not typed alone.
    if (code >= 0x300 && code < 0x370) continue;
    const text = String.fromCodePoint(code).repeat(100);
    expect(billedParts(text), `U+${code.toString(16)}`).toBe(partsOf(text));
  }
});

test.each([
  ['plain', [...'ab 1.']],
  ['with characters that count twice', [...'ab €[~']],
  ['with curly quotes and dashes', [...'ab ’“—…']],
  ['Urdu', [...'پانی 1']],
  ['with emoji', [...'ab 💧']],
])('a text is billed in as many parts as an SMS calculator says: %s', (_name, letters) => {
  const text = fc.string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength: 500, size: 'max' });
  for (const sample of fc.sample(text, { seed: 1, numRuns: 300 }))
    expect(billedParts(sample), sample).toBe(partsOf(sample));
});
