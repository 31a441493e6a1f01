import type * as phone from './document';

export const markDocument: typeof phone.markDocument = (lang, dir) =>
  void Object.assign(document.documentElement, { lang, dir });
