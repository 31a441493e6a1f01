import {
  focusManager,
  onlineManager,
  queryOptions,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { classIn } from '../../../domain/classes';
import type { Me } from '../../../domain/schemas/account';
import type { ChangeKind, Changes } from '../../../domain/schemas/changes';
import { SECOND } from '../../../domain/time';
import type { ApiError } from '../api/apiError';
import { api } from '../api/client';
import { cityOptions } from '../queries/city';
import { useSession } from '../session/session';
import { meKey } from '../session/viewer';
import { feedKey as queryKey, reload } from './cache';
import { reloadCity } from './cityChanges';
import { collectionKey } from './collections';
import { updateLists } from './lists';

const PAUSE = 50;
const PAUSE_AFTER_FAILURE = 2 * SECOND;
/** An agent hears of the whole city, which can change every second, and is not told whose change it is. */
const PAUSE_FOR_AGENT = 3 * SECOND;

function reloadRecords(client: QueryClient, path: string, ids: string[] | undefined): Promise<void> {
  return reload(client, {
    queryKey: ['record', path],
    predicate: ({ queryKey: [, , id] }) => ids?.includes(id as string) ?? true,
  });
}

/** The kinds of change that alter this viewer's /me. */
function kindsInMe(client: QueryClient): ChangeKind[] {
  const { consumer, newComplaints } = client.getQueryData<Me>(meKey) ?? {};
  const classes = client.getQueryData(cityOptions.queryKey)?.classes ?? [];
  const kinds: ChangeKind[] = ['me'];
  if (newComplaints !== undefined) kinds.push('complaints');
  // A delivery sets the first day of the next, and a dispute can undo that.
  if (consumer && classIn(classes, consumer.class).daysBetween > 0) kinds.push('requests');
  return kinds;
}

async function applyChanges(client: QueryClient, { everything, cityParts, changed }: Changes): Promise<unknown> {
  if (everything) return reload(client, { predicate: ({ queryKey: [kind] }) => kind !== queryKey[0] });
  const tells = (...kinds: ChangeKind[]): boolean => changed.some(({ kind }) => kinds.includes(kind));
  return Promise.all([
    cityParts && reloadCity(client, cityParts),
    tells(...kindsInMe(client)) && reload(client, { queryKey: meKey }),
    // A consumer's record names their open request and their place on the waiting list, which anyone ahead of them
    // can move. What staff do to it shows only in the record of changes.
    tells('requests', 'waitlist', 'audit') && reloadRecords(client, '/consumers', undefined),
    tells('requests', 'waitlist') && reload(client, { queryKey: ['counts'] }),
    ...changed.flatMap(({ kind, ids }) => {
      if (kind === 'texts') return reloadRecords(client, '/requests', ids);
      // Their class or ration may have changed.
      if (kind === 'me') return reload(client, { queryKey: ['days'] });
      if (kind === 'fleet') return reload(client, { queryKey: [kind] });
      if (kind === 'cash' || kind === 'flags')
        return [reload(client, { queryKey: [kind] }), reload(client, { queryKey: collectionKey('/overview') })];
      if (kind === 'waitlist') return reload(client, { queryKey: collectionKey('/overview') });
      const path = `/${kind}`;
      if (kind === 'addresses') return reload(client, { queryKey: collectionKey(path) });
      const lists = ids ? updateLists(client, path, ids) : reload(client, { queryKey: ['list', path] });
      return [
        lists,
        reload(client, { queryKey: ['history', path] }),
        reloadRecords(client, path, ids),
        reload(client, { queryKey: collectionKey('/overview') }),
      ];
    }),
  ]);
}

/** How far each cache has followed the changes. */
const feeds = new WeakMap<QueryClient, { cursor?: string; mayWait?: boolean }>();

/** One step of the feed. Where the first has no cursor, all that was read before it is read again. */
export const feedOptions = queryOptions({
  queryKey,
  async queryFn({ client, signal }) {
    const { cursor, mayWait: wait } = feeds.get(client) ?? { cursor: useSession.getState()?.firstCursor };
    // After a failure the next call does not wait, and so tells whether the service can be reached.
    feeds.set(client, { cursor });
    const changes = await api<Changes>('GET', '/changes', {
      query: { cursor, wait },
      heldUntil: wait ? signal : undefined,
    });
    await applyChanges(client, changes);
    feeds.set(client, { cursor: changes.cursor, mayWait: true });
    return true;
  },
});

/** An account with too many calls waiting is told when to try again. The call after that pause brings what it missed. */
function pauseAfter(error: ApiError | null, viewer: string | undefined): number {
  if (!error) return viewer === 'agent' ? PAUSE_FOR_AGENT : PAUSE;
  return error.retryAfter ? error.retryAfter * SECOND : PAUSE_AFTER_FAILURE;
}

/** Keeps one call waiting at the service for the next change, and reads again only what it names. `viewer` is whose changes they are. */
export function useLiveUpdates(viewer: string | undefined): void {
  const client = useQueryClient();
  useQuery({
    ...feedOptions,
    staleTime: 0,
    notifyOnChangeProps: [],
    refetchInterval: ({ state }) => state.fetchStatus === 'idle' && pauseAfter(state.error, viewer),
  });

  // The call under way waits for the last viewer's changes, as when someone has just registered.
  const lastViewer = useRef(viewer);
  useEffect(() => {
    if (lastViewer.current !== undefined && lastViewer.current !== viewer) void client.cancelQueries({ queryKey });
    lastViewer.current = viewer;
  }, [client, viewer]);

  // A call that waited through a sleep or a lost signal is probably dead.
  useEffect(() => {
    const restart = (isBack: boolean): void => void (isBack && client.cancelQueries({ queryKey }));
    const subscriptions = [focusManager.subscribe(restart), onlineManager.subscribe(restart)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [client]);
}

/** When the app last knew that it had heard of every change. */
export const useHeardAt = (): number => useQueryClient().getQueryState(queryKey)?.dataUpdatedAt ?? 0;
