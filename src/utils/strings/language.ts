import { startsInUrdu } from '../../../domain/textOrder';
import type { Language } from '../../../domain/words';

export type Direction = 'ltr' | 'rtl';

export const directions: Record<Language, Direction> = { en: 'ltr', ur: 'rtl' };

/** Each in its own script, for a reader who cannot read the one on screen. */
export const languageNames: Record<Language, string> = { en: 'English', ur: 'اردو' };

/** The first wish that the city lists, or else the city's first. A wish may be a locale, such as ur-PK. */
export function firstListed(listed: Language[], wishes: (string | undefined)[]): Language | undefined {
  const codes = wishes.map((wish) => wish?.split(/[-_]/)[0]);
  return codes.flatMap((code) => listed.filter((language) => language === code))[0] ?? listed[0];
}

/** Of what is being typed, which can hold no marks. An address that starts 12-B keeps its order only left to right. */
export const directionOfText = (text: string): Direction => (startsInUrdu(text) ? 'rtl' : 'ltr');
