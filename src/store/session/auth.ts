import type { SignIn } from '../../../domain/schemas/account';
import type { Changes } from '../../../domain/schemas/changes';
import { isTransient, type ApiError } from '../api/apiError';
import { api } from '../api/client';
import { useWrite } from '../cache/writes';
import { onDevice } from '../device/storage';
import { currentToken, endBecause, endSession, startSession } from './session';
import { meKey } from './viewer';

/** Outlasts sign-out. With it, a stranger's wrong codes cannot lock this device out. */
const DEVICE_KEY = 'device';
/** Tokens that were signed out here, and that the service has yet to hear of. */
const UNSENT_KEY = 'signedOut';

/** The mobile for which a code was last asked with no answer. */
let unansweredFor: string | undefined;

export const useSendCode = () =>
  useWrite(meKey, async (mobile: string) => {
    const body = { mobile, deviceKey: await onDevice.secrets.getItem(DEVICE_KEY) };
    const isRetry = unansweredFor === mobile;
    unansweredFor = undefined;
    await api('POST', '/auth/otp', { body }).catch((error: ApiError) => {
      if (error.code === 'offline') unansweredFor = mobile;
      // The try that went unanswered did send one.
      if (!(isRetry && error.code === 'code_just_sent')) throw error;
    });
  });

export const useVerifyCode = (isKept: boolean) =>
  useWrite(meKey, async (input: { mobile: string; code: string; totp: string }, { idempotencyKey: retryKey }) => {
    const body = { ...input, retryKey, deviceKey: await onDevice.secrets.getItem(DEVICE_KEY) };
    const { token, deviceKey } = await api<SignIn>('POST', '/auth/verify', { body });
    await onDevice.secrets.setItem(DEVICE_KEY, deviceKey);
    // What is read after the feed's first step need not be read twice. The app works without it.
    const firstStep = await api<Changes>('GET', '/changes', { token }).catch(() => undefined);
    await startSession(token, isKept, firstStep?.cursor);
  });

const unsentSignOuts = async (): Promise<string[]> => (await onDevice.secrets.getItem(UNSENT_KEY))?.split(' ') ?? [];

function keepUnsent(tokens: string[]): Promise<unknown> {
  return tokens.length > 0
    ? onDevice.secrets.setItem(UNSENT_KEY, tokens.join(' '))
    : onDevice.secrets.removeItem(UNSENT_KEY);
}

export async function sendSignOuts(): Promise<void> {
  for (const token of await unsentSignOuts()) {
    if (await api('POST', '/auth/sign-out', { token }).then(() => false, isTransient)) return;
    await keepUnsent((await unsentSignOuts()).filter((other) => other !== token));
  }
}

/** Wipes the device at once. With no signal, the service hears of it when the signal returns. */
export async function signOut(): Promise<void> {
  const token = currentToken();
  if (token) await keepUnsent([...(await unsentSignOuts()), token]);
  await endSession();
  await sendSignOuts();
}

/** It needs a signal, and this device stays signed in until the service has answered, so that a failure can be retried. */
export async function signOutEverywhere(): Promise<void> {
  const token = currentToken();
  await api('POST', '/auth/sign-out', { body: { everywhere: true } });
  await endBecause('everywhere', token);
}
