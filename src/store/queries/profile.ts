import { queryOptions, useQuery } from '@tanstack/react-query';
import type { Consumer, ConsumerPatch, Entitlement, Me, RegisterInput } from '../../../domain/schemas/account';
import { inForce } from '../../utils/format/entitlement';
import { api } from '../api/client';
import { save, showSaved, useWrite } from '../cache/writes';
import { useLanguage } from '../language/language';
import { meKey as queryKey } from '../session/viewer';
import { useCity } from './city';

export const meOptions = queryOptions({ queryKey, queryFn: () => api<Me>('GET', '/me') });

export const useMe = () => useQuery(meOptions);

/** Makes no call, so it serves screens that also show before sign-in. */
export const useKnownMe = (): Me | undefined => useQuery({ ...meOptions, enabled: false }).data;

/** For the consumer's screens, which show only once /me has loaded. */
export function useConsumer(): Consumer {
  const consumer = useMe().data?.consumer;
  if (!consumer) throw new Error('No consumer is signed in');
  return consumer;
}

/** What stands between the resident, or this caller, and their next booking. */
export function useEntitlement(caller?: Entitlement): Entitlement {
  const me = useMe().data;
  return inForce(caller ?? me ?? {}, useCity().today);
}

/** Registers in the language on screen, or changes the saved consumer. */
export const useSaveConsumer = (saved?: Consumer) =>
  useWrite(queryKey, async (input: RegisterInput | ConsumerPatch, write) => {
    const body = saved ? input : { ...input, language: useLanguage.getState().language };
    // A bill number that was refused is sent though it is the same, since that makes a new claim.
    const known = saved?.link === 'none' ? { ...saved, existingConsumerNo: undefined } : saved;
    const consumer = await save<Consumer>('/consumers', known, body, write);
    await showSaved<Me>(write.client, queryKey, (me) => ({ ...me, role: 'consumer', consumer }));
  });
