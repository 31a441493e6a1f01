import { CodeInput, Me, SignIn, VerifyInput } from '../../domain/schemas/account';
import { hydrantRef } from '../city/snapshot';
import { readConsumer } from '../consumers/consumers';
import { anySession } from '../http/access';
import { clientIp } from '../http/clientIp';
import { noContent, type Routes } from '../http/routes';
import { sendCode, verifyCode } from './codes';
import { endSession } from './sessions';

export const authRoutes: Routes = (app, ctx) => {
  app.post(
    '/auth/otp',
    { config: { access: 'public' }, schema: { body: CodeInput, response: noContent } },
    async ({ body, ip }, reply) => {
      await sendCode(ctx, body, clientIp(ip));
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    { config: { access: 'public' }, schema: { body: VerifyInput, response: { 200: SignIn } } },
    async ({ body }) => verifyCode(ctx, body),
  );

  app.post(
    '/auth/sign-out',
    { config: { access: anySession }, schema: { response: noContent } },
    async ({ session }, reply) => {
      await endSession(ctx, session);
      return reply.code(204).send();
    },
  );

  app.get('/me', { config: { access: anySession }, schema: { response: { 200: Me } } }, async ({ session }) => {
    const { role } = session;
    if (role === 'unregistered') return { role };
    if (role === 'consumer') return { role, consumer: await readConsumer(ctx.db, session.consumerId) };
    const { name } = await ctx.db
      .selectFrom('staff')
      .select('name')
      .where('mobile', '=', session.mobile)
      .executeTakeFirstOrThrow();
    return { role, staff: { name, hydrant: hydrantRef(ctx.city, session.hydrantId) } };
  });
};
