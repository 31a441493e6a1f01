// What tankers and drivers share.
import { SECOND } from '../../domain/time';
import type { Actor, Scope } from '../core/access/actors';
import type { Context } from '../core/context';
import { writeAudit } from '../core/writes/audit';
import type { Db, Reader, Row } from '../db/tables';
import { isoTime } from '../db/values';
import type { dutiesAt } from './duties';

export type Patch<Input> = Partial<Input> & { version?: number };

type Duties = Awaited<ReturnType<typeof dutiesAt>>;

export const tankersIn = (db: Reader, match: Scope & { id?: string }) =>
  db
    .selectFrom('tankers')
    .leftJoin('trackers', 'tankerId', 'id')
    .selectAll('tankers')
    .select('reportedAt')
    .where((eb) => eb.and(match));

export const driversIn = (db: Reader, match: Scope & { id?: string }) =>
  db
    .selectFrom('drivers')
    .selectAll()
    .where((eb) => eb.and(match));

export const presentMember = <R extends { id: string; active: number }>(dutiesOf: Duties, row: R) => ({
  ...dutiesOf(row.id),
  ...(row as Omit<R, 'active'>),
  active: row.active === 1,
});

export const presentTanker = (dutiesOf: Duties, row: Row<'tankers'> & { reportedAt: number | null }, now: number) => ({
  ...presentMember(dutiesOf, row),
  hasPhoneSecret: row.phoneSecretHash !== null,
  reportedAt: isoTime(row.reportedAt),
  reportAgeSeconds: row.reportedAt && Math.max(0, Math.floor((now - row.reportedAt) / SECOND)),
});

type Member = Omit<Row<'tankers'>, 'version' | 'plateKey' | 'phoneSecretHash'> | Omit<Row<'drivers'>, 'version'>;

function factsOf(member: Member) {
  const { hydrantId, active } = member;
  const own =
    'plateNo' in member
      ? {
          plateNo: member.plateNo,
          size: member.size,
          owner: member.owner,
          trackerId: member.trackerId,
          driverId: member.driverId,
        }
      : { name: member.name, phone: member.phone, language: member.language };
  return { ...own, hydrantId, active: active === 1 };
}

export async function recordMember(ctx: Context, trx: Db, actor: Actor, after: Member, before?: Member): Promise<void> {
  const [kind, label] = 'plateNo' in after ? (['tanker', after.plateNo] as const) : (['driver', after.name] as const);
  const values = { before: before && factsOf(before), after: factsOf(after) };
  await writeAudit({ trx, actor, now: ctx.now() }, { kind, recordId: after.id, label, ...values });
}
