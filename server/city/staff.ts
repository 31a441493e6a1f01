import type { StaffInput, StaffMember, StaffPatch } from '../../domain/schemas/admin';
import { endSessionsOf } from '../auth/sessions';
import { newFactor } from '../auth/totp';
import { staffIdOf } from '../core/access/actors';
import { rightsOf } from '../core/access/roles';
import { requireMobile } from '../core/lookup/mobile';
import { differences } from '../core/writes/audit';
import { checkVersion } from '../core/writes/versions';
import { flag, type Reader, type Row } from '../db/tables';
import { newId } from '../db/values';
import { invalid, Refusal } from '../refusal';
import { found, note, type CityEdit } from './edit';
import { listedHydrant } from './hydrants';

type Facts = Omit<StaffMember, 'id' | 'version' | 'totpUri'>;

const factsOf = ({ name, mobile, role, hydrantId, active }: Row<'staff'>): Facts => ({
  name,
  mobile,
  role,
  hydrantId,
  active: active === 1,
});

export const presentStaff = (row: Row<'staff'>): StaffMember => ({ ...factsOf(row), id: row.id, version: row.version });

export const staffWhere = (db: Reader, match: Partial<Row<'staff'>> = {}) =>
  db
    .selectFrom('staff')
    .selectAll()
    .where((eb) => eb.and(match))
    .orderBy('name')
    .orderBy('id');

async function check(edit: CityEdit, id: string, before: Facts | undefined, after: Facts): Promise<void> {
  const holder = await staffWhere(edit.trx, { mobile: after.mobile }).executeTakeFirst();
  if (holder && holder.id !== id) {
    throw new Refusal('already_exists', (say) => say.staff.people.mobileTaken(holder.name, holder.active === 1), {
      field: 'mobile',
    });
  }
  if (after.role === 'staff') {
    if (after.hydrantId === null) throw invalid((say) => say.staff.chooseHydrant, 'hydrantId');
    if (after.active || after.hydrantId !== before?.hydrantId) await listedHydrant(edit, after.hydrantId);
  }
  const isAdmin = (facts?: Facts): boolean => facts?.role === 'admin' && facts.active;
  if (
    isAdmin(before) &&
    !isAdmin(after) &&
    (await staffWhere(edit.trx, { role: 'admin', active: 1 }).execute()).length === 1
  ) {
    throw new Refusal('last_admin', (say) => say.staff.people.lastAdmin);
  }
}

/** Adds or changes a member. Answers with the address of their second factor, where they get a new one. */
async function store(edit: CityEdit, id: string, old: Row<'staff'> | undefined, patch: StaffPatch, secret?: string) {
  const { trx, dialect, details } = edit;
  const { version, resetTotp, mobile, ...given } = patch;
  const before = old && factsOf(old);
  const after = { hydrantId: null, active: true, ...before, ...differences<Partial<Facts>>({}, given) } as Facts;
  if (mobile !== undefined && mobile !== before?.mobile)
    after.mobile = requireMobile(mobile, details.country, 'mobile');
  if (after.role !== 'staff') after.hydrantId = null;
  const { hasSecondFactor } = rightsOf(after);
  const needsFactor = hasSecondFactor && (!old?.totpSecret || resetTotp === true);
  const changed = Object.keys(differences<Partial<Facts>>(before ?? {}, after));
  if (changed.length === 0 && !needsFactor) return undefined;

  await dialect.lockSignIn(trx);
  if (old) checkVersion(old, version, () => old.name);
  await check(edit, id, before, after);
  const factor = needsFactor ? newFactor(secret as string, after.mobile) : undefined;
  const totp = hasSecondFactor ? factor && { totpSecret: factor.totpSecret, totpStep: 0 } : { totpSecret: null };
  const columns = { ...after, ...totp, active: flag(after.active), version: (old?.version ?? 0) + 1 };
  await trx
    .insertInto('staff')
    .values({ id, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();

  // Whoever gains, loses or changes their access is signed out. An admin who resets their own factor has yet to scan it.
  if (changed.some((name) => name !== 'name') || (factor && id !== staffIdOf(edit.actor))) {
    for (const facts of [before, after]) if (facts?.active) await endSessionsOf(trx, facts.mobile);
  }
  await note(edit, {
    kind: 'staff',
    recordId: id,
    label: after.name,
    before,
    after: { ...after, ...(factor && { secondFactor: 'new' }) },
  });
  return factor?.totpUri;
}

/** `secret` is TANKER_SECRET, which only a second factor needs. */
export const addStaff = (edit: CityEdit, id: string, input: StaffInput, secret?: string) =>
  store(edit, id, undefined, input, secret);

export async function saveStaff(edit: CityEdit, id: string, patch: StaffPatch, secret?: string) {
  return store(edit, id, found('staffMember', await staffWhere(edit.trx, { id }).executeTakeFirst()), patch, secret);
}

/** Makes this mobile an active admin with a new second factor, whatever it was before. */
export async function makeAdmin(edit: CityEdit, typed: string, name: string | undefined, secret: string) {
  const mobile = requireMobile(typed, edit.details.country, 'mobile');
  const old = await staffWhere(edit.trx, { mobile }).executeTakeFirst();
  if (!old && name === undefined) throw invalid((say) => say.staff.people.nameNeeded);
  const patch = { name, mobile, role: 'admin', active: true, resetTotp: true } as const;
  return (await store(edit, old?.id ?? newId(), old, patch, secret)) as string;
}
