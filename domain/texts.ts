// What a text costs to send.
const lookAlikes: [RegExp, string][] = [
  [/[\u2018-\u201b\u2032\u02bc`\u00b4]/g, "'"],
  [/[\u201c-\u201f\u2033]/g, '"'],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/\u2026/g, '...'],
  [/[\p{Zs}\t]/gu, ' '],
];

/** One character outside the GSM alphabet cuts each billed part of a text from 160 characters to 70. */
export const plainText = (body: string): string =>
  lookAlikes.reduce((text, [from, to]) => text.replace(from, to), body);

const GSM = /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;
const GSM_DOUBLES = /[\^{}\\[\]~|€]/;

/** The parts in which a text is billed. A character is never split between two. */
export function billedParts(body: string): number {
  const text = plainText(body);
  const isGsm = GSM.test(text);
  const alone = isGsm ? 160 : 70;
  const each = isGsm ? 153 : 67;
  const widths = Array.from(text, (letter) => (isGsm && GSM_DOUBLES.test(letter) ? 2 : letter.length));
  if (widths.reduce((sum, width) => sum + width, 0) <= alone) return 1;

  let parts = 1;
  let used = 0;
  for (const width of widths) {
    if (used + width > each) {
      parts += 1;
      used = 0;
    }
    used += width;
  }
  return parts;
}
