import { DeviceTokenInput, Preferences } from '../../domain/schemas/account';
import { viewerOf } from '../core/access';
import { noContent, type Routes } from '../core/routes';
import type { Viewer } from '../core/who';
import { readPreferences, savePreferences } from './preferences';
import { saveDeviceToken } from './pushes';

const ownerOf = (viewer: Viewer): string => (viewer.role === 'consumer' ? viewer.consumerId : viewer.staffId);

export const notificationRoutes: Routes = (app, ctx) => {
  const response = { 200: Preferences };

  app.get('/me/settings', { schema: { response } }, (call) =>
    readPreferences(ctx.city, ctx.db, ownerOf(viewerOf(call))),
  );

  app.patch('/me/settings', { schema: { body: Preferences.partial(), response } }, async (call) => {
    const ownerId = ownerOf(viewerOf(call));
    await ctx.transact((trx) => savePreferences(ctx.city, trx, ownerId, call.body));
    return readPreferences(ctx.city, ctx.db, ownerId);
  });

  app.post('/device-tokens', { schema: { body: DeviceTokenInput, response: noContent } }, async (call, reply) => {
    if (ctx.sendPush) await saveDeviceToken(ctx, call.session, call.body);
    return reply.code(204).send();
  });
};
