import type { FastifyContextConfig, FastifyRequest } from 'fastify';
import type { Role } from '../../domain/schemas/account';
import type { ConsumerViewer, Session, StaffViewer, Viewer } from './who';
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
export const members: readonly Role[] = ['consumer', 'staff'];

export function forbidden({ role }: Session): Refusal {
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

export function staffOf({ session }: Pick<FastifyRequest, 'session'>): StaffViewer {
  if (session.role !== 'staff') throw forbidden(session);
  return session;
}
