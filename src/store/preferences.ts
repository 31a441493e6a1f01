import { useQuery } from '@tanstack/react-query';
import type { Preferences } from '../../domain/schemas/account';
import { api } from './api';
import { showSaved, useWrite } from './writes';

const path = '/me/settings';
const queryKey = ['preferences'];

/** Always stale, since the change feed does not announce them. */
export const usePreferences = () => useQuery({ queryKey, queryFn: () => api<Preferences>('GET', path), staleTime: 0 });

export const useSavePreferences = () =>
  useWrite(queryKey, async (body: Partial<Preferences>, { client }) => {
    const saved = await api<Preferences>('PATCH', path, { body });
    await showSaved<Preferences>(client, queryKey, () => saved);
  });
