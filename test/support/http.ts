import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export async function listen(handler: RequestListener, wanted = 0) {
  const server = createServer(handler).listen(wanted, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    port,
    url: `http://127.0.0.1:${port}`,
    dropConnections: () => server.closeAllConnections(),
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** It is below the ports that the system hands out, so no other listener or connection takes it before it is used. */
export async function freePort(): Promise<number> {
  for (;;) {
    const taken = await listen(() => {}, randomInt(20_000, 32_000)).catch((error: NodeJS.ErrnoException) =>
      error.code === 'EADDRINUSE' ? undefined : Promise.reject(error),
    );
    await taken?.stop();
    if (taken) return taken.port;
  }
}
