// What the platform says of language, and how it gets Urdu's strings.
import { Platform, Settings } from 'react-native';
import type { Strings } from '../utils/strings';
import { ur } from '../utils/strings/ur';

export function deviceLocale(): string {
  const preferred = Platform.OS === 'ios' ? (Settings.get('AppleLanguages') as string[] | undefined) : undefined;
  return preferred?.[0] ?? new Intl.DateTimeFormat().resolvedOptions().locale;
}

export const loadUrdu = async (): Promise<Strings> => ur;
