import type * as z from 'zod';
import {
  AuditEntry,
  AuditQuery,
  Closure,
  ClosureInput,
  Hydrant,
  HydrantInput,
  HydrantLoad,
  HydrantPatch,
  MobileHolders,
  MobileQuery,
  StaffInput,
  StaffMember,
  StaffPatch,
} from '../../domain/schemas/admin';
import { IdParams, pageOf, rankedPageOf } from '../../domain/schemas/common';
import { needs, viewerOf } from '../core/access/callers';
import { attemptOf, created, createSchema } from '../core/api/creates';
import { freshCity, noContent, whole, type Routes } from '../core/api/routes';
import { listedHydrants } from '../core/loadedCity/city';
import { listAudit } from './auditList';
import { addClosure, removeClosure } from './closures';
import { addToCity, changeCity, found } from './edit';
import { addHydrant, saveHydrant } from './hydrants';
import { readMobileHolders } from './mobileHolders';
import { readOverview } from './overview';
import { addStaff, presentStaff, saveStaff, staffWhere } from './staff';

const config = needs('city.edit');
const listOf = <T extends z.ZodType>(item: T) => ({
  config: needs('city.read'),
  schema: { response: { 200: pageOf(item) } },
});

export const overviewRoutes: Routes = (app, ctx) => {
  app.get('/overview', listOf(HydrantLoad), async () =>
    freshCity(ctx).then(async () => whole(await readOverview(ctx))),
  );

  app.get(
    '/audit',
    { config: needs('city.read'), schema: { querystring: AuditQuery, response: { 200: rankedPageOf(AuditEntry) } } },
    (call) => listAudit(ctx, call.query),
  );
};

export const hydrantRoutes: Routes = (app, ctx) => {
  const read = (id: string) => found('hydrant', ctx.city.hydrants.get(id));

  app.get('/hydrants', listOf(Hydrant), async () => whole(listedHydrants(await freshCity(ctx))));

  app.post('/hydrants', { config, schema: createSchema(HydrantInput, Hydrant) }, async (call, reply) =>
    created(
      reply,
      await addToCity(ctx, viewerOf(call), attemptOf(call), {
        id: call.body.code,
        add: (edit) => addHydrant(edit, call.body),
        read,
        describe: ({ name }) => name,
      }),
    ),
  );

  app.patch(
    '/hydrants/:id',
    { config, schema: { params: IdParams, body: HydrantPatch, response: { 200: Hydrant } } },
    async (call) => {
      await changeCity(ctx, viewerOf(call), (edit) => saveHydrant(edit, call.params.id, call.body));
      return read(call.params.id);
    },
  );
};

export const closureRoutes: Routes = (app, ctx) => {
  app.get('/closures', listOf(Closure), async () => {
    const { closures, today } = await freshCity(ctx);
    return whole(closures.filter(({ to }) => to >= today()));
  });

  app.post('/closures', { config, schema: createSchema(ClosureInput, Closure) }, async (call, reply) =>
    created(
      reply,
      await addToCity(ctx, viewerOf(call), attemptOf(call), {
        add: (edit, id) => addClosure(edit, id, call.body),
        read: (id) =>
          found(
            'closure',
            ctx.city.closures.find((closure) => closure.id === id),
          ),
        describe: ({ from, to, notice }) => `${from} - ${to}, "${notice}"`,
      }),
    ),
  );

  app.delete('/closures/:id', { config, schema: { params: IdParams, response: noContent } }, async (call, reply) => {
    await changeCity(ctx, viewerOf(call), (edit) => removeClosure(edit, call.params.id));
    return reply.code(204).send();
  });
};

export const staffRoutes: Routes = (app, ctx) => {
  const read = async (id: string) => presentStaff(await staffWhere(ctx.db, { id }).executeTakeFirstOrThrow());

  app.get('/staff', listOf(StaffMember), async () => whole((await staffWhere(ctx.db).execute()).map(presentStaff)));

  app.get(
    '/mobile-holders',
    { config: needs('city.read'), schema: { querystring: MobileQuery, response: { 200: MobileHolders } } },
    (call) => readMobileHolders(ctx, call.query.mobile),
  );

  app.post('/staff', { config, schema: createSchema(StaffInput, StaffMember) }, async (call, reply) => {
    let totpUri: string | undefined;
    const saved = await addToCity(ctx, viewerOf(call), attemptOf(call), {
      add: async (edit, id) => (totpUri = await addStaff(edit, id, call.body, ctx.secret)),
      read,
      describe: ({ name, mobile }) => `${name}, ${mobile}`,
    });
    return { ...created(reply, saved), totpUri };
  });

  app.patch(
    '/staff/:id',
    { config, schema: { params: IdParams, body: StaffPatch, response: { 200: StaffMember } } },
    async (call) => {
      const totpUri = await changeCity(ctx, viewerOf(call), (edit) =>
        saveStaff(edit, call.params.id, call.body, ctx.secret),
      );
      return { ...(await read(call.params.id)), totpUri };
    },
  );
};
