import { randomBytes, randomInt } from 'node:crypto';
import { limits } from '../../domain/limits';
import type { CrewInput } from '../../domain/schemas/request';
import { hashToken } from '../auth/tokens';
import type { Context, ServiceContext } from '../core/context';
import { holdsAlready } from '../core/writes/versions';
import type { Db, Row } from '../db/tables';
import { dutiesAt } from '../fleet/duties';
import { Refusal } from '../refusal';
import type { Phrase } from '../words';
import type { Change } from './change';

type RequestRow = Row<'requests'>;

export const noCrew = {
  tankerId: null,
  driverId: null,
  driverName: null,
  driverPhone: null,
  plateNo: null,
  tripHash: null,
};

const unavailable = (phrase: Phrase, field: keyof CrewInput): Refusal =>
  new Refusal('crew_unavailable', phrase, { field });

/** The named tanker and driver, else those already assigned, checked and copied for the request. */
async function checkedCrew({ city, dialect }: Context, trx: Db, request: RequestRow, input: CrewInput) {
  const { tankerId = request.tankerId, driverId = request.driverId } = input;
  if (!tankerId || !driverId) {
    throw new Refusal('driver_required', (say) => say.staff.crew.missing(Boolean(tankerId), Boolean(driverId)));
  }
  // Locked, so that two clerks who send the same tanker or driver take turns, and the second is told.
  const member = (id: string) => ({ id, hydrantId: request.hydrantId });
  const tanker = await trx
    .selectFrom('tankers')
    .selectAll()
    .where((eb) => eb.and(member(tankerId)))
    .modifyEnd(dialect.lockRows)
    .executeTakeFirst();
  const driver = await trx
    .selectFrom('drivers')
    .selectAll()
    .where((eb) => eb.and(member(driverId)))
    .modifyEnd(dialect.lockRows)
    .executeTakeFirst();

  if (!tanker) throw unavailable((say) => say.staff.crew.foreignTanker, 'tankerId');
  if (!tanker.active) throw unavailable((say) => say.staff.crew.inactiveTanker(tanker.plateNo), 'tankerId');
  if (tanker.size !== request.tankerSize) {
    throw unavailable(
      (say) =>
        say.staff.crew.wrongSize(
          tanker.plateNo,
          say.size(tanker.size, city.unit),
          say.size(request.tankerSize, city.unit),
        ),
      'tankerId',
    );
  }
  if (!driver) throw unavailable((say) => say.staff.crew.foreignDriver, 'driverId');
  if (!driver.active) throw unavailable((say) => say.staff.crew.inactiveDriver(driver.name), 'driverId');
  return { tankerId, driverId, plateNo: tanker.plateNo, driverName: driver.name, driverPhone: driver.phone };
}

/** What a clerk should be asked about before this crew leaves. It names every cause, since `anyway` passes them all. */
async function objection(ctx: Context, trx: Db, request: RequestRow, crew: Awaited<ReturnType<typeof checkedCrew>>) {
  const isOut = request.status === 'dispatched';
  const dutiesOf = await dutiesAt(trx, request.hydrantId);
  const busy = [
    [crew.tankerId, request.tankerId, crew.plateNo],
    [crew.driverId, request.driverId, crew.driverName],
  ].flatMap(([id, assigned, name]): Phrase[] => {
    const trip = isOut && id === assigned ? undefined : dutiesOf(id as string).outOn;
    return trip ? [(say) => say.staff.crew.out(name as string, trip)] : [];
  });
  const isEarly = !isOut && request.preferredDate > ctx.city.today();
  const causes = isEarly ? [...busy, ((say) => say.staff.crew.notDue(request.preferredDate)) as Phrase] : busy;
  if (causes.length === 0) return undefined;
  return new Refusal(busy.length > 0 ? 'crew_busy' : 'not_due', (say) => causes.map((cause) => cause(say)).join(' '));
}

const newCode = (): string =>
  String(randomInt(10 ** limits.deliveryCodeDigits)).padStart(limits.deliveryCodeDigits, '0');

export function crewChange(ctx: ServiceContext, action: 'assign' | 'dispatch', input: CrewInput): Change {
  const token = randomBytes(16).toString('base64url');
  let anyway: true | undefined;
  return {
    version: input.version,
    // Assigning the crew that the request has is a repeat too, which shows only once the fleet has been read.
    showsRepeatLate: action === 'assign',
    tripLink: ctx.settings.PUBLIC_URL && `${ctx.settings.PUBLIC_URL}/app/trip/${token}`,
    // Naming others than those who were sent is no repeat: the clerk must hear that their choice did not go.
    savedInstead: (_trx, request) =>
      holdsAlready(request, { tankerId: input.tankerId, driverId: input.driverId })
        ? undefined
        : { words: (say) => say.staff.crew.sent(request.driverName, request.plateNo) },
    async prepare(trx, request) {
      const crew = await checkedCrew(ctx, trx, request, input);
      if (action === 'assign' && (request.status !== 'dispatched' || holdsAlready(request, crew))) return crew;
      const refusal = await objection(ctx, trx, request, crew);
      if (refusal && !input.anyway) throw refusal;
      anyway = refusal && true;
      const { driverId, driverPhone } = crew;
      const isSameDriver = action === 'assign' && holdsAlready(request, { driverId, driverPhone });
      const tripHash = isSameDriver ? request.tripHash : hashToken(token);
      return { ...crew, tripHash, failCause: null, deliveryCode: request.deliveryCode ?? newCode() };
    },
    details: ({ plateNo, driverName }) => ({
      plateNo: plateNo ?? undefined,
      driverName: driverName ?? undefined,
      anyway,
      reason: action === 'dispatch' ? input.reason : undefined,
    }),
  };
}
