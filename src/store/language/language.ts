// The language on screen, in which the service words its refusals too.
import { useLayoutEffect } from 'react';
import { create } from 'zustand';
import { SECOND } from '../../../domain/time';
import type { Language } from '../../../domain/words';
import type { Strings } from '../../utils/strings';
import { en } from '../../utils/strings/en';
import { directions, type Direction } from '../../utils/strings/language';
import { apiError } from '../api/apiError';
import { loadUrdu } from './locale';

const RETRY_EVERY = 5 * SECOND;

export const useLanguage = create<{ language: Language; direction: Direction; strings: Strings }>(() => ({
  language: 'en',
  direction: 'ltr',
  strings: en,
}));

const loaders: Record<Language, () => Promise<Strings>> = { en: async () => en, ur: loadUrdu };
const loaded: Partial<Record<Language, Strings>> = { en };

export async function loadLanguage(language: Language): Promise<void> {
  loaded[language] ??= await loaders[language]().catch(() => {
    throw apiError({ code: 'offline', message: '' });
  });
}

/** False if it has yet to be loaded. */
export function showLanguage(language: Language): boolean {
  const strings = loaded[language];
  // Setting it again would draw the whole app again.
  if (strings && strings !== useLanguage.getState().strings)
    useLanguage.setState({ language, direction: directions[language], strings });
  return strings !== undefined;
}

/** Shows this language as soon as it can be had. With none, what is on screen stays. */
export function useShowLanguage(wanted: Language | undefined): void {
  // Before the paint, so that a clerk's first screen is never mirrored.
  useLayoutEffect(() => {
    if (!wanted || showLanguage(wanted)) return;
    let isWanted = true;
    const load = (): void => {
      if (!isWanted) return;
      loadLanguage(wanted).then(
        () => isWanted && showLanguage(wanted),
        () => setTimeout(load, RETRY_EVERY),
      );
    };
    load();
    return () => void (isWanted = false);
  }, [wanted]);
}
