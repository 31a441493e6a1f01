import { onlineManager } from '@tanstack/react-query';
import { limits } from '../../../domain/limits';
import type { ErrorBody } from '../../../domain/schemas/common';
import { SECOND } from '../../../domain/time';
import { useLanguage } from '../language/language';
import { changeViewer, currentToken, endSession, useSession } from '../session/session';
import { mayBeDeleted, viewerOf } from '../session/viewer';
import { apiError } from './apiError';
import { apiUrl } from './apiUrl';

/** Just under ten seconds, so that the offline banner is up by then. */
export const TIMEOUT = 9.5 * SECOND;

interface Options {
  query?: object;
  body?: object;
  /** Sent as it is, in place of a JSON body. */
  bytes?: ArrayBuffer;
  idempotencyKey?: string;
  /** For a call that is known to take long, such as an upload. */
  timeout?: number;
  /** Another session's than the present one. */
  token?: string;
  /** For a call that the service answers late on purpose, and that this signal may end. */
  heldUntil?: AbortSignal;
}

let callsStarted = 0;
let newestReported = 0;
let unansweredRead: { path: string; query?: object } | undefined;

/** A call that hung does not overrule a later one that got through. */
function reportConnection(call: number, isOnline: boolean, read?: typeof unansweredRead): void {
  if (call < newestReported) return;
  newestReported = call;
  unansweredRead = isOnline ? undefined : (read ?? unansweredRead);
  onlineManager.setOnline(isOnline);
}

/** Tries the read that went unanswered, since a link can pass a health check and still lose real calls. */
export function probeConnection(): void {
  const { path, query } =
    unansweredRead ?? (currentToken() ? { path: '/me' } : { path: '/city', query: { brief: true } });
  api('GET', path, { query }).catch(() => {});
}

/** Throws where no answer comes, or one that is not the service's own, such as a proxy's or a captive portal's page. */
async function exchange(url: string, init: RequestInit, { timeout = TIMEOUT, heldUntil }: Options) {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), timeout + (heldUntil ? limits.waitSeconds * SECOND : 0));
  heldUntil?.addEventListener('abort', () => abort.abort());
  try {
    const response = await fetch(url, { ...init, signal: abort.signal });
    if (response.ok && response.headers.get('content-type')?.startsWith('text/csv'))
      return { answer: await response.text() };
    const answer: unknown = response.status === 204 ? undefined : await response.json();
    if (response.ok) return { answer };
    const failure = answer as ErrorBody;
    if (typeof failure.code !== 'string') throw new Error(`HTTP ${response.status}`);
    return { failure };
  } finally {
    clearTimeout(timer);
  }
}

/** A list goes as its items with commas between them. */
function queryString(query: object = {}): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined && value !== null);
  return given.length > 0 ? `?${given.map(([name, value]) => `${name}=${encodeURIComponent(value)}`).join('&')}` : '';
}

export async function api<T>(
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE',
  path: string,
  options: Options = {},
): Promise<T> {
  const { query, body, bytes, idempotencyKey, heldUntil, token = currentToken() } = options;
  const client = token && token === currentToken() ? useSession.getState()?.queryClient : undefined;
  const viewer = client && viewerOf(client);
  const headers = {
    // Always, or a browser would send its own.
    'accept-language': useLanguage.getState().language,
    ...(token && { authorization: `Bearer ${token}` }),
    ...(viewer && { 'acting-for': encodeURIComponent(viewer) }),
    ...(body && { 'content-type': 'application/json' }),
    ...(bytes && { 'content-type': 'application/octet-stream' }),
    ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
  };
  const call = ++callsStarted;
  const read = method === 'GET' ? { path, query } : undefined;
  // A read that is known to take long, such as a large CSV, is no way to test a connection.
  const probe = options.timeout ? undefined : read;
  // A proxy may cut a held call short, which says nothing of the connection.
  const report = (isOnline: boolean): void => (heldUntil ? undefined : reportConnection(call, isOnline, probe));

  const url = apiUrl() + path + queryString(query);
  const init = { method, headers, body: bytes ?? (body && JSON.stringify(body)) };
  const { answer, failure } = await exchange(url, init, options).catch(() => {
    report(false);
    throw apiError({ code: 'offline', message: '', isWrite: !read });
  });

  report(failure?.code !== 'unavailable');
  if (!failure) return answer as T;
  if (failure.code === 'unauthorized' && client && token === currentToken())
    await endSession(mayBeDeleted(client) ? 'deleted' : 'expired');
  if (failure.code === 'switched' && client === useSession.getState()?.queryClient) await changeViewer();
  throw apiError(failure);
}

/** A record's path. The id can come from the browser's address bar. */
export const pathTo = (collection: string, id: string): string => `${collection}/${encodeURIComponent(id)}`;
