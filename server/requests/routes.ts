import { BulkInput, BulkResult } from '../../domain/schemas/admin';
import { IdParams, pageOf, rankedPageOf } from '../../domain/schemas/common';
import {
  BookingInput,
  CountsQuery,
  Day,
  QueueCounts,
  RequestDetail,
  RequestQuery,
  TankerRequest,
} from '../../domain/schemas/request';
import { consumerIdOf, needs, viewerOf } from '../core/access/callers';
import { attemptOf, created, createSchema, IdempotencyHeaders } from '../core/api/creates';
import { freshCity, whole, type Routes } from '../core/api/routes';
import { writeOnce } from '../core/writes/idempotency';
import { notFound } from '../refusal';
import { actionTable } from './actionTable';
import { book } from './booking';
import { actOnMany } from './bulk';
import { changeRequest, findRequest, lockRequest } from './change';
import { countQueue } from './counts';
import { listRequests } from './list';
import { daysOfRequest } from './moves';
import { resend } from './notifications';
import { readRequest } from './read';

export const requestRoutes: Routes = (app, ctx) => {
  const one = { params: IdParams, response: { 200: RequestDetail } };

  app.post(
    '/requests',
    { config: needs('requests.book'), schema: createSchema(BookingInput, RequestDetail) },
    async (call, reply) =>
      created(
        reply,
        await book(ctx, viewerOf(call), consumerIdOf(call, call.body.consumerId), call.body, attemptOf(call)),
      ),
  );

  app.get(
    '/requests',
    {
      config: needs('requests.read'),
      schema: { querystring: RequestQuery, response: { 200: rankedPageOf(TankerRequest) } },
    },
    (call) => listRequests(ctx, viewerOf(call), call.query),
  );

  app.get(
    '/requests/counts',
    { config: needs('requests.count'), schema: { querystring: CountsQuery, response: { 200: QueueCounts } } },
    (call) => countQueue(ctx, viewerOf(call), call.query),
  );

  app.get('/requests/:id', { config: needs('requests.read'), schema: one }, (call) =>
    readRequest(ctx, viewerOf(call), call.params.id),
  );

  app.get(
    '/requests/:id/days',
    { config: needs('requests.read'), schema: { params: IdParams, response: { 200: pageOf(Day) } } },
    async (call) => {
      const request = await findRequest(ctx.db, viewerOf(call), call.params.id).executeTakeFirst();
      if (!request) throw notFound('request');
      await freshCity(ctx);
      return whole(await daysOfRequest(ctx, request));
    },
  );

  app.post(
    '/requests/bulk',
    { config: needs('requests.actOnMany'), schema: { body: BulkInput, response: { 200: BulkResult } } },
    (call) => actOnMany(ctx, viewerOf(call), call.body),
  );

  app.post(
    '/requests/:id/resend',
    { config: needs('requests.resendText'), schema: { ...one, headers: IdempotencyHeaders } },
    async (call) => {
      const viewer = viewerOf(call);
      const { id } = call.params;
      const { record } = await writeOnce(ctx, attemptOf(call), {
        id,
        write: async (trx) => resend(ctx, trx, await lockRequest(ctx, trx, viewer, id)),
        read: () => readRequest(ctx, viewer, id),
        describe: ({ requestNo }) => requestNo,
      });
      return record;
    },
  );

  // Each action answers with the request.
  for (const action of Object.keys(actionTable) as (keyof typeof actionTable)[]) {
    const { body, changeFor } = actionTable[action];
    app.post(
      `/requests/:id/${action}`,
      { config: needs(`requests.${action}`), schema: { ...one, body } },
      async (call) => {
        const viewer = viewerOf(call);
        const { id } = call.params;
        await changeRequest(ctx, viewer, id, action, await changeFor(call.body, { ctx, viewer, id }));
        return readRequest(ctx, viewer, id);
      },
    );
  }
};
