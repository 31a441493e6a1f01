import * as z from 'zod';
import { ChooseInput, CodeInput, Role, SignIn, SignOutInput, VerifyInput } from '../../domain/schemas/account';
import { isPublic, needs, sessionOf } from '../core/access/callers';
import { noContent, type Routes } from '../core/api/routes';
import { clientIp } from '../http/clientIp';
import { languageOf } from '../http/language';
import { choose } from './choose';
import { sendCode, verifyCode } from './codes';
import { endSession, signOutEverywhere } from './sessions';

export const authRoutes: Routes = (app, ctx) => {
  app.post('/auth/otp', { config: isPublic, schema: { body: CodeInput, response: noContent } }, async (call, reply) => {
    await sendCode(ctx, call.body, clientIp(call.ip), languageOf(call));
    return reply.code(204).send();
  });

  app.post(
    '/auth/verify',
    { config: isPublic, schema: { body: VerifyInput, response: { 200: SignIn } } },
    async ({ body }) => verifyCode(ctx, body),
  );

  app.post(
    '/auth/choose',
    {
      config: needs('session.chooseConsumer'),
      schema: { body: ChooseInput, response: { 200: z.object({ role: Role }) } },
    },
    async (call) => ({ role: await choose(ctx, sessionOf(call), call.body.consumerNo) }),
  );

  app.post(
    '/auth/sign-out',
    { config: needs('session.use'), schema: { body: SignOutInput, response: noContent } },
    async (call, reply) => {
      const session = sessionOf(call);
      if (call.body.everywhere) await ctx.transact((trx) => signOutEverywhere(ctx, trx, session.mobile));
      else await endSession(ctx, session);
      return reply.code(204).send();
    },
  );
};
