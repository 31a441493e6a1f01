import type { FastifyRequest } from 'fastify';
import { forbidden, members } from '../core/access';
import type { Context } from '../core/context';
import { Refusal } from '../refusal';
import { findSession } from './sessions';

export async function checkAccess(ctx: Context, request: FastifyRequest): Promise<void> {
  const { access = members } = request.routeOptions.config;
  if (access === 'public') return;
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const session = token && (await findSession(ctx, token));
  if (!session) throw new Refusal('unauthorized', (say) => say.signInAgain);
  if (!access.includes(session.role)) throw forbidden(session);
  request.session = session;
}
