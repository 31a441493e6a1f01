import { Me } from '../../domain/schemas/account';
import { countNew } from '../complaints/news';
import { readConsumer } from '../consumers/consumers';
import { anySession } from '../core/access';
import { hydrantRef } from '../core/city';
import type { Context } from '../core/context';
import type { Routes } from '../core/routes';
import type { Session } from '../core/who';
import { isoTime } from '../db/values';
import { readTrouble } from '../outbox/trouble';

async function readMe({ db, city }: Context, session: Session): Promise<Me> {
  const { role } = session;
  if (role === 'unregistered') return { role };
  const newComplaints = role === 'admin' ? undefined : await countNew(db, session);
  if (role === 'consumer') return { role, newComplaints, consumer: await readConsumer(db, session.consumerId) };

  const [member, trouble] = await Promise.all([
    db.selectFrom('staff').select(['id', 'name']).where('id', '=', session.staffId).executeTakeFirstOrThrow(),
    readTrouble(db),
  ]);
  return {
    role,
    newComplaints,
    staff: { ...member, hydrant: role === 'staff' ? hydrantRef(city, session.hydrantId) : undefined },
    textTrouble: trouble && { cause: trouble.cause, since: isoTime(trouble.since) },
  };
}

export const meRoutes: Routes = (app, ctx) => {
  app.get('/me', { config: { access: anySession }, schema: { response: { 200: Me } } }, ({ session }) =>
    readMe(ctx, session),
  );
};
