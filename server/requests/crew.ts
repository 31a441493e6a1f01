import type { CrewInput } from '../../domain/schemas/request';
import type { Db, Row } from '../db/tables';
import { Refusal } from '../refusal';
import type { Context } from '../core/context';
import { holdsAlready } from '../core/versions';
import type { Phrase } from '../words';
import type { Change } from './change';

const unavailable = (phrase: Phrase, field: keyof CrewInput): Refusal =>
  new Refusal('crew_unavailable', phrase, { field });

/** The named tanker and driver, else those already assigned, checked and copied for the request. */
async function checkedCrew(
  { city }: Context,
  trx: Db,
  request: Row<'requests'>,
  input: CrewInput,
): Promise<Partial<Row<'requests'>>> {
  const { tankerId = request.tankerId, driverId = request.driverId } = input;
  if (!tankerId || !driverId) {
    throw new Refusal('driver_required', (say) => say.staff.crew.missing(Boolean(tankerId), Boolean(driverId)));
  }
  const member = (id: string) => ({ id, hydrantId: request.hydrantId });
  const tanker = await trx
    .selectFrom('tankers')
    .selectAll()
    .where((eb) => eb.and(member(tankerId)))
    .executeTakeFirst();
  const driver = await trx
    .selectFrom('drivers')
    .selectAll()
    .where((eb) => eb.and(member(driverId)))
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

export function crewChange(ctx: Context, input: CrewInput): Change {
  return {
    version: input.version,
    // Naming others than those who were sent is no repeat: the clerk must hear that their choice did not go.
    savedInstead: (_trx, request) =>
      holdsAlready(request, { tankerId: input.tankerId, driverId: input.driverId })
        ? undefined
        : { words: (say) => say.staff.crew.sent(request.driverName, request.plateNo) },
    prepare: (trx, request) => checkedCrew(ctx, trx, request, input),
    details: ({ plateNo, driverName }) => ({ plateNo: plateNo ?? undefined, driverName: driverName ?? undefined }),
  };
}
