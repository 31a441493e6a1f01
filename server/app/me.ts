import { Me, type RegisterRow } from '../../domain/schemas/account';
import { openedAmong } from '../auth/choose';
import { choicesOf, countOf, matchesOf, presentMatches } from '../auth/matches';
import { countNew } from '../complaints/news';
import { readConsumer } from '../consumers/consumers';
import { anySession } from '../core/access';
import { hydrantRef } from '../core/city';
import type { Context } from '../core/context';
import type { Routes } from '../core/routes';
import { isDesk, type Session } from '../core/who';
import { isoTime } from '../db/values';
import { readTrouble } from '../outbox/trouble';

async function readResident({ db }: Context, session: Exclude<Session, { staffId: string }>): Promise<Me> {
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
  const isOwn = ({ number }: RegisterRow) => (session.registerNo ? number === session.registerNo : !me.matches);
  return { ...me, row: all.rows.find(isOwn) };
}

async function readMe(ctx: Context, session: Session): Promise<Me> {
  if (!isDesk(session)) return readResident(ctx, session);
  const [{ db, city }, { role }] = [ctx, session];
  const newComplaints = role === 'admin' ? undefined : await countNew(db, session);
  const [member, trouble] = await Promise.all([
    db.selectFrom('staff').select(['id', 'name']).where('id', '=', session.staffId).executeTakeFirstOrThrow(),
    readTrouble(db),
  ]);
  return {
    role,
    newComplaints,
    staff: { ...member, hydrant: session.role === 'staff' ? hydrantRef(city, session.hydrantId) : undefined },
    textTrouble: trouble && { cause: trouble.cause, since: isoTime(trouble.since) },
  };
}

export const meRoutes: Routes = (app, ctx) => {
  app.get('/me', { config: { access: anySession }, schema: { response: { 200: Me } } }, ({ session }) =>
    readMe(ctx, session),
  );
};
