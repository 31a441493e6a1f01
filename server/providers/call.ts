import type { z } from 'zod';
import { SECOND } from '../../domain/time';

/** The provider answered with an error. Its body can quote the call, so only the adapter that knows it reads it. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly headers: Headers,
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

/** Calls an outside service and reads its JSON. What it throws never holds the URL, which can carry a key or a pin. */
export async function callProvider<T>(
  url: string,
  form: z.ZodType<T>,
  init?: RequestInit,
  timeout = 5 * SECOND,
): Promise<T> {
  const response = await fetch(url, { ...init, redirect: 'error', signal: AbortSignal.timeout(timeout) });
  const body = await response.text();
  if (!response.ok) throw new HttpError(response.status, response.headers, body);
  const answer = readJson(body, form);
  if (answer === undefined) throw new Error("The provider's answer was not in its documented form");
  return answer;
}

/** The provider gave no answer in time, so it may have done what was asked. */
export const isTimeout = (error: unknown): boolean => (error as Error | null)?.name === 'TimeoutError';
