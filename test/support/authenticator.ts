// An authenticator app, written from RFC 6238 and apart from the library that the server uses.
import { createHmac } from 'node:crypto';

/** The code that an `otpauth://` address gives at a time. */
export function totpAt(totpUri: string, time: number): string {
  const bits = [...(new URL(totpUri).searchParams.get('secret') ?? '')]
    .map((letter) => 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567'.indexOf(letter).toString(2).padStart(5, '0'))
    .join('');
  const key = Buffer.from((bits.match(/.{8}/g) ?? []).map((byte) => parseInt(byte, 2)));
  const step = Buffer.alloc(8);
  step.writeUInt32BE(Math.floor(time / 30_000), 4);
  const mac = createHmac('sha1', key).update(step).digest();
  return String((mac.readUInt32BE(mac.readUInt8(19) % 16) & 0x7fffffff) % 1e6).padStart(6, '0');
}
