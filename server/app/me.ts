import { Me, type RegisterRow } from '../../domain/schemas/account';
import { openedAmong } from '../auth/choose';
import { choicesOf, countOf, matchesOf, presentMatches } from '../auth/matches';
import { countNew } from '../complaints/unread';
import { readConsumer } from '../consumers/consumers';
import { isDesk, scopeOf, type Session } from '../core/access/actors';
import { needs, sessionOf } from '../core/access/callers';
import { may } from '../core/access/roles';
import type { Routes } from '../core/api/routes';
import type { Context } from '../core/context';
import { hydrantRef } from '../core/loadedCity/city';
import { isoTime } from '../db/values';
import { readTrouble } from '../outbox/trouble';

async function readResident({ db }: Context, session: Session): Promise<Me> {
  const all = await matchesOf(db, session.mobile);
  const hasSeveral = countOf(all) > 1 || session.role === 'choosing';
  const opened = hasSeveral ? await openedAmong(db, session, choicesOf(all)) : [];
  const me = {
    role: session.role,
    matches: hasSeveral ? presentMatches(all) : undefined,
    opened: opened.length > 0 ? opened : undefined,
  };
  if (session.role === 'consumer')
    return { ...me, newComplaints: await countNew(db, session), consumer: await readConsumer(db, session.consumerId) };
  const chosen = 'registerNo' in session && session.registerNo;
  const isOwn = ({ number }: RegisterRow) => (chosen ? number === chosen : !me.matches);
  return { ...me, row: all.rows.find(isOwn) };
}

async function readMe(ctx: Context, session: Session): Promise<Me> {
  if (!isDesk(session)) return readResident(ctx, session);
  const { db, city } = ctx;
  const { hydrantId } = scopeOf(session);
  const trouble = await readTrouble(db);
  return {
    role: session.role,
    newComplaints: may(session, 'complaints.markRead') ? await countNew(db, session) : undefined,
    staff: { id: session.staffId, name: session.name, hydrant: hydrantId ? hydrantRef(city, hydrantId) : undefined },
    textTrouble: trouble && { cause: trouble.cause, since: isoTime(trouble.since) },
  };
}

export const meRoutes: Routes = (app, ctx) => {
  app.get('/me', { config: needs('session.use'), schema: { response: { 200: Me } } }, (call) =>
    readMe(ctx, sessionOf(call)),
  );
};
