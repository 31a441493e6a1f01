// A push token serves one sign-in, and is deleted when that ends.
import { focusManager, onlineManager } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { SECOND } from '../../../domain/time';
import { api } from '../api/client';
import { onDevice } from '../device/storage';
import { useSession } from '../session/session';
import { deletePushToken, fetchPushToken, onNewPushToken } from './messaging';

/** The sign-in that the device's token was made for. Stored, since with no signal a deletion has to wait. */
const HOLDER_KEY = 'pushHolder';
const LONGEST_WAIT = 30 * SECOND;

let lastTurn: Promise<unknown> = Promise.resolve();

/** One at a time, so that a slow deletion cannot take the next person's token. */
function inTurn(work: () => Promise<void>): Promise<void> {
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => {});
  return turn;
}

async function deleteIfEnded(): Promise<void> {
  const holder = await onDevice.cache.getItem(HOLDER_KEY);
  const session = useSession.getState();
  if (!holder || !session || holder === session.signIn?.id) return;
  await deletePushToken();
  await onDevice.cache.removeItem(HOLDER_KEY);
}

async function register(): Promise<void> {
  await deleteIfEnded();
  const signIn = useSession.getState()?.signIn;
  if (!signIn) return;
  await onDevice.cache.setItem(HOLDER_KEY, signIn.id);
  const body = { token: await fetchPushToken(), platform: Platform.OS };
  await api('POST', '/device-tokens', { body, token: signIn.token });
}

/** Deletes the token as a session ends, which stops its pushes even if the service cannot be told. */
export function deleteEndedPushTokens(): () => void {
  const attempt = (): void => void inTurn(deleteIfEnded).catch(() => {});
  const stops = [useSession.subscribe(attempt), onlineManager.subscribe(attempt), focusManager.subscribe(attempt)];
  return () => stops.forEach((stop) => stop());
}

/** Sends the token now and whenever it changes, until the service has it. */
export function keepPushTokenSent(): () => void {
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  function send(wait = SECOND): void {
    inTurn(async () => (isStopped ? undefined : register())).catch(() => {
      clearTimeout(timer);
      if (!isStopped) timer = setTimeout(() => send(Math.min(2 * wait, LONGEST_WAIT)), wait);
    });
  }
  send();
  const stopListening = onNewPushToken(() => send());
  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopListening?.();
  };
}
