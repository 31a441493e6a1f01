import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { transitions, type RequestAction } from '../../domain/requestStatus';
import { IdParams, rankedPageOf, Seen } from '../../domain/schemas/common';
import {
  BookingInput,
  CrewInput,
  DisputeInput,
  RejectInput,
  RequestDetail,
  RequestQuery,
  TankerRequest,
} from '../../domain/schemas/request';
import { consumerOf, consumerOnly, members, viewerOf } from '../core/access';
import { attemptOf, created, createSchema } from '../core/creates';
import type { Routes } from '../core/routes';
import { accept, dispute, withReason } from './actions';
import { book } from './booking';
import { changeRequest } from './change';
import { crewChange } from './crew';
import { listRequests } from './list';
import { readRequest } from './read';

export const requestRoutes: Routes = (app, ctx) => {
  app.post(
    '/requests',
    { config: consumerOnly, schema: createSchema(BookingInput, RequestDetail) },
    async (call, reply) =>
      created(reply, await book(ctx, viewerOf(call), consumerOf(call).consumerId, call.body, attemptOf(call))),
  );

  app.get(
    '/requests',
    { schema: { querystring: RequestQuery, response: { 200: rankedPageOf(TankerRequest) } } },
    (call) => listRequests(ctx, viewerOf(call), call.query),
  );

  app.get('/requests/:id', { schema: { params: IdParams, response: { 200: RequestDetail } } }, (call) =>
    readRequest(ctx, viewerOf(call), call.params.id),
  );

  /** An action is open to the roles that the status table gives it to, and answers with the request. */
  function action<Body>(
    name: RequestAction,
    body: z.ZodType<Body>,
    run: (call: FastifyRequest, id: string, body: Body) => Promise<void>,
  ): void {
    app.post(
      `/requests/:id/${name}`,
      {
        config: { access: members.filter((role) => transitions[name].by.some((party) => party === role)) },
        schema: { params: IdParams, body, response: { 200: RequestDetail } },
      },
      async (call) => {
        await run(call, call.params.id, call.body as Body);
        return readRequest(ctx, viewerOf(call), call.params.id);
      },
    );
  }

  action('accept', Seen, (call, id, { version }) => accept(ctx, viewerOf(call), id, version));
  action('reject', RejectInput, (call, id, body) => changeRequest(ctx, viewerOf(call), id, 'reject', withReason(body)));
  for (const name of ['assign', 'dispatch'] as const) {
    action(name, CrewInput, (call, id, crew) => changeRequest(ctx, viewerOf(call), id, name, crewChange(crew)));
  }
  for (const name of ['deliver', 'cancel', 'confirm'] as const) {
    action(name, Seen, (call, id, seen) => changeRequest(ctx, viewerOf(call), id, name, seen));
  }
  action('dispute', DisputeInput, (call, id, body) => dispute(ctx, consumerOf(call), id, body));
};
