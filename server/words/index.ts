import { fieldWords, type Language } from '../../domain/words';
import { bounds } from './en/bounds';
import { imports } from './en/imports';
import { pushes } from './en/pushes';
import { refusals } from './en/refusals';
import { staffRefusals } from './en/staffRefusals';
import { texts } from './en/texts';
import { ur } from './ur';

/** Everything that the service says to people, in English. */
export const en = { ...refusals, staff: staffRefusals, imports, bounds, text: texts, push: pushes, field: fieldWords };
export type Words = typeof en;

/** What each other language must have. Staff and admins are spoken to in English. */
export type ResidentWords = Omit<Words, 'staff' | 'imports' | 'bounds'>;

const catalogues: Record<Language, Words> = { en, ur: { ...en, ...ur } };
export const wordsIn = (language: Language = 'en'): Words => catalogues[language];

/** A key of the catalogue with its values, still to be put into a language. */
export type Phrase = (words: Words) => string;
