import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { HydrantQuery, IdParams, pageOf } from '../../domain/schemas/common';
import { RequestPosition, TankerOut } from '../../domain/schemas/positions';
import { authorize } from '../auth/checkAccess';
import { isPublic, needs, viewerOf } from '../core/access/callers';
import { whole, type Api, type Routes } from '../core/api/routes';
import type { Context } from '../core/context';
import { Refusal } from '../refusal';
import { takeReport, tankersOfDevice, tankersOfSecret } from './fixes';
import { readReport } from './formats';
import { listPositions, readPosition } from './positions';

/** A fix that is passed over is still a success, or its sender would try it again for ever. */
async function receive(ctx: Context, call: FastifyRequest): Promise<void> {
  const hasKey = call.headers.authorization !== undefined;
  if (hasKey) await authorize(ctx, call, 'positions.send');
  const report = readReport({ ...(call.query as object), ...(call.body as object) });
  if (!report) throw new Refusal('bad_position', (say) => say.staff.tracking.unreadable);
  const tankers = await (hasKey ? tankersOfDevice : tankersOfSecret)(ctx.db, report);
  // A server forwards all of its devices, and most may be none of ours.
  if (!hasKey && tankers.length === 0) throw new Refusal('bad_position', (say) => say.staff.tracking.unknownSecret);
  for (const tanker of tankers) await takeReport(ctx, tanker, report);
}

export const trackingRoutes: Routes = (app, ctx) => {
  app.get(
    '/requests/:id/position',
    { config: needs('requests.read'), schema: { params: IdParams, response: { 200: RequestPosition } } },
    (call) => readPosition(ctx, viewerOf(call), call.params.id),
  );

  // Some trackers report with a GET, and a phone has no session. So these two check their callers themselves.
  app.get(
    '/positions',
    {
      config: isPublic,
      schema: {
        description:
          "The tankers that are out, for staff. With `id` or `deviceid` it is a tracker's report, as for POST.",
        querystring: HydrantQuery.loose(),
        response: { 200: pageOf(TankerOut) },
      },
    },
    async (call) => {
      if ('id' in call.query || 'deviceid' in call.query) return receive(ctx, call).then(() => whole([]));
      await authorize(ctx, call, 'fleet.read');
      return whole(await listPositions(ctx, viewerOf(call), call.query.hydrantId));
    },
  );

  void app.register(async (withForms: Api) => {
    withForms.addContentTypeParser<string>(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_call, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
    );
    withForms.post(
      '/positions',
      {
        config: isPublic,
        schema: {
          description:
            "Takes Traccar Client's query, form or JSON, or with a tracker's key what a Traccar server forwards.",
          response: { 200: z.object({}) },
        },
      },
      (call) => receive(ctx, call).then(() => ({})),
    );
  });
};
