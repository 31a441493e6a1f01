import { focusManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { pushedRecord, type PushedRecord } from '../../utils/records/pushedRecord';
import { reload } from '../cache/cache';
import { updateLists } from '../cache/lists';
import { recordOptions } from '../cache/records';
import { useCityQuery } from '../queries/city';
import { useMe } from '../queries/profile';
import { onPush } from './messaging';
import { checkPushPermission, usePushPermission } from './pushPermission';
import { keepPushTokenSent } from './pushToken';

function readAgain(client: QueryClient, { kind, id }: PushedRecord): void {
  const path = kind === 'Request' ? '/requests' : '/complaints';
  void reload(client, { queryKey: recordOptions(path, id).queryKey });
  // Should this fail, the change feed still brings the news.
  updateLists(client, path, [id]).catch(() => {});
}

/** Keeps the signed-in member's pushes coming to this device, and reads again what one names. It asks nothing. */
export function usePushes(): void {
  const client = useQueryClient();
  const me = useMe().data;
  const isOffered = useCityQuery().data?.push === true;
  const isAllowed = usePushPermission() === 'on';
  const recipient = isOffered && isAllowed ? (me?.consumer ?? me?.staff)?.id : undefined;

  // The permission can change in the system's settings while the app is away.
  useEffect(() => {
    void checkPushPermission();
    return focusManager.subscribe((isFocused) => isFocused && checkPushPermission());
  }, []);

  useEffect(() => (recipient ? keepPushTokenSent() : undefined), [recipient]);

  useEffect(
    () =>
      onPush((data) => {
        const record = pushedRecord(data);
        if (record) readAgain(client, record);
      }),
    [client],
  );
}
