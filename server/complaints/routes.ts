import type * as z from 'zod';
import type { ComplaintAction } from '../../domain/complaintStatus';
import { IdParams, rankedPageOf } from '../../domain/schemas/common';
import {
  Complaint,
  ComplaintInput,
  ComplaintMoveInput,
  ComplaintQuery,
  ReadInput,
  ReopenInput,
  ReplyInput,
  ResolveInput,
} from '../../domain/schemas/complaint';
import { ReasonInput } from '../../domain/schemas/request';
import { consumerIdOf, needs, viewerOf } from '../core/access/callers';
import { attemptOf, created, createSchema, IdempotencyHeaders } from '../core/api/creates';
import type { Routes } from '../core/api/routes';
import { fileComplaint } from './file';
import { listComplaints, readComplaint } from './read';
import { changeComplaint, type Said } from './thread';
import { markRead } from './unread';

export const complaintRoutes: Routes = (app, ctx) => {
  const one = { params: IdParams, response: { 200: Complaint } };

  app.get(
    '/complaints',
    {
      config: needs('complaints.read'),
      schema: { querystring: ComplaintQuery, response: { 200: rankedPageOf(Complaint) } },
    },
    (call) => listComplaints(ctx, viewerOf(call), call.query),
  );

  app.get('/complaints/:id', { config: needs('complaints.read'), schema: one }, (call) =>
    readComplaint(ctx, viewerOf(call), call.params.id),
  );

  app.post(
    '/complaints',
    { config: needs('complaints.file'), schema: createSchema(ComplaintInput, Complaint) },
    async (call, reply) => {
      const input = { ...call.body, consumerId: consumerIdOf(call, call.body.consumerId) };
      return created(reply, await fileComplaint(ctx, viewerOf(call), input, attemptOf(call)));
    },
  );

  app.post(
    '/complaints/:id/read',
    { config: needs('complaints.markRead'), schema: { ...one, body: ReadInput } },
    async (call) => {
      await markRead(ctx, viewerOf(call), call.params.id, call.body.version);
      return readComplaint(ctx, viewerOf(call), call.params.id);
    },
  );

  function action<Body>(path: string, name: ComplaintAction, body: z.ZodType<Body>, said: (body: Body) => Said) {
    const config = needs(`complaints.${name}`);
    app.post(`/complaints/:id/${path}`, { config, schema: { ...one, headers: IdempotencyHeaders, body } }, (call) =>
      changeComplaint(ctx, viewerOf(call), call.params.id, name, said(call.body as Body), attemptOf(call)),
    );
  }
  const asSent = (body: Said): Said => body;
  action('replies', 'reply', ReplyInput, asSent);
  action('resolve', 'resolve', ResolveInput, asSent);
  action('reopen', 'reopen', ReopenInput, asSent);
  action('reassign', 'reassign', ComplaintMoveInput, asSent);
  // The reason joins the thread, where the consumer reads it.
  action('close', 'close', ReasonInput, ({ reason, version }) => ({ text: reason, version }));
};
