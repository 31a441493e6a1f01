import { IdParams, patchOf } from '../../domain/schemas/common';
import { Driver, DriverInput, Fleet, Tanker, TankerInput } from '../../domain/schemas/fleet';
import { staffOf, staffOnly } from '../core/access';
import { attemptOf, created, createSchema } from '../core/creates';
import type { Routes } from '../core/routes';
import { addDriver, addTanker, readFleet, updateDriver, updateTanker } from './fleet';

export const fleetRoutes: Routes = (app, ctx) => {
  app.get('/fleet', { config: staffOnly, schema: { response: { 200: Fleet } } }, (call) =>
    readFleet(ctx, staffOf(call).hydrantId),
  );

  app.post('/fleet/tankers', { config: staffOnly, schema: createSchema(TankerInput, Tanker) }, async (call, reply) =>
    created(reply, await addTanker(ctx, staffOf(call).hydrantId, call.body, attemptOf(call))),
  );

  app.patch(
    '/fleet/tankers/:id',
    { config: staffOnly, schema: { params: IdParams, body: patchOf(TankerInput), response: { 200: Tanker } } },
    (call) => updateTanker(ctx, staffOf(call).hydrantId, call.params.id, call.body),
  );

  app.post('/fleet/drivers', { config: staffOnly, schema: createSchema(DriverInput, Driver) }, async (call, reply) =>
    created(reply, await addDriver(ctx, staffOf(call).hydrantId, call.body, attemptOf(call))),
  );

  app.patch(
    '/fleet/drivers/:id',
    { config: staffOnly, schema: { params: IdParams, body: patchOf(DriverInput), response: { 200: Driver } } },
    (call) => updateDriver(ctx, staffOf(call).hydrantId, call.params.id, call.body),
  );
};
