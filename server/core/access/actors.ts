import type { Party } from '../../../domain/requestStatus';
import { notFound, Refusal } from '../../refusal';
import { rightsOf } from './roles';

export type ConsumerViewer = { role: 'consumer'; consumerId: string };
export type StaffViewer = { role: 'staff'; name: string; staffId: string; hydrantId: string };
/** A member of staff with no hydrant, or a key. */
export type CityViewer = { role: 'agent' | 'auditor' | 'admin'; name: string } & (
  { staffId: string } | { keyId: string }
);

/** Someone to whom records can be visible. */
export type Viewer = ConsumerViewer | StaffViewer | CityViewer;
/** Signed in, but as no consumer yet. */
type Newcomer = { role: 'unregistered' | 'choosing'; registerNo?: string | null };

/** Whoever makes a call to the API. Idempotency keys and rate limits go by `account`. */
export type Caller = (Viewer | Newcomer | { role: 'tracker'; name: string; keyId: string }) & { account: string };
/** A caller who signed in with a mobile, which is then their `account`. */
export type Session = Caller & { mobile: string; tokenHash: string };

/** Whoever makes a change, which need not be the consumer for whom it is made. History goes by `name`. */
export type Actor = Viewer | { role: 'system' } | { role: 'command' } | { role: 'driver'; tripHash: string };

export function forbidden({ role }: Caller | Actor): Refusal {
  return new Refusal('forbidden', (say) =>
    role === 'unregistered' ? say.registerFirst : role === 'choosing' ? say.chooseFirst : say.forbidden,
  );
}

export const isViewer = (caller: Caller): caller is Caller & Viewer => rightsOf(caller).reach !== 'nothing';

export const isStaffSide = (actor: Caller | Actor): boolean => rightsOf(actor).side === 'staff';

export const isDesk = (caller: Caller): caller is Caller & (StaffViewer | CityViewer) => isStaffSide(caller);

/** In the change log, the hydrant of what only the whole city's staff hear of. Real codes are lower case. */
export const WHOLE_CITY = 'CITY';

/** The columns and values that mark a record as visible. With none, every record is. */
export type Scope = { consumerId?: string; hydrantId?: string };

/** The one rule for what someone may see. `hydrantId` narrows it to a hydrant that they asked for. */
export function scopeOf(actor: Actor, hydrantId?: string): Scope {
  const { reach } = rightsOf(actor);
  if (reach === 'city' || reach === 'callers') return { hydrantId };
  if (reach === 'own' && 'consumerId' in actor) return { consumerId: actor.consumerId, hydrantId };
  if (reach === 'hydrant' && 'hydrantId' in actor) {
    if ((hydrantId ?? actor.hydrantId) !== actor.hydrantId) throw notFound('hydrant');
    return { hydrantId: actor.hydrantId };
  }
  throw forbidden(actor);
}

export const mayBrowse = (caller: Caller | Viewer): boolean => rightsOf(caller).reach !== 'callers';

/** Guards a list that is not of one consumer. */
export function checkMayBrowse(viewer: Viewer): void {
  if (!mayBrowse(viewer)) throw new Refusal('forbidden', (say) => say.staff.consumers.findFirst);
}

/** As `scopeOf`, with a list's filters. */
export function listScope(viewer: Viewer, { hydrantId, consumerId }: Scope): Scope {
  if (consumerId === undefined) checkMayBrowse(viewer);
  return { consumerId, ...scopeOf(viewer, hydrantId) };
}

export function partyOf(actor: Actor): Party {
  const { party } = rightsOf(actor);
  if (!party) throw forbidden(actor);
  return party;
}

export const staffIdOf = (actor: Actor): string | null => ('staffId' in actor ? actor.staffId : null);

/** The columns that say who acted. They keep the name of the time, whatever that person is called later. */
export const staffColumns = (actor: Actor) => ({
  staffId: staffIdOf(actor),
  staffName: 'name' in actor ? actor.name : null,
});

/** The id of the consumer, the member of staff or the key. */
export function ownerIdOf(viewer: Viewer): string {
  if (viewer.role === 'consumer') return viewer.consumerId;
  return 'staffId' in viewer ? viewer.staffId : viewer.keyId;
}
