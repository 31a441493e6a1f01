import { IdParams } from '../../domain/schemas/common';
import { WaitlistEntry, WaitlistInput, WaitlistMove, WaitlistMoveInput } from '../../domain/schemas/waitlist';
import { consumerIdOf, needs, viewerOf } from '../core/access/callers';
import { attemptOf, created, createSchema } from '../core/api/creates';
import { noContent, type Routes } from '../core/api/routes';
import { joinWaitlist, leaveWaitlist, moveWaitlist } from './entries';

export const waitlistRoutes: Routes = (app, ctx) => {
  const config = needs('requests.book');

  app.post('/waitlist', { config, schema: createSchema(WaitlistInput, WaitlistEntry) }, async (call, reply) => {
    const consumerId = consumerIdOf(call, call.body.consumerId);
    return created(reply, await joinWaitlist(ctx, viewerOf(call), consumerId, call.body, attemptOf(call)));
  });

  app.delete('/waitlist/:id', { config, schema: { params: IdParams, response: noContent } }, async (call, reply) => {
    await leaveWaitlist(ctx, viewerOf(call), call.params.id);
    return reply.code(204).send();
  });

  app.post(
    '/waitlist/move',
    { config: needs('waitlist.move'), schema: { body: WaitlistMoveInput, response: { 200: WaitlistMove } } },
    (call) => moveWaitlist(ctx, viewerOf(call), call.body),
  );
};
