import type { FastifyContextConfig, FastifyRequest } from 'fastify';
import type { Role } from '../../domain/schemas/account';
import { findSession, type ConsumerViewer, type Session, type StaffViewer, type Viewer } from '../auth/sessions';
import type { Context } from '../context';
import { Refusal } from '../refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Left out, it is consumers and staff. */
    access?: 'public' | readonly Role[];
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    session: Session;
  }
}

export const anySession = ['consumer', 'staff', 'unregistered'] as const;
export const consumerOnly: FastifyContextConfig = { access: ['consumer'] };
export const staffOnly: FastifyContextConfig = { access: ['staff'] };
const members: readonly Role[] = ['consumer', 'staff'];

function forbidden({ role }: Session): Refusal {
  return new Refusal('forbidden', role === 'unregistered' ? 'Register first.' : 'Your account cannot do that.');
}

export async function checkAccess(ctx: Context, request: FastifyRequest): Promise<void> {
  const { access = members } = request.routeOptions.config;
  if (access === 'public') return;
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const session = token && (await findSession(ctx, token));
  if (!session) throw new Refusal('unauthorized', 'Please sign in again.');
  if (!access.includes(session.role)) throw forbidden(session);
  request.session = session;
}

export function viewerOf({ session }: Pick<FastifyRequest, 'session'>): Viewer {
  if (session.role === 'unregistered') throw forbidden(session);
  return session;
}

export function consumerOf({ session }: Pick<FastifyRequest, 'session'>): ConsumerViewer {
  if (session.role !== 'consumer') throw forbidden(session);
  return session;
}

export function staffOf({ session }: Pick<FastifyRequest, 'session'>): StaffViewer {
  if (session.role !== 'staff') throw forbidden(session);
  return session;
}
