import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';

/** A relay to a service on this machine that counts every byte, headers included. */
export async function startMeter(url: string) {
  const bytes = { sent: 0, received: 0 };
  const relay = createServer((near) => {
    const far = connect(Number(new URL(url).port), '127.0.0.1');
    near.on('data', ({ length }) => (bytes.sent += length)).on('error', () => {});
    far.on('data', ({ length }) => (bytes.received += length)).on('error', () => {});
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  return { url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`, bytes };
}
