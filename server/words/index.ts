import { fieldWords } from '../../domain/words';
import { imports } from './en/imports';
import { pushes } from './en/pushes';
import { refusals } from './en/refusals';
import { staffRefusals } from './en/staffRefusals';
import { texts } from './en/texts';

/** Everything that the service says to people, in English. Another language is another object of this type. */
export const en = { ...refusals, staff: staffRefusals, imports, text: texts, push: pushes, field: fieldWords };
export type Words = typeof en;

/** A key of the catalogue with its values, still to be put into a language. */
export type Phrase = (words: Words) => string;
