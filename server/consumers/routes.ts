import {
  Consumer,
  ConsumerPage,
  ConsumerPatch,
  ConsumerQuery,
  ConsumerRecord,
  LanguageInput,
  LinkInput,
  RegisterInput,
  SuspensionInput,
} from '../../domain/schemas/account';
import { IdParams, Seen } from '../../domain/schemas/common';
import { unlock } from '../auth/codes';
import { signOutEverywhere } from '../auth/sessions';
import { consumerIdOf, needs, viewerOf } from '../core/access/callers';
import { attemptOf, created, createSchema, IdempotencyHeaders } from '../core/api/creates';
import { noContent, type Routes } from '../core/api/routes';
import { writeOnce } from '../core/writes/idempotency';
import { readPreferences, savePreferences } from '../outbox/preferences';
import { judgeClaim } from './claims';
import { lockConsumer, presentConsumer, readConsumer, recordForConsumer } from './consumers';
import { eraseConsumer } from './erase';
import { listConsumers, readRecord } from './records';
import { signUp } from './signUp';
import { suspend, unsuspend } from './suspension';
import { countTypedNumber } from './typedNumber';
import { updateConsumer } from './update';

export const consumerRoutes: Routes = (app, ctx) => {
  const one = { params: IdParams, response: { 200: ConsumerRecord } };

  app.post(
    '/consumers',
    { config: needs('consumers.add'), schema: createSchema(RegisterInput, Consumer) },
    async (call, reply) => created(reply, await signUp(ctx, call.caller, call.body, attemptOf(call))),
  );

  app.get(
    '/consumers',
    { config: needs('consumers.read'), schema: { querystring: ConsumerQuery, response: { 200: ConsumerPage } } },
    (call) => listConsumers(ctx, viewerOf(call), call.query),
  );

  app.get('/consumers/:id', { config: needs('consumers.read'), schema: one }, (call) =>
    readRecord(ctx, viewerOf(call), call.params.id),
  );

  app.patch(
    '/consumers/:id',
    { config: needs('consumers.edit'), schema: { params: IdParams, body: ConsumerPatch, response: { 200: Consumer } } },
    async (call) => {
      const { id, mobile } = await readConsumer(ctx.db, consumerIdOf(call, call.params.id));
      await countTypedNumber(ctx, call.caller, mobile, call.body.existingConsumerNo);
      await updateConsumer(ctx, viewerOf(call), id, call.body);
      return presentConsumer(ctx.city, await readConsumer(ctx.db, id));
    },
  );

  app.delete(
    '/consumers/:id',
    { config: needs('consumers.delete'), schema: { params: IdParams, body: Seen, response: noContent } },
    async (call, reply) => {
      await eraseConsumer(ctx, viewerOf(call), consumerIdOf(call, call.params.id), call.body.version);
      return reply.code(204).send();
    },
  );

  app.post(
    '/consumers/:id/link',
    { config: needs('claims.judge'), schema: { ...one, body: LinkInput } },
    async (call) => {
      await judgeClaim(ctx, viewerOf(call), call.params.id, call.body);
      return readRecord(ctx, viewerOf(call), call.params.id);
    },
  );

  app.post(
    '/consumers/:id/language',
    { config: needs('consumers.setLanguage'), schema: { ...one, body: LanguageInput } },
    async (call) => {
      const viewer = viewerOf(call);
      const { id } = call.params;
      await ctx.transact(async (trx) => {
        const consumer = await lockConsumer(ctx, trx, id);
        const { language } = await readPreferences(ctx.city, trx, id);
        if (language === call.body.language) return;
        await savePreferences(ctx.city, trx, id, call.body);
        await recordForConsumer(ctx, trx, viewer, consumer, {
          action: 'change',
          before: { language },
          after: call.body,
        });
      });
      return readRecord(ctx, viewer, id);
    },
  );

  app.post(
    '/consumers/:id/sign-out',
    { config: needs('consumers.signOut'), schema: { ...one, headers: IdempotencyHeaders } },
    async (call) => {
      const { record } = await writeOnce(ctx, attemptOf(call), {
        id: call.params.id,
        async write(trx, id) {
          // Before the consumer is read, since a change of mobile takes this lock too.
          await ctx.dialect.lockSignIn(trx);
          const consumer = await readConsumer(trx, id);
          await signOutEverywhere(ctx, trx, consumer.mobile);
          await recordForConsumer(ctx, trx, viewerOf(call), consumer, { action: 'signOut' });
        },
        read: (id) => readRecord(ctx, viewerOf(call), id),
        describe: ({ consumerNo }) => consumerNo,
      });
      return record;
    },
  );

  app.post(
    '/consumers/:id/suspend',
    { config: needs('consumers.suspend'), schema: { ...one, body: SuspensionInput } },
    async (call) => {
      await suspend(ctx, viewerOf(call), call.params.id, call.body);
      return readRecord(ctx, viewerOf(call), call.params.id);
    },
  );

  app.post(
    '/consumers/:id/unsuspend',
    { config: needs('consumers.suspend'), schema: { ...one, body: Seen } },
    async (call) => {
      await unsuspend(ctx, viewerOf(call), call.params.id, call.body.version);
      return readRecord(ctx, viewerOf(call), call.params.id);
    },
  );

  app.post('/consumers/:id/unlock', { config: needs('consumers.unlock'), schema: one }, async (call) => {
    await unlock(ctx, viewerOf(call), (await readConsumer(ctx.db, call.params.id)).mobile);
    return readRecord(ctx, viewerOf(call), call.params.id);
  });
};
