// A cache belongs to the viewer that its /me names. Each call says who that is, and the service refuses it once the
// session is someone else's, so no cache ever holds two consumers' answers.
import type { QueryClient } from '@tanstack/react-query';
import type { Me } from '../../../domain/schemas/account';

export const meKey = ['me'];
const deletionKey = ['deletion'];

/** A consumer's id, or the number of the row that was chosen to register. */
export function viewerOf(client: QueryClient): string | undefined {
  const me = client.getQueryData<Me>(meKey);
  return me?.consumer?.id ?? (me?.matches && me.row?.number);
}

/** Notes until when a deletion may take effect. It is saved with the cache, so it outlasts a restart. */
export const noteDeletion = (client: QueryClient, until: number): void => void client.setQueryData(deletionKey, until);

/** A deletion was sent, and the account has not been seen since. */
export const mayBeDeleted = (client: QueryClient): boolean =>
  (client.getQueryData<number>(deletionKey) ?? 0) > (client.getQueryState(meKey)?.dataUpdatedAt ?? 0);
