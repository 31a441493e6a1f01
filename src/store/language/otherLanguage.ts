import { useQuery } from '@tanstack/react-query';
import type { Language } from '../../../domain/words';
import { unsaved } from '../cache/cache';
import { loadUrdu } from './locale';

/** Urdu's strings, for an English screen that writes something for an Urdu reader. Nothing is fetched for any other. */
export const useUrduFor = (language: Language | undefined) =>
  useQuery({
    queryKey: ['strings', language],
    queryFn: loadUrdu,
    enabled: language === 'ur',
    // A phone has them with no signal, and so may a browser.
    networkMode: 'always',
    ...unsaved,
  });
