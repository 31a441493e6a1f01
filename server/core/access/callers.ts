// Who is making a call, as a route's handler needs them.
import type { FastifyRequest, RouteOptions } from 'fastify';
import { invalid, notFound, Refusal } from '../../refusal';
import { forbidden, isViewer, type Caller, type Session, type Viewer } from './actors';
import type { Permission } from './roles';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** What a caller must be allowed to do. */
    access: 'public' | Permission;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

export type Call = Pick<FastifyRequest, 'caller'>;

/** A route's `config`. */
export const needs = (access: Permission) => ({ access });
export const isPublic = { access: 'public' } as const;

/** Keeps the service from starting with a route that does not say who may call it. */
export function requireAccess({ method, url, config }: RouteOptions): void {
  if (!config?.access) throw new Error(`${method} ${url} has no \`access\` in its config`);
}

export function viewerOf({ caller }: Call): Viewer {
  if (!isViewer(caller)) throw forbidden(caller);
  return caller;
}

/** For a call about the caller's own mobile or device. */
export function sessionOf({ caller }: Call): Session {
  if (!('tokenHash' in caller)) throw forbidden(caller);
  return caller as Session;
}

/** The consumer for whom a call is made: the caller, or the one that staff name. */
export const consumerIdOf = (call: Call, named?: string): string => consumerIdFor(viewerOf(call), named);

function consumerIdFor(viewer: Viewer, named?: string): string {
  const id = viewer.role === 'consumer' ? viewer.consumerId : named;
  if (id === undefined) throw invalid((say) => say.input.missing('consumerId'), 'consumerId');
  if (id !== (named ?? id)) throw notFound('consumer');
  return id;
}

/** As `consumerIdOf`, for what is the consumer's own to do: staff may not do it in their own name. */
export function actingFor(viewer: Viewer, named?: string): string {
  if (viewer.role !== 'consumer' && named === undefined)
    throw new Refusal('forbidden', (say) => say.staff.consumers.nameTheCaller);
  return consumerIdFor(viewer, named);
}
