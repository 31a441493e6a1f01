import type { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import { resetAddressBar } from './addressBar';
import { createQueryClient, keepCacheSaved, wipeSavedCache } from './cache';
import { secretStorage } from './storage';
import { uniqueId } from './uniqueId';

const SESSION_KEY = 'session';

interface Credentials {
  token: string;
  /** Marks the saved cache as this sign-in's, without writing the token beside it. */
  id: string;
}

export interface Session {
  /** Absent when signed out. */
  credentials?: Credentials;
  /** Each sign-in has its own, so that a late answer for one account cannot reach the next. */
  queryClient: QueryClient;
  stopSaving?(): void;
}

/** Undefined until the stored session has been read. */
export const useSession = create<Session | undefined>(() => undefined);

async function enter(credentials?: Credentials): Promise<void> {
  const previous = useSession.getState();
  previous?.stopSaving?.();
  const queryClient = createQueryClient();
  const stopSaving = credentials && (await keepCacheSaved(queryClient, credentials.id));
  useSession.setState({ credentials, queryClient, stopSaving }, true);
  previous?.queryClient.clear();
}

export async function restoreSession(): Promise<void> {
  // A keychain that cannot be read, as after a change of screen lock, means signing in again.
  const stored = await secretStorage.getItem(SESSION_KEY).catch(() => null);
  await enter(stored ? (JSON.parse(stored) as Credentials) : undefined);
}

export async function startSession(token: string): Promise<void> {
  const credentials = { token, id: uniqueId() };
  // Where the keychain refuses, the sign-in still lasts until the app closes.
  await secretStorage.setItem(SESSION_KEY, JSON.stringify(credentials)).catch(() => {});
  await enter(credentials);
}

/** The one teardown, for sign-out and for any 401. */
export async function endSession(): Promise<void> {
  resetAddressBar();
  await Promise.all([enter(), secretStorage.removeItem(SESSION_KEY), wipeSavedCache()]);
}

export const currentToken = (): string | undefined => useSession.getState()?.credentials?.token;
