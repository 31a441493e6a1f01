// Whose a mobile is. One that is an active clerk's or admin's is only that.
import { limits } from '../../domain/limits';
import type { Match, Role } from '../../domain/schemas/account';
import type { Reader, Row } from '../db/tables';

export interface Matches {
  consumers: Pick<Row<'consumers'>, 'id' | 'consumerNo' | 'existingConsumerNo' | 'link'>[];
  /** Its rows of the register that no consumer is linked to. */
  rows: Row<'register'>[];
}

export function registerRows(db: Reader) {
  return db
    .selectFrom('register')
    .leftJoin('consumers as holder', (join) =>
      join.onRef('holder.existingConsumerNo', '=', 'number').on('holder.link', '=', 'verified'),
    )
    .selectAll('register')
    .select('holder.id as holderId');
}

export async function matchesOf(db: Reader, mobile: string): Promise<Matches> {
  const own = db.selectFrom('consumers').select(['id', 'consumerNo', 'existingConsumerNo', 'link']);
  const consumers = await own.where('mobile', '=', mobile).orderBy('id').execute();
  const rows = await registerRows(db)
    .where('register.mobile', '=', mobile)
    .limit(limits.matches + 1)
    .execute();
  return { consumers, rows: rows.length > limits.matches ? [] : rows.filter(({ holderId }) => holderId === null) };
}

export const countOf = ({ consumers, rows }: Matches): number => consumers.length + rows.length;

/** Several show only their ends, and by the bill's number where there is one: that is the paper that people have. */
export function presentMatches(matches: Matches): Match[] {
  const isOnly = countOf(matches) === 1;
  return [
    ...matches.consumers.map((one) => (!isOnly && one.link === 'verified' && one.existingConsumerNo) || one.consumerNo),
    ...matches.rows.map(({ number }) => number).sort(),
  ].map((number) => ({ consumerNo: isOnly ? number : number.slice(-2) }));
}

export async function accountOf(db: Reader, mobile: string): Promise<Matches & { role: Role; staff?: Row<'staff'> }> {
  const staff = await db
    .selectFrom('staff')
    .selectAll()
    .where((eb) => eb.and({ mobile, active: 1 }))
    .executeTakeFirst();
  if (staff) return { role: staff.role, staff, consumers: [], rows: [] };
  const matches = await matchesOf(db, mobile);
  return { ...matches, role: countOf(matches) > 1 ? 'choosing' : matches.consumers[0] ? 'consumer' : 'unregistered' };
}
