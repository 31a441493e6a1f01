import { IdParams } from '../../domain/schemas/common';
import { Driver, DriverInput, Fleet, Tanker, TankerInput } from '../../domain/schemas/fleet';
import { staffOf, staffOnly } from '../http/access';
import type { Routes } from '../http/routes';
import { addDriver, addTanker, readFleet, updateDriver, updateTanker } from './fleet';

export const fleetRoutes: Routes = (app, ctx) => {
  app.get('/fleet', { config: staffOnly, schema: { response: { 200: Fleet } } }, (request) =>
    readFleet(ctx, staffOf(request).hydrantId),
  );

  app.post(
    '/fleet/tankers',
    { config: staffOnly, schema: { body: TankerInput, response: { 201: Tanker } } },
    async (request, reply) => reply.code(201).send(await addTanker(ctx, staffOf(request).hydrantId, request.body)),
  );

  app.patch(
    '/fleet/tankers/:id',
    { config: staffOnly, schema: { params: IdParams, body: TankerInput.partial(), response: { 200: Tanker } } },
    (request) => updateTanker(ctx, staffOf(request).hydrantId, request.params.id, request.body),
  );

  app.post(
    '/fleet/drivers',
    { config: staffOnly, schema: { body: DriverInput, response: { 201: Driver } } },
    async (request, reply) => reply.code(201).send(await addDriver(ctx, staffOf(request).hydrantId, request.body)),
  );

  app.patch(
    '/fleet/drivers/:id',
    { config: staffOnly, schema: { params: IdParams, body: DriverInput.partial(), response: { 200: Driver } } },
    (request) => updateDriver(ctx, staffOf(request).hydrantId, request.params.id, request.body),
  );
};
