import { isIP } from 'node:net';
import * as z from 'zod';
import { Fault } from './refusal';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });
const baseUrl = z
  .string('is not set')
  // Infobip's portal shows an account's host without a scheme.
  .transform((text) => (text.includes('://') ? text : `https://${text}`).replace(/\/+$/, ''))
  .pipe(webAddress);
const count = z.coerce.number('must be a whole number').int('must be a whole number').min(0, 'must not be negative');

const isProxyAddress = (entry: string): boolean => entry === 'loopback' || isIP(entry.replace(/\/\d+$/, '')) !== 0;

/** A count of proxies, or their addresses. "true" is one proxy: trusting every hop would let clients pick their IP. */
const trustProxy = z
  .string()
  .transform((text): number | string[] => {
    if (/^(true|false)$/i.test(text)) return Number(text.toLowerCase() === 'true');
    return /^\d+$/.test(text) ? Number(text) : text.split(/\s*,\s*/);
  })
  .refine(
    (value) => typeof value === 'number' || value.every(isProxyAddress),
    'must be the number of proxies in front, or their addresses separated by commas',
  );

const CommonSettings = z.object({
  DATABASE_URL: z
    .string()
    .refine((url) => !/^(?!postgres(ql)?:)\w+:\/\//i.test(url), "must be a postgres:// URL or a SQLite file's path")
    .default('tanker.db'),
  HOST: z.string().default('127.0.0.1'),
  PORT: count.max(65535, 'must be at most 65535').default(3000),
  TRUST_PROXY: trustProxy.default(['loopback']),
  PUBLIC_URL: baseUrl.optional(),
  SMS_SENDER: z.string().default('TANKER'),
  SMS_PER_SECOND: count.min(1, 'must be at least 1').default(20),
  FCM_KEY_FILE: z.string().optional(),
  FCM_URL: baseUrl.default('https://fcm.googleapis.com'),
  OSRM_URL: baseUrl.optional(),
  GOOGLE_MAPS_KEY: z.string().optional(),
  GOOGLE_GEOCODE_URL: baseUrl.default('https://maps.googleapis.com/maps/api/geocode/json'),
  TILE_URL: z
    .string()
    .regex(/^https?:\/\/(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})/, 'must be like https://tiles.example.org/{z}/{x}/{y}.png')
    .optional(),
  CODES_PER_IP_HOUR: count.min(1, 'must be at least 1').default(200),
  CODES_PER_DAY: count.min(1, 'must be at least 1').default(5000),
});

const Secret = z.object({
  TANKER_SECRET: z.string('is not set').min(32, 'must have 32 characters or more (try: openssl rand -hex 32)'),
});

const ServiceSettings = CommonSettings.extend({
  ...Secret.shape,
  INFOBIP_URL: baseUrl,
  INFOBIP_KEY: z.string('is not set').regex(/^[ -~]+$/, 'has a character that no API key has'),
});

export type Settings = z.infer<typeof CommonSettings>;
export type ServiceSettings = z.infer<typeof ServiceSettings>;

function read<T>(schema: z.ZodType<T>, env: NodeJS.ProcessEnv): T {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Fault(result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`).join('\n'));
}

export const readSettings = (env: NodeJS.ProcessEnv): Settings => read(CommonSettings, env);
export const readSecret = (env: NodeJS.ProcessEnv): string => read(Secret, env).TANKER_SECRET;
export const readServiceSettings = (env: NodeJS.ProcessEnv): ServiceSettings => read(ServiceSettings, env);
