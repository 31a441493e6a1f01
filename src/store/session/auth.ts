import type { SignIn } from '../../../domain/schemas/account';
import { isTransient } from '../api/apiError';
import { api } from '../api/client';
import { onDevice } from '../device/storage';
import { currentToken, endBecause, endSession, startSession } from './session';

/** Outlasts sign-out. With it, a stranger's wrong codes cannot lock this device out. */
const DEVICE_KEY = 'device';
/** Tokens that were signed out here, and that the service has yet to hear of. */
const UNSENT_KEY = 'signedOut';

export async function sendCode(mobile: string): Promise<void> {
  await api('POST', '/auth/otp', { body: { mobile, deviceKey: await onDevice.secrets.getItem(DEVICE_KEY) } });
}

export async function verifyCode(
  input: { mobile: string; code: string; totp: string },
  isKept: boolean,
): Promise<void> {
  const body = { ...input, deviceKey: await onDevice.secrets.getItem(DEVICE_KEY) };
  const { token, deviceKey } = await api<SignIn>('POST', '/auth/verify', { body });
  await onDevice.secrets.setItem(DEVICE_KEY, deviceKey);
  await startSession(token, isKept);
}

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
