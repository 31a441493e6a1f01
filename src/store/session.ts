import type { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import { resetAddressBar } from './addressBar';
import { createQueryClient, keepCacheSaved, wipeSavedCache } from './cache';
import { inTab, isFreshInstall, onDevice, type Home } from './storage';
import { uniqueId } from './uniqueId';

const SESSION_KEY = 'session';

interface Credentials {
  token: string;
  /** Marks the saved cache as this sign-in's, without writing the token beside it. */
  id: string;
}

export interface Session {
  /** Absent when signed out. */
  signIn?: Credentials & { home: Home; stopSaving(): void };
  /** Each sign-in has its own, so that a late answer for one account cannot reach the next. */
  queryClient: QueryClient;
  /** The last session was ended by the service, not by its user. */
  wasEnded?: boolean;
}

/** Undefined until the stored session has been read. */
export const useSession = create<Session | undefined>(() => undefined);

function replaceSession(next: Session): void {
  const previous = useSession.getState();
  previous?.signIn?.stopSaving();
  useSession.setState(next, true);
  previous?.queryClient.clear();
}

async function enter(credentials: Credentials, home: Home): Promise<void> {
  const queryClient = createQueryClient();
  const stopSaving = await keepCacheSaved(queryClient, home.cache, credentials.id);
  replaceSession({ signIn: { ...credentials, home, stopSaving }, queryClient });
}

export async function restoreSession(): Promise<void> {
  // Android can mount the app again while this state lives on.
  if (useSession.getState()) return;
  if (await isFreshInstall()) await onDevice.secrets.removeItem(SESSION_KEY);
  for (const home of [inTab, onDevice]) {
    const stored = await home?.secrets.getItem(SESSION_KEY);
    if (home && stored) return enter(JSON.parse(stored) as Credentials, home);
  }
  replaceSession({ queryClient: createQueryClient() });
}

export const canForgetSession = inTab !== undefined;

export async function startSession(token: string, isKept: boolean): Promise<void> {
  const [credentials, home] = [{ token, id: uniqueId() }, isKept ? onDevice : (inTab ?? onDevice)];
  await home.secrets.setItem(SESSION_KEY, JSON.stringify(credentials));
  await enter(credentials, home);
}

/** The one teardown, for sign-out and for any 401. pushToken.ts follows it, and deletes the device's token. */
export async function endSession({ isUnasked = false } = {}): Promise<void> {
  const { home, id } = useSession.getState()?.signIn ?? {};
  resetAddressBar();
  replaceSession({ queryClient: createQueryClient(), wasEnded: isUnasked });
  // Another tab may have stored a newer sign-in there.
  if (!id || !(await home?.secrets.getItem(SESSION_KEY))?.includes(id)) return;
  await Promise.all([home?.secrets.removeItem(SESSION_KEY), home && wipeSavedCache(home.cache)]);
}

export const currentToken = (): string | undefined => useSession.getState()?.signIn?.token;
