/** Turns Arabic, Urdu, Devanagari, Bengali and full-width digits into 0-9. NFKC leaves most of them alone. */
export function asciiDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\uff10-\uff19]/g, (digit) => {
    const code = digit.charCodeAt(0);
    const isIndic = code >= 0x0966 && code <= 0x09ef;
    return String((code & 0xf) - (isIndic ? 6 : 0));
  });
}

/** A code or reference as people type it, less its spaces, dashes and direction marks. */
export function compactNumber(text: string): string {
  return asciiDigits(text).replace(/[\s\-\u061c\u200b-\u2015\u202a-\u202e\u2060-\u2069]|[\ufe00-\ufe0f]/g, '');
}

/** A phone number that was copied from a link, as `tel:+92300…`, without what made it a link. */
export function withoutTelLink(text: string): string {
  return text
    .replace(/^\W*tel:\/*/i, '')
    .replace(/%2B/gi, '+')
    .replace(/%20/g, ' ');
}

/** A plate's letters and digits, by which "JU-1234" and "JU 1234" are one tanker. */
export const plateKeyOf = (plateNo: string): string => plateNo.replace(/[^\p{L}\p{N}]/gu, '');

/** Grouped by hand: locale formatting inserts no-break spaces, which cut a text message to 70 characters a part. */
export function groupThousands(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatMoney(currency: string, amount: number): string {
  return `${currency} ${groupThousands(amount)}`;
}
