import type { ErrorBody } from '../../../domain/schemas/common';

type Failure = Omit<ErrorBody, 'code'> & {
  code: ErrorBody['code'] | 'offline';
  /** Of an `offline` failure, which has no message: the call may have been saved all the same. */
  isWrite?: boolean;
};
export type ApiError = Error & Failure;

export const apiError = (failure: Failure): ApiError => Object.assign(new Error(failure.message), failure);

/** No rule refused the call: the same one may work later. */
export const isTransient = ({ code }: ApiError): boolean => ['offline', 'unavailable', 'internal'].includes(code);

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}
