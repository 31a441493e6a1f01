import type { FastifyContextConfig, FastifyRequest } from 'fastify';
import type { Role } from '../../domain/schemas/account';
import { invalid, notFound, Refusal } from '../refusal';
import { isViewer, type Session, type Viewer } from './who';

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
export const anySession: readonly Role[] = [...members, 'unregistered', 'choosing'];
export const consumerOnly: FastifyContextConfig = { access: ['consumer'] };
/** An admin can do all that staff can. */
export const staffOrAdmin: FastifyContextConfig = { access: ['staff', 'admin'] };
export const adminOnly: FastifyContextConfig = { access: ['admin'] };

export function forbidden({ role }: Pick<Session, 'role'>): Refusal {
  return new Refusal('forbidden', (say) =>
    role === 'unregistered' ? say.registerFirst : role === 'choosing' ? say.chooseFirst : say.forbidden,
  );
}

export function viewerOf({ session }: Pick<FastifyRequest, 'session'>): Viewer {
  if (!isViewer(session)) throw forbidden(session);
  return session;
}

/** The consumer for whom a call is made: the caller, or the one that staff name. */
export function consumerIdOf(call: Pick<FastifyRequest, 'session'>, named?: string): string {
  const viewer = viewerOf(call);
  const id = viewer.role === 'consumer' ? viewer.consumerId : named;
  if (id === undefined) throw invalid((say) => say.input.missing('consumerId'), 'consumerId');
  if (id !== (named ?? id)) throw notFound('consumer');
  return id;
}
