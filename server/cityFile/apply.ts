import { createHash } from 'node:crypto';
import type { Database } from '../db/database';
import type { Dialect } from '../db/dialect';
import type { Db } from '../db/tables';
import { newId } from '../db/values';
import { Fault } from '../refusal';
import type { CityPlan } from './read';

async function applyHydrants(trx: Db, dialect: Dialect, hydrants: CityPlan['hydrants']): Promise<void> {
  const codes = hydrants.map(({ id }) => id);
  // The lock waits for bookings under way at these hydrants, so none slips past the check below.
  const dropped = await trx
    .selectFrom('hydrants')
    .select('id')
    .where('listed', '=', 1)
    .where(({ not }) => not(dialect.isAmong('id', codes)))
    .modifyEnd(dialect.lockRowsAndReferences)
    .execute();

  for (const { id } of dropped) {
    const { open } = await trx
      .selectFrom('requests')
      .select((eb) => eb.fn.countAll<number>().as('open'))
      .where('hydrantId', '=', id)
      .where('closedAt', 'is', null)
      .executeTakeFirstOrThrow();
    if (open > 0) {
      throw new Fault(
        `The file drops hydrant ${id}, which has open requests (${open}). Keep it, with "active: false", until they close.`,
      );
    }
    await trx.updateTable('hydrants').set({ active: 0, listed: 0 }).where('id', '=', id).execute();
  }

  for (const { id, ...values } of hydrants) {
    await trx
      .insertInto('hydrants')
      .values({ id, ...values })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
      .execute();
  }
}

/** A mobile that joins the staff, leaves it or moves to another hydrant is signed out. */
async function applyStaff(trx: Db, staff: CityPlan['staff']): Promise<void> {
  const active = await trx
    .selectFrom('staff')
    .selectAll()
    .where('active', '=', 1)
    .where('role', '=', 'staff')
    .execute();
  const before = new Map(active.map((member) => [member.mobile, member]));
  const staying = new Set(staff.map(({ mobile }) => mobile));
  const leaving = active.filter(({ mobile }) => !staying.has(mobile)).map((row) => ({ ...row, active: 0 as const }));

  for (const { mobile, ...values } of [...staff, ...leaving]) {
    const was = before.get(mobile);
    const keepsAccess = values.active === 1 && was?.hydrantId === values.hydrantId;
    if (keepsAccess && was.name === values.name) continue;
    await trx
      .insertInto('staff')
      .values({ id: newId(), role: 'staff', mobile, ...values })
      .onConflict((conflict) => conflict.column('mobile').doUpdateSet(values))
      .execute();
    if (!keepsAccess) await trx.deleteFrom('sessions').where('mobile', '=', mobile).execute();
  }
}

/** Applies all of the plan or none of it. Answers whether anything changed. */
export function applyCity({ transact, dialect }: Database, plan: CityPlan): Promise<boolean> {
  const document = JSON.stringify(plan.document);
  const version = createHash('sha256')
    .update(document)
    .update(JSON.stringify([plan.hydrants, plan.staff]))
    .digest('hex');

  return transact(async (trx) => {
    await dialect.lockSignIn(trx);
    const loaded = await trx.selectFrom('city').select('version').executeTakeFirst();
    if (loaded?.version === version) return false;

    await applyHydrants(trx, dialect, plan.hydrants);
    await applyStaff(trx, plan.staff);
    await trx.deleteFrom('city').execute();
    await trx.insertInto('city').values({ id: 1, version, document }).execute();
    return true;
  });
}
