import type { Language } from '../../../domain/words';
import { invalid } from '../../refusal';
import type { City } from './city';

/** Someone's own language while the city lists it, and otherwise the city's first. */
export const languageIn = ({ languages }: City, own: Language | null | undefined): Language =>
  languages.find((listed) => listed === own) ?? (languages[0] as Language);

export function checkLanguage(city: City, language: Language | undefined): void {
  if (language && !city.languages.includes(language))
    throw invalid((say) => say.input.notAmong('language', city.languages.join(', ')), 'language');
}
