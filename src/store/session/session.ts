import type { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import { uniqueId } from '../api/uniqueId';
import { createQueryClient, keepCacheSaved, restoreCache, wipeSavedCache } from '../cache/cache';
import { resetAddressBar } from '../device/addressBar';
import { inTab, isFreshInstall, onDevice, type StorageArea } from '../device/storage';

const SESSION_KEY = 'session';

interface Credentials {
  token: string;
  /** Marks the saved cache as this sign-in's, without writing the token beside it. */
  id: string;
}

/** Why a session ended, where its user did not just sign out of this device. */
export type Ending = 'expired' | 'deleted' | 'wrongNumbers' | 'everywhere';

interface Session {
  /** Absent when signed out. */
  signIn?: Credentials & { area: StorageArea; stopSaving(): void };
  /** Each viewer has its own, so that a late answer for one account or consumer cannot reach the next. */
  queryClient: QueryClient;
  /** New with each viewer, whose screens then start afresh. */
  viewKey?: string;
  /** The place in the change feed from just before this cache's first read, where that is known. */
  firstCursor?: string;
  ending?: Ending;
}

/** Undefined until the stored session has been read. */
export const useSession = create<Session | undefined>(() => undefined);

function replaceSession(next: Session): void {
  const previous = useSession.getState();
  previous?.signIn?.stopSaving();
  useSession.setState(next, true);
  previous?.queryClient.clear();
}

function enter(
  credentials: Credentials,
  area: StorageArea,
  queryClient = createQueryClient(),
  firstCursor?: string,
): void {
  const stopSaving = keepCacheSaved(queryClient, area.cache, credentials.id);
  replaceSession({ signIn: { ...credentials, area, stopSaving }, queryClient, viewKey: uniqueId(), firstCursor });
}

export async function restoreSession(): Promise<void> {
  if (await isFreshInstall()) await onDevice.secrets.removeItem(SESSION_KEY);
  for (const area of [inTab, onDevice]) {
    const stored = await area?.secrets.getItem(SESSION_KEY);
    if (!area || !stored) continue;
    const credentials = JSON.parse(stored) as Credentials;
    return enter(credentials, area, await restoreCache(area.cache, credentials.id));
  }
  replaceSession({ queryClient: createQueryClient() });
}

export const canForgetSession = inTab !== undefined;

export async function startSession(token: string, isKept: boolean, firstCursor?: string): Promise<void> {
  const credentials = { token, id: uniqueId() };
  const area = isKept ? onDevice : (inTab ?? onDevice);
  await area.secrets.setItem(SESSION_KEY, JSON.stringify(credentials));
  enter(credentials, area, createQueryClient(), firstCursor);
}

/** The session is now another consumer's. All that was read, saved or opened for the last one goes. */
export async function changeViewer(): Promise<void> {
  const signIn = useSession.getState()?.signIn;
  if (!signIn) return;
  resetAddressBar();
  enter(signIn, signIn.area);
  await wipeSavedCache(signIn.area.cache);
}

/** The one teardown, for sign-out and for any 401. pushToken.ts follows it, and deletes the device's token. */
export async function endSession(ending?: Ending): Promise<void> {
  const { area, id } = useSession.getState()?.signIn ?? {};
  resetAddressBar();
  replaceSession({ queryClient: createQueryClient(), ending });
  // Another tab may have stored a newer sign-in there.
  if (!id || !(await area?.secrets.getItem(SESSION_KEY))?.includes(id)) return;
  await Promise.all([area?.secrets.removeItem(SESSION_KEY), area && wipeSavedCache(area.cache)]);
}

export const currentToken = (): string | undefined => useSession.getState()?.signIn?.token;

/** Ends the session of this token. Another call's 401 may have ended it first, without knowing why. */
export async function endBecause(ending: Ending, token: string | undefined): Promise<void> {
  if (token === currentToken()) await endSession(ending);
  else if (useSession.getState()?.ending) useSession.setState({ ending });
}
