import { DeviceTokenInput, Preferences } from '../../domain/schemas/account';
import { viewerOf } from '../core/access';
import { noContent, type Routes } from '../core/routes';
import type { Viewer } from '../core/who';
import { flag, type Row } from '../db/tables';
import { saveDeviceToken } from './pushes';

const ownerOf = (viewer: Viewer): string => (viewer.role === 'consumer' ? viewer.consumerId : viewer.staffId);

const present = (row: Row<'preferences'> | undefined): Preferences => ({
  pushRequests: row?.pushRequests !== 0,
  pushComplaints: row?.pushComplaints !== 0,
  optionalTexts: row?.optionalTexts !== 0,
  language: row?.language ?? 'en',
});

export const notificationRoutes: Routes = (app, ctx) => {
  const response = { 200: Preferences };

  app.get('/me/settings', { schema: { response } }, async (call) => {
    const saved = ctx.db.selectFrom('preferences').selectAll();
    return present(await saved.where('ownerId', '=', ownerOf(viewerOf(call))).executeTakeFirst());
  });

  app.patch('/me/settings', { schema: { body: Preferences.partial(), response } }, async (call) => {
    const { pushRequests, pushComplaints, optionalTexts, language } = call.body;
    const columns = {
      ownerId: ownerOf(viewerOf(call)),
      pushRequests: flag(pushRequests),
      pushComplaints: flag(pushComplaints),
      optionalTexts: flag(optionalTexts),
      language,
    };
    const saved = await ctx.transact((trx) =>
      trx
        .insertInto('preferences')
        .values(columns)
        .onConflict((conflict) => conflict.column('ownerId').doUpdateSet(columns))
        .returningAll()
        .executeTakeFirst(),
    );
    return present(saved);
  });

  app.post('/device-tokens', { schema: { body: DeviceTokenInput, response: noContent } }, async (call, reply) => {
    if (ctx.sendPush) await saveDeviceToken(ctx, call.session, call.body);
    return reply.code(204).send();
  });
};
