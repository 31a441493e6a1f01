// What the platform says of language, and how it gets Urdu's strings.
import type { Strings } from '../../utils/strings';
import { ur } from '../../utils/strings/ur';

export const deviceLocale = (): string => new Intl.DateTimeFormat().resolvedOptions().locale;

export const loadUrdu = async (): Promise<Strings> => ur;
