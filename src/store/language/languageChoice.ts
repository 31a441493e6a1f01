// Which language the app is in: this device's choice, then the account's, then the device's own.
import { useEffect } from 'react';
import { create } from 'zustand';
import { SECOND } from '../../../domain/time';
import type { Language } from '../../../domain/words';
import { firstListed } from '../../utils/strings/language';
import { onDevice } from '../device/storage';
import { useCityQuery } from '../queries/city';
import { useAccountLanguage } from '../queries/preferences';
import { useKnownMe } from '../queries/profile';
import { loadLanguage, showLanguage, useShowLanguage } from './language';
import { deviceLocale } from './locale';

const LANGUAGE_KEY = 'language';
/** A browser fetches Urdu again after each release, and a weak signal must not leave the screen blank. */
const LONGEST_WAIT = 3 * SECOND;

/** It outlasts sign-out. `last` is what the next start shows until the city and the account are known. */
interface Kept {
  chosen?: Language;
  last?: Language;
}

const useKept = create<Kept>(() => ({}));

function keep(update: Kept): void {
  useKept.setState(update);
  onDevice.cache.setItem(LANGUAGE_KEY, JSON.stringify(useKept.getState())).catch(() => {});
}

export const chooseLanguage = (chosen: Language): void => keep({ chosen });

/** Never fails: the app can always start in English. */
export async function restoreLanguage(): Promise<void> {
  try {
    useKept.setState(JSON.parse((await onDevice.cache.getItem(LANGUAGE_KEY)) ?? '{}') as Kept, true);
    const { last = 'en' } = useKept.getState();
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, LONGEST_WAIT);
      void loadLanguage(last)
        .then(resolve, () => resolve())
        .then(() => clearTimeout(timer));
    });
    showLanguage(last);
  } catch {
    showLanguage('en');
  }
}

export function useAppLanguage(): void {
  const { chosen, last = 'en' } = useKept();
  const listed = useCityQuery().data?.languages;
  const me = useKnownMe();
  const hasChoice = me?.consumer !== undefined && listed !== undefined && listed.length > 1;
  const ofAccount = useAccountLanguage(
    hasChoice,
    listed?.find((language) => language === chosen),
  );
  const wanted = me?.staff ? 'en' : listed && firstListed(listed, [chosen, ofAccount, deviceLocale()]);
  useShowLanguage(wanted);
  useEffect(() => {
    if (wanted && wanted !== last) keep({ last: wanted });
  }, [wanted, last]);
}
