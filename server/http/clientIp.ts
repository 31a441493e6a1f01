import { normalizeIP } from '@fastify/rate-limit';

/** Some proxies forward `192.0.2.1:51234` or `[2001:db8::1]:51234`, and the port differs with each connection. */
export function clientIp(address: string): string {
  return normalizeIP(address.replace(/^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/, '$1$2'));
}
