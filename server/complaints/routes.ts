import { IdParams, ListQuery, rankedPageOf } from '../../domain/schemas/common';
import { Complaint, ComplaintInput, ReopenInput, ReplyInput } from '../../domain/schemas/complaint';
import { consumerOf, consumerOnly, staffOrAdmin, viewerOf } from '../core/access';
import { attemptOf, created, createSchema, IdempotencyHeaders } from '../core/creates';
import type { Routes } from '../core/routes';
import { fileComplaint } from './file';
import { listComplaints, readComplaint } from './read';
import { changeComplaint } from './thread';

export const complaintRoutes: Routes = (app, ctx) => {
  const one = { params: IdParams, response: { 200: Complaint } };

  app.get('/complaints', { schema: { querystring: ListQuery, response: { 200: rankedPageOf(Complaint) } } }, (call) =>
    listComplaints(ctx, viewerOf(call), call.query),
  );

  app.get('/complaints/:id', { schema: one }, (call) => readComplaint(ctx, viewerOf(call), call.params.id));

  app.post(
    '/complaints',
    { config: consumerOnly, schema: createSchema(ComplaintInput, Complaint) },
    async (call, reply) => created(reply, await fileComplaint(ctx, consumerOf(call), call.body, attemptOf(call))),
  );

  for (const [path, action, config, body] of [
    ['replies', 'reply', {}, ReplyInput],
    ['resolve', 'resolve', staffOrAdmin, ReplyInput],
    ['reopen', 'reopen', consumerOnly, ReopenInput],
  ] as const) {
    app.post(`/complaints/:id/${path}`, { config, schema: { ...one, headers: IdempotencyHeaders, body } }, (call) =>
      changeComplaint(ctx, viewerOf(call), call.params.id, action, call.body, attemptOf(call)),
    );
  }
};
