import { IdParams, pageOf } from '../../domain/schemas/common';
import { Key, KeyInput } from '../../domain/schemas/keys';
import { needs, viewerOf } from '../core/access/callers';
import { attemptOf, created, createSchema } from '../core/api/creates';
import { noContent, whole, type Routes } from '../core/api/routes';
import { addKey, listKeys, removeKey } from './keys';

export const keyRoutes: Routes = (app, ctx) => {
  const config = needs('city.edit');

  app.get('/keys', { config: needs('city.read'), schema: { response: { 200: pageOf(Key) } } }, async () =>
    whole(await listKeys(ctx.db)),
  );

  app.post('/keys', { config, schema: createSchema(KeyInput, Key) }, async (call, reply) =>
    created(reply, await addKey(ctx, viewerOf(call), call.body, attemptOf(call))),
  );

  app.delete('/keys/:id', { config, schema: { params: IdParams, response: noContent } }, async (call, reply) => {
    await removeKey(ctx, viewerOf(call), call.params.id);
    return reply.code(204).send();
  });
};
