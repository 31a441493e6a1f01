import { Agent, request, type Dispatcher } from 'undici';
import type * as z from 'zod';
import { SECOND } from '../../domain/time';

/** The provider answered with an error. Its body can quote the call, so only the adapter that knows it reads it. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly headers: Dispatcher.ResponseData['headers'],
    readonly body: string,
  ) {
    super(`The provider answered HTTP ${status}`);
  }
}

export function readJson<T>(text: string, form: z.ZodType<T>): T | undefined {
  try {
    return form.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** A signal does not end a call that is still connecting. */
const dispatcher = new Agent({ connectTimeout: 4 * SECOND });

/**
 * Calls an outside service and reads its JSON. What it throws never holds the URL, which can carry a key or a pin. It
 * uses neither `fetch` nor `AbortSignal.timeout`, whose weak references hold each call's memory until a full collection.
 */
export async function callProvider<T>(
  url: string,
  form: z.ZodType<T>,
  init?: { method?: string; headers?: Record<string, string>; body?: string },
  timeout = 5 * SECOND,
): Promise<T> {
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(new DOMException('No answer in time', 'TimeoutError')), timeout);
  try {
    const response = await request(url, { ...init, dispatcher, signal: patience.signal });
    const body = await response.body.text();
    if (response.statusCode >= 300) throw new HttpError(response.statusCode, response.headers, body);
    const answer = readJson(body, form);
    if (answer === undefined) throw new Error("The provider's answer was not in its documented form");
    return answer;
  } finally {
    clearTimeout(timer);
  }
}

/** The provider gave no answer in time, so it may have done what was asked. */
export const isTimeout = (error: unknown): boolean => (error as Error | null)?.name === 'TimeoutError';
