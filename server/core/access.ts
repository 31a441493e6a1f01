import type { FastifyContextConfig, FastifyRequest } from 'fastify';
import type { Role } from '../../domain/schemas/account';
import { Refusal } from '../refusal';
import type { ConsumerViewer, Session, Viewer } from './who';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Left out, it is every member. */
    access?: 'public' | readonly Role[];
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    session: Session;
  }
}

export const members: readonly Role[] = ['consumer', 'staff', 'admin'];
export const anySession: readonly Role[] = [...members, 'unregistered'];
export const consumerOnly: FastifyContextConfig = { access: ['consumer'] };
/** An admin can do all that staff can. */
export const staffOrAdmin: FastifyContextConfig = { access: ['staff', 'admin'] };
export const adminOnly: FastifyContextConfig = { access: ['admin'] };

export function forbidden({ role }: Pick<Session, 'role'>): Refusal {
  return new Refusal('forbidden', (say) => (role === 'unregistered' ? say.registerFirst : say.forbidden));
}

export function viewerOf({ session }: Pick<FastifyRequest, 'session'>): Viewer {
  if (session.role === 'unregistered') throw forbidden(session);
  return session;
}

export function consumerOf({ session }: Pick<FastifyRequest, 'session'>): ConsumerViewer {
  if (session.role !== 'consumer') throw forbidden(session);
  return session;
}
