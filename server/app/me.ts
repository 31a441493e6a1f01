import { Me, type RegisterRow } from '../../domain/schemas/account';
import { openedAmong } from '../auth/choose';
import { choicesOf, countOf, matchesOf, presentMatches } from '../auth/matches';
import { countNew } from '../complaints/unread';
import { presentConsumer, readConsumer } from '../consumers/consumers';
import { readEntitlement } from '../consumers/entitlement';
import { isDesk, ownerIdOf, scopeOf, type Caller, type Session } from '../core/access/actors';
import { needs, sessionOf } from '../core/access/callers';
import { may } from '../core/access/roles';
import type { Routes } from '../core/api/routes';
import type { Context } from '../core/context';
import { hydrantRef } from '../core/loadedCity/city';
import { isoTime } from '../db/values';
import { readTrouble } from '../outbox/trouble';
import { hasTrackers } from '../tracking/positions';

async function readResident(ctx: Context, session: Session): Promise<Me> {
  const { db, city } = ctx;
  const all = await matchesOf(db, session.mobile);
  const hasSeveral = countOf(all) > 1 || session.role === 'choosing';
  const opened = hasSeveral ? await openedAmong(db, session, choicesOf(all)) : [];
  const me = {
    role: session.role,
    matches: hasSeveral ? presentMatches(all) : undefined,
    opened: opened.length > 0 ? opened : undefined,
  };
  if (session.role === 'consumer') {
    const consumer = await readConsumer(db, session.consumerId);
    return {
      ...me,
      ...(await readEntitlement(ctx, consumer)),
      newComplaints: await countNew(db, session),
      consumer: presentConsumer(city, consumer),
    };
  }
  const chosen = 'registerNo' in session && session.registerNo;
  const isOwn = ({ number }: RegisterRow) => (chosen ? number === chosen : !me.matches);
  return { ...me, row: all.rows.find(isOwn) };
}

async function readMe(ctx: Context, caller: Caller): Promise<Me> {
  if (!isDesk(caller)) return readResident(ctx, sessionOf({ caller }));
  const { db, city } = ctx;
  const { hydrantId } = scopeOf(caller);
  const trouble = await readTrouble(db);
  return {
    role: caller.role,
    newComplaints: may(caller, 'complaints.markRead') ? await countNew(db, caller) : undefined,
    staff: { id: ownerIdOf(caller), name: caller.name, hydrant: hydrantId ? hydrantRef(city, hydrantId) : undefined },
    hasTrackers: (may(caller, 'fleet.read') && (await hasTrackers(db, hydrantId))) || undefined,
    textTrouble: trouble && { cause: trouble.cause, since: isoTime(trouble.since) },
  };
}

export const meRoutes: Routes = (app, ctx) => {
  app.get('/me', { config: needs('session.use'), schema: { response: { 200: Me } } }, (call) =>
    readMe(ctx, call.caller),
  );
};
