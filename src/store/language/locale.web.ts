import type * as phone from './locale';

export const deviceLocale: typeof phone.deviceLocale = () => navigator.language;

/** Fetched only for those who read it. */
export const loadUrdu: typeof phone.loadUrdu = async () => (await import('./urdu.web')).ur;
