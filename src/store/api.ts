import { onlineManager } from '@tanstack/react-query';
import { stringify } from 'qs';
import type { ErrorBody } from '../../domain/schemas/common';
import { SECOND } from '../../domain/time';
import { strings } from '../utils/strings';
import { apiUrl } from './apiUrl';
import { currentToken, endSession } from './session';

/** Just under ten seconds, so that the offline banner is up by then. */
const TIMEOUT = 9.5 * SECOND;

type Failure = Omit<ErrorBody, 'code'> & { code: ErrorBody['code'] | 'offline' };

export class ApiError extends Error {
  readonly code: Failure['code'];
  readonly field?: string;
  readonly retryAfter?: number;

  constructor({ code, message, field, retryAfter }: Failure) {
    super(message);
    this.code = code;
    this.field = field;
    this.retryAfter = retryAfter;
  }
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

interface Options {
  query?: object;
  body?: object;
  idempotencyKey?: string;
}

let callsStarted = 0;
let newestJudged = 0;

/** A call that hung does not overrule a later one that got through. */
function judgeConnection(call: number, isOnline: boolean): void {
  if (call < newestJudged) return;
  newestJudged = call;
  onlineManager.setOnline(isOnline);
}

/** Throws where no answer comes, or one that is not the service's own, such as a proxy's or a captive portal's page. */
async function exchange(url: string, init: RequestInit): Promise<{ answer: unknown; failure?: ErrorBody }> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT);
  try {
    const response = await fetch(url, { ...init, signal: abort.signal });
    const answer: unknown = response.status === 204 ? undefined : await response.json();
    if (response.ok) return { answer };
    const failure = answer as ErrorBody;
    if (typeof failure.code !== 'string') throw new Error(`HTTP ${response.status}`);
    return { answer, failure };
  } finally {
    clearTimeout(timer);
  }
}

export async function api<T>(
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE',
  path: string,
  options: Options = {},
): Promise<T> {
  const { query, body, idempotencyKey } = options;
  const token = currentToken();
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(body && { 'content-type': 'application/json' }),
    ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
  };
  const call = ++callsStarted;
  const url = apiUrl() + path + stringify(query, { addQueryPrefix: true });
  const { answer, failure } = await exchange(url, { method, headers, body: body && JSON.stringify(body) }).catch(() => {
    judgeConnection(call, false);
    throw new ApiError({ code: 'offline', message: strings.offline.noAnswer });
  });

  judgeConnection(call, failure?.code !== 'unavailable');
  if (!failure) return answer as T;
  if (failure.code === 'unauthorized' && token === currentToken()) await endSession();
  throw new ApiError(failure);
}

/** A record's path. The id can come from the browser's address bar. */
export const pathTo = (collection: string, id: string): string => `${collection}/${encodeURIComponent(id)}`;
