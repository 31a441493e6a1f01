// Which language to show: the account's, then the one last chosen on this device, then the device's own. A phone can be
// shared, so a choice changes only the account of whoever made it.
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

const SIGNING_IN = 'signingIn';

/** It outlasts sign-out. `last` is what the next start shows until the city and the account are known. */
interface Kept {
  chosen?: Language;
  /** Whose choice it is, until their account has it: a consumer's id, or `SIGNING_IN`. */
  unsentBy?: string;
  last?: Language;
}

const useKept = create<Kept>(() => ({}));
let startedAt = 0;

function keep(update: Kept): void {
  useKept.setState(update);
  onDevice.cache.setItem(LANGUAGE_KEY, JSON.stringify(useKept.getState())).catch(() => {});
}

/** With no consumer, it is the choice of whoever signs in next. */
export const chooseLanguage = (chosen: Language, consumerId = SIGNING_IN): void =>
  keep({ chosen, unsentBy: consumerId });

function noteSent(language: Language): void {
  if (useKept.getState().chosen === language) keep({ unsentBy: undefined });
}

/** Never fails: the app can always start in English. */
export async function restoreLanguage(): Promise<void> {
  startedAt = Date.now();
  try {
    useKept.setState(JSON.parse((await onDevice.cache.getItem(LANGUAGE_KEY)) ?? '{}') as Kept, true);
    const { last = 'en', unsentBy } = useKept.getState();
    // Whoever chose it left without signing in.
    if (unsentBy === SIGNING_IN) keep({ unsentBy: undefined });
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
  const { chosen, unsentBy, last = 'en' } = useKept();
  const listed = useCityQuery().data?.languages;
  const me = useKnownMe();
  const consumerId = me?.consumer?.id;
  const accountId = consumerId ?? me?.staff?.id;
  useEffect(() => {
    if (accountId && unsentBy === SIGNING_IN) keep({ unsentBy: accountId });
  }, [accountId, unsentBy]);

  const isOwnChoice = unsentBy !== undefined && [consumerId, SIGNING_IN].includes(unsentBy);
  const unsent = isOwnChoice ? listed?.find((language) => language === chosen) : undefined;
  const hasChoice = consumerId !== undefined && listed !== undefined && listed.length > 1;
  const account = useAccountLanguage(hasChoice, unsent, noteSent);
  // The cache is saved a moment after each change, so what was last shown can be newer than its copy.
  const ofAccount = account.language && account.readAt < startedAt ? last : account.language;
  const wanted = me?.staff ? 'en' : listed && firstListed(listed, [unsent, ofAccount, chosen, deviceLocale()]);
  useShowLanguage(wanted);
  useEffect(() => {
    if (wanted && wanted !== last) keep({ last: wanted });
  }, [wanted, last]);
}
