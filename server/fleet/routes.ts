import { HydrantQuery, IdParams, patchOf } from '../../domain/schemas/common';
import { Driver, DriverInput, Fleet, Tanker, TankerInput } from '../../domain/schemas/fleet';
import { PhoneSecret } from '../../domain/schemas/positions';
import { needs, viewerOf } from '../core/access/callers';
import { attemptOf, created, createSchema } from '../core/api/creates';
import type { Routes } from '../core/api/routes';
import { addDriver, updateDriver } from './drivers';
import { readFleet } from './fleet';
import { addTanker, newPhoneSecret, updateTanker } from './tankers';
import { fleetImportRoutes } from './importRoutes';

export const fleetRoutes: Routes = (app, ctx) => {
  app.get(
    '/fleet',
    { config: needs('fleet.read'), schema: { querystring: HydrantQuery, response: { 200: Fleet } } },
    (call) => readFleet(ctx, viewerOf(call), call.query.hydrantId),
  );

  fleetImportRoutes(app, ctx);

  app.post(
    '/fleet/tankers',
    { config: needs('fleet.edit'), schema: createSchema(TankerInput, Tanker) },
    async (call, reply) => created(reply, await addTanker(ctx, viewerOf(call), call.body, attemptOf(call))),
  );

  app.patch(
    '/fleet/tankers/:id',
    {
      config: needs('fleet.edit'),
      schema: { params: IdParams, body: patchOf(TankerInput), response: { 200: Tanker } },
    },
    (call) => updateTanker(ctx, viewerOf(call), call.params.id, call.body),
  );

  app.post(
    '/fleet/tankers/:id/phone-secret',
    { config: needs('fleet.edit'), schema: { params: IdParams, response: { 200: PhoneSecret } } },
    async (call) => ({ phoneSecret: await newPhoneSecret(ctx, viewerOf(call), call.params.id) }),
  );

  app.post(
    '/fleet/drivers',
    { config: needs('fleet.edit'), schema: createSchema(DriverInput, Driver) },
    async (call, reply) => created(reply, await addDriver(ctx, viewerOf(call), call.body, attemptOf(call))),
  );

  app.patch(
    '/fleet/drivers/:id',
    {
      config: needs('fleet.edit'),
      schema: { params: IdParams, body: patchOf(DriverInput), response: { 200: Driver } },
    },
    (call) => updateDriver(ctx, viewerOf(call), call.params.id, call.body),
  );
};
