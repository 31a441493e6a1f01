// An admin's second factor: RFC 6238 with its defaults. Its secret is stored encrypted under TANKER_SECRET.
import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';
import { SECOND } from '../../domain/time';
import type { Db, Row } from '../db/tables';

const STEP = 30 * SECOND;
const IV_BYTES = 12;
const TAG_BYTES = 16;

type Holder = Pick<Row<'staff'>, 'id' | 'totpSecret' | 'totpStep'>;

const keyOf = (serviceSecret: string): Buffer =>
  Buffer.from(hkdfSync('sha256', serviceSecret, '', 'second factor', 32));

/** A new factor: what to store, and the address that an authenticator app scans. */
export function newFactor(serviceSecret: string, mobile: string): { totpSecret: string; totpUri: string } {
  const secret = new Secret({ size: 20 });
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv('aes-256-gcm', keyOf(serviceSecret), iv);
  const sealed = Buffer.concat([iv, cipher.update(secret.base32), cipher.final(), cipher.getAuthTag()]);
  return {
    totpSecret: sealed.toString('base64url'),
    totpUri: new TOTP({ issuer: 'Water Tanker', label: mobile, secret }).toString(),
  };
}

/** Undefined where the factor was made under another TANKER_SECRET. */
export function factorOf(serviceSecret: string, { totpSecret }: Holder): TOTP | undefined {
  const sealed = Buffer.from(totpSecret ?? '', 'base64url');
  try {
    const decipher = createDecipheriv('aes-256-gcm', keyOf(serviceSecret), sealed.subarray(0, IV_BYTES));
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    return new TOTP({
      secret: String(Buffer.concat([decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()])),
    });
  } catch {
    return undefined;
  }
}

/** Takes the code of this step or one beside it, each step once. */
export async function takeTotp(trx: Db, factor: TOTP, admin: Holder, token: string, now: number): Promise<boolean> {
  const offset = factor.validate({ token, timestamp: now, window: 1 });
  const totpStep = Math.floor(now / STEP) + (offset ?? 0);
  if (offset === null || totpStep <= admin.totpStep) return false;
  await trx.updateTable('staff').set({ totpStep }).where('id', '=', admin.id).execute();
  return true;
}

/** The code that would be taken next, for the demo to show. */
export function nextTotp(serviceSecret: string, admin: Holder, now: number): string | undefined {
  return factorOf(serviceSecret, admin)?.generate({ timestamp: Math.max(now, (admin.totpStep + 1) * STEP) });
}
