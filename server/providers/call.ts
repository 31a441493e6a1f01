import http, { type IncomingHttpHeaders, type IncomingMessage } from 'node:http';
import https from 'node:https';
import { text as readText } from 'node:stream/consumers';
import type * as z from 'zod';
import { SECOND } from '../../domain/time';

/** Node gives each of a host's addresses but the last only 250 ms, which is too little on a slow link. */
const CONNECTING = { autoSelectFamilyAttemptTimeout: 2 * SECOND };

/** The provider answered with an error. Its body can quote the call, so only the adapter that knows it reads it. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly headers: IncomingHttpHeaders,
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

/**
 * Calls an outside service and reads its JSON. What it throws never holds the URL, which can carry a key or a pin. It
 * uses neither `fetch` nor `AbortSignal.timeout`, whose weak references hold each call's memory until a full collection.
 */
export async function callProvider<T>(
  url: string,
  form: z.ZodType<T>,
  { body, ...options }: { method?: string; headers?: Record<string, string>; body?: string } = {},
  timeout = 5 * SECOND,
): Promise<T> {
  const call = (/^https:/i.test(url) ? https : http).request(url, { ...CONNECTING, ...options });
  let timedOut: Error | undefined;
  const timer = setTimeout(
    () => call.destroy((timedOut = new DOMException('No answer in time', 'TimeoutError'))),
    timeout,
  );
  try {
    const response = await new Promise<IncomingMessage>((resolve, reject) =>
      call.on('response', resolve).on('error', reject).end(body),
    );
    const { statusCode = 0, headers } = response;
    const text = await readText(response);
    if (statusCode >= 300) throw new HttpError(statusCode, headers, text);
    const answer = readJson(text, form);
    if (answer === undefined) throw new Error("The provider's answer was not in its documented form");
    return answer;
  } catch (error) {
    throw timedOut ?? error;
  } finally {
    clearTimeout(timer);
  }
}

/** The provider gave no answer in time, so it may have done what was asked. */
export const isTimeout = (error: unknown): boolean => (error as Error | null)?.name === 'TimeoutError';
