import type { FastifyRequest } from 'fastify';
import { forbidden, type Caller } from '../core/access/actors';
import { may, type Permission } from '../core/access/roles';
import type { Context } from '../core/context';
import { Refusal } from '../refusal';
import { findKey } from './apiKeys';
import { findSession } from './sessions';

/** `Acting-For` names the consumer, or the chosen row, that the caller shows. Another tab may have switched since. */
function checkActingFor(named: unknown, session: Caller): void {
  const own = session.role === 'consumer' ? session.consumerId : 'registerNo' in session && session.registerNo;
  if (named && named !== encodeURIComponent(own || '')) throw new Refusal('switched', (say) => say.signIn.switched);
}

/** Sets the request's `caller`, or refuses it. */
export async function authorize(ctx: Context, request: FastifyRequest, access: Permission): Promise<void> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = token && ((await findSession(ctx, token)) ?? (await findKey(ctx, token)));
  if (!caller) throw new Refusal('unauthorized', (say) => say.signInAgain);
  checkActingFor(request.headers['acting-for'], caller);
  if (!may(caller, access)) throw forbidden(caller);
  request.caller = caller;
}

export async function checkAccess(ctx: Context, request: FastifyRequest): Promise<void> {
  const { access } = request.routeOptions.config;
  if (access !== 'public') await authorize(ctx, request, access);
}
