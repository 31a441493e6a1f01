// After an Urdu word, a screen draws the parts of a number from right to left: 12-B as B-12, and 0321 7654321 as
// 7654321 0321. An invisible mark before the number stops that. The newer isolate characters would too, but old phones
// draw those as boxes.
const LEFT_TO_RIGHT = '\u200e';
const RIGHT_TO_LEFT = '\u200f';

const digit = '0-9\u0660-\u0669\u06f0-\u06f9';
const latin = 'A-Za-z\u00c0-\u024f';
const urduLetter = /[\u0621-\u064a\u066e-\u06d3]/;

/** Digits and Latin letters with whatever joins them, and any mark, plus sign or area code's bracket before them. */
const run = new RegExp(
  `(?:[\u200e\u2066]?[+#]?\\((?=\\d+\\) ?\\d)|[\u200e\u2066]?[+#]?)[${digit}${latin}]` +
    `(?:[ -~\u00a0\u2010-\u2019${digit}${latin}]*[${digit}${latin}])?`,
  'g',
);
/** What keeps its order unaided: a run that starts with a letter or a mark, or one plain number such as 2,700. */
const inOrderAlready = new RegExp(`^[\u200e\u2066${latin}]|^[${digit}]+([.,:/][${digit}]+)*$`);
/** The digits of an Arabic keyboard ignore the mark before them, so the gaps between them need their own. */
const gapAfterArabicDigit = /([\u0660-\u0669])([ \-\u2010-\u2015]+)/g;

export const hasUrdu = (text: string): boolean => urduLetter.test(text);

/** Whether its first letter is an Urdu one, which is how phones and browsers choose a line's direction. */
export const startsInUrdu = (text: string): boolean => hasUrdu(/\p{L}/u.exec(text)?.[0] ?? '');

/** Makes each number in Urdu text read as it was typed. It marks only those that need it: texts are billed by length. */
export function inTypedOrder(text: string): string {
  if (!hasUrdu(text)) return text;
  return text.replace(/.+/g, (line) => {
    const marked = line.replace(run, (found) =>
      inOrderAlready.test(found)
        ? found
        : LEFT_TO_RIGHT + found.replace(gapAfterArabicDigit, `$1${LEFT_TO_RIGHT}$2${LEFT_TO_RIGHT}`),
    );
    // A mark that comes first would turn the whole line around.
    return marked.startsWith(LEFT_TO_RIGHT) && marked !== line && startsInUrdu(line) ? RIGHT_TO_LEFT + marked : marked;
  });
}
