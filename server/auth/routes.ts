import * as z from 'zod';
import { ChooseInput, CodeInput, Role, SignIn, SignOutInput, VerifyInput } from '../../domain/schemas/account';
import { anySession } from '../core/access';
import { clientIp } from '../http/clientIp';
import { languageOf } from '../http/language';
import { noContent, type Routes } from '../core/routes';
import { choose } from './choose';
import { sendCode, verifyCode } from './codes';
import { endSession, signOutEverywhere } from './sessions';

export const authRoutes: Routes = (app, ctx) => {
  app.post(
    '/auth/otp',
    { config: { access: 'public' }, schema: { body: CodeInput, response: noContent } },
    async (call, reply) => {
      await sendCode(ctx, call.body, clientIp(call.ip), languageOf(call));
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    { config: { access: 'public' }, schema: { body: VerifyInput, response: { 200: SignIn } } },
    async ({ body }) => verifyCode(ctx, body),
  );

  app.post(
    '/auth/choose',
    {
      config: { access: ['choosing', 'unregistered', 'consumer'] },
      schema: { body: ChooseInput, response: { 200: z.object({ role: Role }) } },
    },
    async ({ session, body }) => ({ role: await choose(ctx, session, body.consumerNo) }),
  );

  app.post(
    '/auth/sign-out',
    { config: { access: anySession }, schema: { body: SignOutInput, response: noContent } },
    async ({ session, body }, reply) => {
      if (body.everywhere) await ctx.transact((trx) => signOutEverywhere(ctx, trx, session.mobile));
      else await endSession(ctx, session);
      return reply.code(204).send();
    },
  );
};
