import { limits } from '../../domain/limits';
import { Coverage, PinInput } from '../../domain/schemas/admin';
import { Zone, ZoneInput } from '../../domain/schemas/zones';
import { IdParams, pageOf, patchOf, Seen } from '../../domain/schemas/common';
import { needs, viewerOf } from '../core/access/callers';
import { attemptOf, created, createSchema } from '../core/api/creates';
import { freshCity, noContent, whole, type Routes } from '../core/api/routes';
import { withUploadLimit } from '../core/api/uploads';
import { coverageAt } from '../quotes/quotes';
import { addToCity, changeCity, found } from './edit';
import { addImportRoute } from './zoneImportRoute';
import { addZone, newZoneId, outlineOf, removeZone, saveZone } from './zones';

const config = needs('city.edit');

export const zoneRoutes: Routes = (app, ctx) => {
  const large = { config, bodyLimit: limits.zoneBytes };
  const read = (id: string) =>
    found(
      'zone',
      ctx.city.zones.find((zone) => zone.id === id),
    );

  app.get('/zones', { config: needs('city.read'), schema: { response: { 200: pageOf(Zone) } } }, async () =>
    whole((await freshCity(ctx)).zones),
  );

  app.post('/zones', { ...large, schema: createSchema(ZoneInput, Zone) }, async (call, reply) => {
    const { zones, bounds } = await freshCity(ctx);
    const { name, shape } = call.body;
    const outline = outlineOf(shape, bounds);
    const add = { id: newZoneId(zones, name), read, describe: (zone: Zone) => zone.name };
    return created(
      reply,
      await addToCity(ctx, viewerOf(call), attemptOf(call), {
        ...add,
        add: (edit, id) => addZone(edit, id, name, outline),
      }),
    );
  });

  app.patch(
    '/zones/:id',
    { ...large, schema: { params: IdParams, body: patchOf(ZoneInput), response: { 200: Zone } } },
    async (call) => {
      const { shape, ...patch } = call.body;
      const outline = shape && outlineOf(shape, (await freshCity(ctx)).bounds);
      await changeCity(ctx, viewerOf(call), (edit) => saveZone(edit, call.params.id, { ...patch, outline }));
      return read(call.params.id);
    },
  );

  app.delete(
    '/zones/:id',
    { config, schema: { params: IdParams, body: Seen, response: noContent } },
    async (call, reply) => {
      await changeCity(ctx, viewerOf(call), (edit) => removeZone(edit, call.params.id, call.body.version));
      return reply.code(204).send();
    },
  );

  withUploadLimit(app, (uploads) => addImportRoute(uploads, ctx));

  app.get(
    '/coverage',
    { config: needs('city.read'), schema: { querystring: PinInput, response: { 200: Coverage } } },
    async ({ query }) => freshCity(ctx).then(() => coverageAt(ctx, query)),
  );
};
