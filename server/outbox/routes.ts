import { DeviceTokenInput, Preferences } from '../../domain/schemas/account';
import { ownerIdOf } from '../core/access/actors';
import { needs, sessionOf, viewerOf, type Call } from '../core/access/callers';
import { noContent, type Routes } from '../core/api/routes';
import { readPreferences, savePreferences } from './preferences';
import { saveDeviceToken } from './pushes';

/** Settings belong to a person, and a key is none. */
const settingsOwner = (call: Call): string => ownerIdOf(viewerOf({ caller: sessionOf(call) }));

export const notificationRoutes: Routes = (app, ctx) => {
  const response = { 200: Preferences };

  app.get('/me/settings', { config: needs('settings.use'), schema: { response } }, (call) =>
    readPreferences(ctx.city, ctx.db, settingsOwner(call)),
  );

  app.patch(
    '/me/settings',
    { config: needs('settings.use'), schema: { body: Preferences.partial(), response } },
    async (call) => {
      const ownerId = settingsOwner(call);
      await ctx.transact((trx) => savePreferences(ctx.city, trx, ownerId, call.body));
      return readPreferences(ctx.city, ctx.db, ownerId);
    },
  );

  app.post(
    '/device-tokens',
    { config: needs('settings.use'), schema: { body: DeviceTokenInput, response: noContent } },
    async (call, reply) => {
      const session = sessionOf(call);
      if (ctx.sendPush) await saveDeviceToken(ctx, session, call.body);
      return reply.code(204).send();
    },
  );
};
