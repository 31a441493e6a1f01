import type { en } from './en';

/** The app's strings in one language. */
export type Strings = typeof en;
