import { useMutation } from '@tanstack/react-query';
import { limits } from '../../domain/limits';
import type { SignIn, VerifyInput } from '../../domain/schemas/account';
import { api, type ApiError } from './api';
import { endSession, startSession } from './session';

/** Asks for a code, and answers with the seconds until another can be sent. */
export function useSendCode() {
  return useMutation({
    mutationFn: (mobile: string) =>
      api('POST', '/auth/otp', { body: { mobile } }).then(
        () => limits.resendSeconds as number,
        (error: ApiError) => {
          // A code is already on its way, perhaps from a try whose answer was lost.
          if (error.code === 'code_just_sent') return error.retryAfter ?? limits.resendSeconds;
          throw error;
        },
      ),
  });
}

export function useVerifyCode() {
  return useMutation({
    mutationFn: (body: VerifyInput) => api<SignIn>('POST', '/auth/verify', { body }),
    onSuccess: ({ token }) => startSession(token),
  });
}

/** Wipes the device at once, with or without a signal. */
export function signOut(): Promise<void> {
  api('POST', '/auth/sign-out').catch(() => {});
  return endSession();
}
