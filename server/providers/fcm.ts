// Firebase Cloud Messaging's HTTP v1 API.
import { readFile } from 'node:fs/promises';
import { importPKCS8, SignJWT } from 'jose';
import * as z from 'zod';
import { MINUTE, SECOND } from '../../domain/time';
import { Fault } from '../refusal';
import type { Settings } from '../settings';
import { callProvider, HttpError, readJson } from './call';
import { countFailure } from './failures';

const TIMEOUT = 10 * SECOND;

export interface Push {
  token: string;
  title: string;
  body: string;
  data: Record<string, string>;
  /** A push replaces the one on the phone that has its tag. */
  tag: string;
  expiresAt: number;
}

/** Resolves once FCM has taken the push. Whatever else it throws than a `PushRefused` may pass. */
export type SendPush = (push: Push) => Promise<void>;

export class PushRefused extends Error {
  constructor(
    message: string,
    readonly advice: { isTokenGone?: boolean; retryAfter?: number },
  ) {
    super(message);
  }
}

const KeyFile = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url({ protocol: /^https?$/ }),
});
const Grant = z.object({ access_token: z.string(), expires_in: z.number() });
const GrantError = z.object({ error: z.string(), error_description: z.string().default('') });
const SendError = z.object({
  error: z.object({
    status: z.string().default(''),
    message: z.string().default(''),
    details: z.array(z.object({ '@type': z.string(), errorCode: z.string() }).partial()).default([]),
  }),
});

async function readKey(file: string) {
  const text = await readFile(file, 'utf8').catch(({ code }: NodeJS.ErrnoException) => {
    throw new Fault(`FCM_KEY_FILE could not be read (${code}): ${file}`);
  });
  const account = readJson(text.trim(), KeyFile);
  const key = account && (await importPKCS8(account.private_key, 'RS256').catch(() => undefined));
  if (account && key) return { ...account, key };
  throw new Fault("FCM_KEY_FILE must be a service account's JSON key, from Firebase's Project settings.");
}

/** Gives an access token, which is kept until shortly before it ends, or until it is named as refused. */
function accessTokens(account: Awaited<ReturnType<typeof readKey>>, now: () => number) {
  let held: { token: string; until: number } | undefined;
  let renewal: Promise<string> | undefined;

  async function renew(): Promise<string> {
    const at = now();
    const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/firebase.messaging' })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt(new Date(at))
      .setExpirationTime(new Date(at + 60 * MINUTE))
      .sign(account.key);
    const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
    const init = { method: 'POST', headers: { 'content-type': 'application/x-www-form-urlencoded' }, body: `${body}` };
    const grant = await callProvider(account.token_uri, Grant, init, TIMEOUT).catch((error) => {
      const cause = error instanceof HttpError && readJson(error.body, GrantError);
      throw new Error(`Google gave no access token: ${cause ? Object.values(cause).join(', ') : error}`);
    });
    held = { token: grant.access_token, until: at + grant.expires_in * SECOND - MINUTE };
    return held.token;
  }

  return async (refused?: string): Promise<string> =>
    held && held.token !== refused && now() < held.until
      ? held.token
      : (renewal ??= renew().finally(() => (renewal = undefined)));
}

function refusalOf({ status, headers, body }: HttpError, { token }: Push, now: number): PushRefused {
  const { error } = readJson(body, SendError) ?? {};
  const detail = (type: string) => error?.details.find((entry) => entry['@type']?.endsWith(type));
  const code = detail('FcmError')?.errorCode;
  const cause = `${code ?? error?.status ?? ''} ${error?.message.replaceAll(token, '[token]') ?? ''}`;
  const wait = headers['retry-after'] ?? '';
  const usualWait = status === 429 ? MINUTE : 0;
  const retryAfter = (/^\d+$/.test(wait) ? Number(wait) * SECOND : Date.parse(wait) - now) || usualWait;
  return new PushRefused(`FCM answered HTTP ${status}: ${cause.trim()}`, {
    // A bare 404 may be a wrong FCM_URL, and a 403 a wrong key file. Neither may wipe every token.
    isTokenGone: code === 'UNREGISTERED' || (code === 'INVALID_ARGUMENT' && !detail('BadRequest')),
    retryAfter: status === 429 || status >= 500 ? retryAfter : undefined,
  });
}

function messageOf({ token, title, body, data, tag, expiresAt }: Push, now: number) {
  const seconds = (span: number): number => Math.ceil(span / SECOND);
  return {
    token,
    notification: { title, body },
    data,
    android: { priority: 'high', ttl: `${seconds(expiresAt - now)}s`, notification: { tag } },
    apns: {
      headers: { 'apns-collapse-id': tag, 'apns-expiration': String(seconds(expiresAt)) },
      payload: { aps: { sound: 'default' } },
    },
  };
}

/** Undefined where no key file is set. */
export async function fcm({ FCM_KEY_FILE, FCM_URL }: Settings, now: () => number): Promise<SendPush | undefined> {
  if (!FCM_KEY_FILE) return undefined;
  const account = await readKey(FCM_KEY_FILE);
  const accessToken = accessTokens(account, now);
  const url = `${FCM_URL}/v1/projects/${encodeURIComponent(account.project_id)}/messages:send`;

  async function send(push: Push, refused?: string): Promise<void> {
    const bearer = await accessToken(refused);
    const headers = { authorization: `Bearer ${bearer}`, 'content-type': 'application/json' };
    const init = { method: 'POST', headers, body: JSON.stringify({ message: messageOf(push, now()) }) };
    await callProvider(url, z.object({ name: z.string() }), init, TIMEOUT).catch((error: unknown) => {
      if (!(error instanceof HttpError)) throw error;
      if (error.status === 401 && !refused) return send(push, bearer);
      throw refusalOf(error, push, now());
    });
  }
  return (push) =>
    send(push).catch((error: unknown) => {
      // An app that has been removed from its phone is no fault of the provider's.
      if (!(error instanceof PushRefused && error.advice.isTokenGone)) countFailure('pushes');
      throw error;
    });
}
