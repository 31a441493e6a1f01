import type { FastifyRequest } from 'fastify';
import { forbidden, members } from '../core/access';
import type { Context } from '../core/context';
import type { Session } from '../core/who';
import { Refusal } from '../refusal';
import { sessionFinder } from './sessions';

/** `Acting-For` names the consumer, or the chosen row, that the caller shows. Another tab may have switched since. */
function checkActingFor(named: unknown, session: Session): void {
  const own = session.role === 'consumer' ? session.consumerId : 'registerNo' in session && session.registerNo;
  if (named && named !== encodeURIComponent(own || '')) throw new Refusal('switched', (say) => say.signIn.switched);
}

export function accessCheck(ctx: Context): (request: FastifyRequest) => Promise<void> {
  const findSession = sessionFinder(ctx);
  return async (request) => {
    const { access = members } = request.routeOptions.config;
    if (access === 'public') return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token && (await findSession(token));
    if (!session) throw new Refusal('unauthorized', (say) => say.signInAgain);
    checkActingFor(request.headers['acting-for'], session);
    if (!access.includes(session.role)) throw forbidden(session);
    request.session = session;
  };
}
