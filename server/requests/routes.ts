import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { transitions, type RequestAction } from '../../domain/requestStatus';
import { IdParams, pageOf } from '../../domain/schemas/common';
import {
  BookingInput,
  CrewInput,
  DisputeInput,
  RejectInput,
  RequestDetail,
  RequestQuery,
  TankerRequest,
} from '../../domain/schemas/request';
import { consumerOf, consumerOnly, staffOf, staffOnly, viewerOf } from '../http/access';
import type { Routes } from '../http/routes';
import { accept, dispute } from './actions';
import { book } from './booking';
import { changeRequest } from './change';
import { crewChange } from './crew';
import { listRequests } from './list';
import { readRequest } from './read';

export const requestRoutes: Routes = (app, ctx) => {
  app.post(
    '/requests',
    { config: consumerOnly, schema: { body: BookingInput, response: { 200: RequestDetail, 201: RequestDetail } } },
    async (call, reply) => {
      const { request, isNew } = await book(ctx, consumerOf(call), call.body);
      return reply.code(isNew ? 201 : 200).send(request);
    },
  );

  app.get('/requests', { schema: { querystring: RequestQuery, response: { 200: pageOf(TankerRequest) } } }, (call) =>
    listRequests(ctx, viewerOf(call), call.query),
  );

  app.get('/requests/:id', { schema: { params: IdParams, response: { 200: RequestDetail } } }, (call) =>
    readRequest(ctx, viewerOf(call), call.params.id),
  );

  /** An action is open to the role that the status table gives it to, and answers with the request. */
  function action<Body>(
    name: RequestAction,
    body: z.ZodType<Body>,
    run: (call: FastifyRequest, id: string, body: Body) => Promise<void>,
  ): void {
    app.post(
      `/requests/:id/${name}`,
      {
        config: transitions[name].by === 'staff' ? staffOnly : consumerOnly,
        schema: { params: IdParams, body, response: { 200: RequestDetail } },
      },
      async (call) => {
        await run(call, call.params.id, call.body as Body);
        return readRequest(ctx, viewerOf(call), call.params.id);
      },
    );
  }

  const noBody = z.object({});
  action('accept', noBody, (call, id) => accept(ctx, staffOf(call), id));
  action('reject', RejectInput, (call, id, { reason }) =>
    changeRequest(ctx, staffOf(call), id, 'reject', { prepare: () => ({ reason }) }),
  );
  for (const name of ['assign', 'dispatch'] as const) {
    action(name, CrewInput, (call, id, crew) => changeRequest(ctx, staffOf(call), id, name, crewChange(crew)));
  }
  for (const name of ['deliver', 'cancel', 'confirm'] as const) {
    action(name, noBody, (call, id) => changeRequest(ctx, viewerOf(call), id, name));
  }
  action('dispute', DisputeInput, (call, id, { text }) => dispute(ctx, consumerOf(call), id, text));
};
