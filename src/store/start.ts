import type { Me } from '../../domain/schemas/account';
import { addressesOptions } from './addresses';
import { cityOptions } from './city';
import { showLanguage } from './language';
import { restoreLanguage } from './languageChoice';
import { listOptions } from './lists';
import { meOptions } from './profile';
import { pendingFilter } from './queue';
import { restoreSession, useSession } from './session';

/** Brings back the language, the session and its saved cache, unless they are here: Android can mount the app again. */
export async function restoreApp(): Promise<void> {
  if (useSession.getState()) return;
  await restoreLanguage();
  await restoreSession();
}

/** Asks for what the first screen will show and no cache holds, and gives who is signed in. */
export async function readAhead(): Promise<Me | undefined> {
  const { queryClient: client, signIn } = useSession.getState() ?? {};
  if (!client) return undefined;
  void client.prefetchQuery(cityOptions);
  const me = signIn && (await client.ensureQueryData(meOptions));
  if (me?.staff) showLanguage('en');
  if (me?.role === 'staff') void client.prefetchInfiniteQuery(listOptions('/requests', pendingFilter as object));
  if (me?.consumer) {
    void client.prefetchInfiniteQuery(listOptions('/requests', {}));
    void client.prefetchQuery(addressesOptions());
  }
  return me;
}
