import { randomBytes } from 'node:crypto';
import { plateKeyOf } from '../../domain/numbers';
import type { Tanker, TankerInput } from '../../domain/schemas/fleet';
import { hashToken } from '../auth/tokens';
import { scopeOf, type Actor } from '../core/access/actors';
import type { Context } from '../core/context';
import { writeAudit } from '../core/writes/audit';
import { writeOnce, type Attempt } from '../core/writes/idempotency';
import { edited } from '../core/writes/versions';
import { flag, type Db, type Reader } from '../db/tables';
import { invalid, Refusal } from '../refusal';
import { dutiesAt } from './duties';
import { lockFleet, lockMember } from './locks';
import { driversIn, presentTanker, recordMember, tankersIn, type Patch } from './members';

async function readTanker({ now }: Context, db: Reader, id: string): Promise<Tanker> {
  const row = await tankersIn(db, { id }).executeTakeFirstOrThrow();
  return presentTanker(await dutiesAt(db, row.hydrantId), row, now());
}

async function freePlateKey(trx: Db, { id, hydrantId, plateNo }: Pick<Tanker, 'id' | 'hydrantId' | 'plateNo'>) {
  const plateKey = plateKeyOf(plateNo);
  if (!plateKey) throw invalid((say) => say.staff.fleet.emptyPlate, 'plateNo');
  if (await tankersIn(trx, { hydrantId }).where('plateKey', '=', plateKey).where('id', '!=', id).executeTakeFirst()) {
    throw new Refusal('already_exists', (say) => say.staff.fleet.samePlate, { field: 'plateNo' });
  }
  return plateKey;
}

async function checkTrackerIsFree(trx: Db, { id, trackerId }: Pick<Tanker, 'id' | 'trackerId'>): Promise<void> {
  if (
    trackerId !== null &&
    (await tankersIn(trx, {}).where('trackerId', '=', trackerId).where('id', '!=', id).executeTakeFirst())
  )
    throw new Refusal('already_exists', (say) => say.staff.fleet.sameTracker, { field: 'trackerId' });
}

async function checkUsualDriver(trx: Db, { hydrantId, driverId: id }: Pick<Tanker, 'hydrantId' | 'driverId'>) {
  if (id !== null && !(await driversIn(trx, { hydrantId, id }).executeTakeFirst()))
    throw invalid((say) => say.staff.crew.foreignDriver, 'driverId');
}

export function addTanker(ctx: Context, actor: Actor, input: TankerInput, attempt: Attempt) {
  return writeOnce<Tanker>(ctx, attempt, {
    async write(trx, id) {
      const hydrantId = await lockFleet(ctx, trx, scopeOf(actor, input.hydrantId));
      const tanker = {
        ...input,
        id,
        hydrantId,
        owner: input.owner || null,
        trackerId: input.trackerId || null,
        driverId: input.driverId || null,
        active: flag(input.active ?? true),
      };
      await checkUsualDriver(trx, tanker);
      await checkTrackerIsFree(trx, tanker);
      const plateKey = await freePlateKey(trx, tanker);
      await trx
        .insertInto('tankers')
        .values({ ...tanker, plateKey })
        .execute();
      await recordMember(ctx, trx, actor, tanker);
    },
    read: (id) => readTanker(ctx, ctx.db, id),
    describe: ({ plateNo, size }, say) => `${plateNo}, ${say.size(size, ctx.city.unit)}`,
  });
}

export function updateTanker(ctx: Context, actor: Actor, id: string, patch: Patch<TankerInput>): Promise<Tanker> {
  const { plateNo, size, active, hydrantId, version } = patch;
  return ctx.transact(async (trx) => {
    const tanker = await lockMember(ctx, trx, actor, 'tankers', { id, hydrantId });
    const isMoving = tanker.hydrantId !== (hydrantId ?? tanker.hydrantId);
    // Its usual driver stays behind.
    const losesDriver = patch.driverId === '' || (isMoving && (patch.driverId ?? tanker.driverId) === tanker.driverId);
    const driverId = losesDriver ? null : patch.driverId;
    const owner = patch.owner === '' ? null : patch.owner;
    const trackerId = patch.trackerId === '' ? null : patch.trackerId;
    const changes = { plateNo, size, owner, trackerId, driverId, hydrantId, active: flag(active), version };
    const columns = edited(tanker, changes, () => tanker.plateNo);
    if (!columns) return readTanker(ctx, trx, id);

    const after = { ...tanker, ...columns };
    await checkUsualDriver(trx, after);
    await checkTrackerIsFree(trx, after);
    columns.plateKey = await freePlateKey(trx, after);
    await trx.updateTable('tankers').set(columns).where('id', '=', id).execute();
    await recordMember(ctx, trx, actor, after, tanker);
    return readTanker(ctx, trx, id);
  });
}

/** The identifier for Traccar Client on its driver's phone. Only its hash is kept, and the last one stops working. */
export function newPhoneSecret(ctx: Context, actor: Actor, id: string): Promise<string> {
  // In hex, since it may have to be typed on that phone.
  const secret = randomBytes(10).toString('hex');
  return ctx.transact(async (trx) => {
    const { plateNo } = await lockMember(ctx, trx, actor, 'tankers', { id });
    await trx
      .updateTable('tankers')
      .set({ phoneSecretHash: hashToken(secret) })
      .where('id', '=', id)
      .execute();
    await writeAudit(
      { trx, actor, now: ctx.now() },
      { kind: 'tanker', recordId: id, label: plateNo, action: 'phoneSecret' },
    );
    return secret;
  });
}
