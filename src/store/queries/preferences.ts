import { useQuery } from '@tanstack/react-query';
import type { Preferences } from '../../../domain/schemas/account';
import type { Language } from '../../../domain/words';
import { api } from '../api/client';
import { unsaved } from '../cache/cache';
import { showSaved, useWrite } from '../cache/writes';

const path = '/me/settings';
const queryKey = ['preferences'];

/** Always stale, since the change feed does not announce them. */
export const usePreferences = (enabled = true) =>
  useQuery({ queryKey, queryFn: () => api<Preferences>('GET', path), staleTime: 0, enabled });

export const useSavePreferences = () =>
  useWrite(queryKey, async (body: Partial<Preferences>, { client }) => {
    const saved = await api<Preferences>('PATCH', path, { body });
    await showSaved<Preferences>(client, queryKey, () => saved);
  });

/** The language of the account's texts and pushes, to which its owner's `chosen` is sent. */
export function useAccountLanguage(
  enabled: boolean,
  chosen: Language | undefined,
  onSent: (language: Language) => void,
): { language?: Language; readAt: number } {
  const { data, dataUpdatedAt } = usePreferences(enabled);
  const saved = data?.language;
  // A query, since that waits for the signal and tries until it works.
  useQuery({
    queryKey: ['language', chosen],
    async queryFn({ client }) {
      const { language } = await api<Preferences>('PATCH', path, { body: { language: chosen } });
      await showSaved<Preferences>(client, queryKey, (others) => ({ ...others, language }));
      onSent(language);
      return null;
    },
    enabled: enabled && saved !== undefined && chosen !== undefined,
    staleTime: 0,
    ...unsaved,
  });
  return { language: saved, readAt: dataUpdatedAt };
}
