import { useQuery, type QueryClient } from '@tanstack/react-query';
import type { Entitlement } from '../../../domain/schemas/account';
import type { WaitlistEntry, WaitlistInput } from '../../../domain/schemas/waitlist';
import { MINUTE } from '../../../domain/time';
import { api, pathTo } from '../api/client';
import { showSaved, useWrite } from '../cache/writes';
import { meKey } from '../session/viewer';
import { meOptions } from './profile';

const path = '/waitlist';

/** A resident's place is part of /me, and a caller's is part of their record. */
const holderKey = (consumerId?: string) => (consumerId ? ['record', '/consumers', consumerId] : meKey);

const showPlace = (client: QueryClient, consumerId: string | undefined, waiting: WaitlistEntry | null) =>
  showSaved<Partial<Entitlement>>(client, holderKey(consumerId), (holder) => ({ ...holder, waiting }));

/** It needs no key: a quote joins the list once. */
export const useJoinWaitlist = (consumerId?: string) =>
  useWrite(holderKey(consumerId), async (input: WaitlistInput, { client }) => {
    const entry = await api<WaitlistEntry>('POST', path, { body: { ...input, consumerId } });
    await showPlace(client, consumerId, entry);
  });

export const useLeaveWaitlist = (consumerId?: string) =>
  useWrite(holderKey(consumerId), async (id: string, { client }) => {
    await api('DELETE', pathTo(path, id));
    await showPlace(client, consumerId, null);
  });

/** Keeps a resident's place on the list fresh while it is in sight. No change announces that it has moved up. */
export function useWatchPlace(isInSight: boolean): void {
  useQuery({ ...meOptions, enabled: isInSight, staleTime: 0, refetchInterval: MINUTE });
}
