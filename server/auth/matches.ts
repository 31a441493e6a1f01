// Whose a mobile is. One that is an active clerk's or admin's is only that.
import { limits } from '../../domain/limits';
import type { Match, Role } from '../../domain/schemas/account';
import type { Reader, Row } from '../db/tables';

export interface Matches {
  consumers: Pick<Row<'consumers'>, 'id' | 'consumerNo' | 'existingConsumerNo' | 'link'>[];
  /** Its rows of the register that no consumer is linked to, and that no admin has unlinked from this mobile. */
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
    .select((eb) => {
      const unlinks = eb.selectFrom('unlinks').select('unlinks.number').where('unlinks.mobile', '=', mobile);
      return eb.exists(unlinks.whereRef('unlinks.number', '=', 'register.number')).as('isUnlinked');
    })
    .where('register.mobile', '=', mobile)
    .limit(limits.matches + 1)
    .execute();
  const free = rows.filter(({ holderId, isUnlinked }) => holderId === null && !isUnlinked);
  return { consumers, rows: rows.length > limits.matches ? [] : free };
}

export const countOf = ({ consumers, rows }: Matches): number => consumers.length + rows.length;

/** One of a mobile's matches, whether it is a consumer or a row. */
export interface Choice {
  consumerId: string | null;
  registerNo: string | null;
  /** Each of these names it. The first is the bill's where there is one: that is the paper that people have. */
  numbers: [string, ...string[]];
}

export function choicesOf({ consumers, rows }: Matches): Choice[] {
  const ofConsumers = consumers.map(({ id, consumerNo, existingConsumerNo, link }): Choice => {
    const bill = link === 'verified' ? existingConsumerNo : null;
    return { consumerId: id, registerNo: null, numbers: bill ? [bill, consumerNo] : [consumerNo] };
  });
  const ofRows = rows
    .toSorted((a, b) => (a.number < b.number ? -1 : 1))
    .map(({ number }): Choice => ({ consumerId: null, registerNo: number, numbers: [number] }));
  return [...ofConsumers, ...ofRows];
}

/** Several show only their ends. */
export function presentMatches(matches: Matches): Match[] {
  const choices = choicesOf(matches);
  return choices.map(({ numbers }) => ({
    consumerNo: choices.length === 1 ? (numbers.at(-1) as string) : numbers[0].slice(-2),
  }));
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
