import { SECOND } from '../../domain/time';
import type { ServiceContext } from '../core/context';
import { watchSchema } from '../db/health';
import { buildApp } from './http';
import type { Routes } from '../core/routes';
import { startJobs } from './jobs';
import { fcm } from '../providers/fcm';
import { infobip } from '../providers/infobip';
import { paced } from '../providers/sms';
import { Fault } from '../refusal';
import type { ServiceSettings } from '../settings';

export async function liveProviders(settings: ServiceSettings, now: () => number) {
  return { sms: paced(infobip(settings), settings.SMS_PER_SECOND), sendPush: await fcm(settings, now) };
}

/**
 * Listens and runs the jobs until SIGTERM or SIGINT, then finishes the calls and texts under way. It also stops, with an
 * error, once the database's schema is not the one that it started on.
 */
export async function runService(
  ctx: ServiceContext,
  onListening: (address: string) => void,
  extraRoutes?: Routes[],
): Promise<void> {
  const isSameSchema = await watchSchema(ctx.db);
  const { HOST: host, PORT: port } = ctx.settings;
  const app = await buildApp(ctx, extraRoutes);
  const address = await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE' ? new Fault(`Port ${port} is in use. Set PORT to another.`) : error;
  });
  let stop: (fault?: Error) => void = () => {};
  const stopped = new Promise<Error | undefined>((resolve) => (stop = resolve));
  process.on('SIGTERM', () => stop()).on('SIGINT', () => stop());
  async function checkSchema(): Promise<void> {
    if (!(await isSameSchema())) stop(new Fault("The database's schema has changed, so the service has stopped."));
  }
  const stopJobs = startJobs(ctx, [{ name: 'schema', every: 2 * SECOND, run: checkSchema }]);
  onListening(address);
  const fault = await stopped;

  ctx.log.info('stopping');
  // A kept-alive connection goes idle when its last answer is sent, and would hold the server open.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
  await Promise.all([app.close(), stopJobs()]);
  clearInterval(sweep);
  if (fault) throw fault;
}
