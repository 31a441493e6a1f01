import type { QueryClient } from '@tanstack/react-query';
import type { Me } from '../../../domain/schemas/account';
import { listOptions } from '../cache/lists';
import { feedOptions } from '../cache/live';
import { showLanguage } from '../language/language';
import { restoreLanguage } from '../language/languageChoice';
import { addressesOptions } from '../queries/addresses';
import { cityOptions } from '../queries/city';
import { meOptions } from '../queries/profile';
import { pendingFilter } from '../ui/queue';
import { restoreSession, useSession } from './session';

/** Brings back the language, the session and its saved cache, unless they are here: Android can mount the app again. */
export async function restoreApp(): Promise<void> {
  if (useSession.getState()) return;
  await restoreLanguage();
  await restoreSession();
}

function readFirstScreen(client: QueryClient, me: Me): void {
  if (me.role === 'staff') {
    showLanguage('en');
    void client.prefetchInfiniteQuery(listOptions('/requests', pendingFilter as object));
  } else if (me.consumer) {
    void client.prefetchInfiniteQuery(listOptions('/requests', {}));
    void client.prefetchQuery(addressesOptions());
  }
}

/** Gives who is signed in. Where no saved cache can be drawn, it asks for what the first screen will show. */
export async function readAhead(): Promise<Me | undefined> {
  const { queryClient: client, signIn } = useSession.getState() ?? {};
  const saved = client?.getQueryData(meOptions.queryKey);
  if (!client || saved) return saved;
  void client.prefetchQuery(cityOptions);
  if (!signIn) return undefined;
  // What is read after the feed's first step need not be read twice.
  const [me] = await Promise.all([client.fetchQuery(meOptions), client.prefetchQuery(feedOptions)]);
  readFirstScreen(client, me);
  return me;
}
