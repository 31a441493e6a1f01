import type { z } from 'zod';
import { SECOND } from '../../domain/time';

const TIMEOUT = 5 * SECOND;

/** Calls an outside service and reads its JSON. What it throws never holds the URL, which can carry a key or a pin. */
export async function callProvider<T>(url: string, answer: z.ZodType<T>, init?: RequestInit): Promise<T> {
  const response = await fetch(url, { ...init, redirect: 'error', signal: AbortSignal.timeout(TIMEOUT) });
  const body = await response.text();
  if (!response.ok) throw new Error(`The provider answered HTTP ${response.status}`);
  try {
    return answer.parse(JSON.parse(body));
  } catch {
    throw new Error("The provider's answer was not in its documented form");
  }
}

/** The provider gave no answer in time, so it may have done what was asked. */
export const isTimeout = (error: unknown): boolean => (error as Error | null)?.name === 'TimeoutError';
