import { IdParams, ListQuery, pageOf } from '../../domain/schemas/common';
import { Complaint, ComplaintInput, IdempotencyHeaders, ReplyInput } from '../../domain/schemas/complaint';
import { consumerOf, consumerOnly, staffOnly, viewerOf } from '../http/access';
import type { Routes } from '../http/routes';
import { fileComplaint } from './file';
import { listComplaints, readComplaint } from './read';
import { reopen, reply, resolve } from './thread';

export const complaintRoutes: Routes = (app, ctx) => {
  const one = { params: IdParams, response: { 200: Complaint } };

  app.get('/complaints', { schema: { querystring: ListQuery, response: { 200: pageOf(Complaint) } } }, (call) =>
    listComplaints(ctx, viewerOf(call), call.query),
  );

  app.get('/complaints/:id', { schema: one }, (call) => readComplaint(ctx, viewerOf(call), call.params.id));

  app.post(
    '/complaints',
    {
      config: consumerOnly,
      schema: { headers: IdempotencyHeaders, body: ComplaintInput, response: { 200: Complaint, 201: Complaint } },
    },
    async (call, answer) => {
      const { id, isNew } = await fileComplaint(ctx, consumerOf(call), call.body, call.headers['idempotency-key']);
      return answer.code(isNew ? 201 : 200).send(await readComplaint(ctx, viewerOf(call), id));
    },
  );

  app.post(
    '/complaints/:id/replies',
    { schema: { ...one, headers: IdempotencyHeaders, body: ReplyInput } },
    async (call) => {
      await reply(ctx, viewerOf(call), call.params.id, call.body.text, call.headers['idempotency-key']);
      return readComplaint(ctx, viewerOf(call), call.params.id);
    },
  );

  app.post('/complaints/:id/resolve', { config: staffOnly, schema: { ...one, body: ReplyInput } }, async (call) => {
    await resolve(ctx, viewerOf(call), call.params.id, call.body.text);
    return readComplaint(ctx, viewerOf(call), call.params.id);
  });

  app.post('/complaints/:id/reopen', { config: consumerOnly, schema: one }, async (call) => {
    await reopen(ctx, viewerOf(call), call.params.id);
    return readComplaint(ctx, viewerOf(call), call.params.id);
  });
};
