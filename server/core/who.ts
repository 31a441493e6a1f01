import type { Party } from '../../domain/requestStatus';
import { notFound } from '../refusal';

export type ConsumerViewer = { role: 'consumer'; mobile: string; consumerId: string };
export type StaffViewer = { role: 'staff'; mobile: string; staffId: string; hydrantId: string };
export type AdminViewer = { role: 'admin'; mobile: string; staffId: string };

/** Someone who is signed in, and to whom records can be visible. */
export type Viewer = ConsumerViewer | StaffViewer | AdminViewer;
/** Signed in, but as no consumer yet. */
type Newcomer = { role: 'unregistered' | 'choosing'; mobile: string; registerNo?: string | null };
export type Session = (Viewer | Newcomer) & { tokenHash: string };

export const isViewer = (session: Session): session is Session & Viewer =>
  session.role !== 'unregistered' && session.role !== 'choosing';

export const isDesk = (session: Session): session is Session & (StaffViewer | AdminViewer) =>
  session.role === 'staff' || session.role === 'admin';

/** Whoever makes a change, which need not be the consumer for whom it is made. */
export type Actor = Viewer | { role: 'system' } | { role: 'command' } | { role: 'driver'; tripHash: string };

/** The columns and values that mark a record as visible. With none, every record is. */
export type Scope = { consumerId?: string; hydrantId?: string; tripHash?: string };

/** The one rule for what someone may see. `hydrantId` narrows it to a hydrant that they asked for. */
export function scopeOf(actor: Actor, hydrantId?: string): Scope {
  switch (actor.role) {
    case 'consumer':
      return { consumerId: actor.consumerId, hydrantId };
    case 'staff':
      if ((hydrantId ?? actor.hydrantId) !== actor.hydrantId) throw notFound('hydrant');
      return { hydrantId: actor.hydrantId };
    case 'driver':
      return { tripHash: actor.tripHash };
    case 'admin':
    case 'command':
    case 'system':
      return { hydrantId };
  }
}

/** As `scopeOf`, with a list's filters. */
export function listScope(viewer: Viewer, { hydrantId, consumerId }: Scope): Scope {
  return { consumerId, ...scopeOf(viewer, hydrantId) };
}

/** Works for the utility, and so sees who the consumer is, the crew before it leaves, and what became of texts. */
export const isInside = ({ role }: Actor): boolean => role !== 'consumer' && role !== 'driver';

/** The party of the status table. A command acts as an admin. */
export const partyOf = ({ role }: Actor): Party => (role === 'command' ? 'admin' : role);

export const staffIdOf = (actor: Actor): string | null => ('staffId' in actor ? actor.staffId : null);

/** The id of the consumer, or of the member of staff. */
export const ownerIdOf = (viewer: Viewer): string => (viewer.role === 'consumer' ? viewer.consumerId : viewer.staffId);
