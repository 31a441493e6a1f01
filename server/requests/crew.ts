import { groupThousands } from '../../domain/numbers';
import type { CrewInput } from '../../domain/schemas/request';
import type { Db, Row } from '../db/tables';
import { Refusal } from '../refusal';
import { holdsAlready } from '../core/versions';
import type { Change } from './change';

const unavailable = (message: string, field: keyof CrewInput): Refusal =>
  new Refusal('crew_unavailable', message, { field });

/** The named tanker and driver, else those already assigned, checked and copied for the request. */
async function checkedCrew(trx: Db, request: Row<'requests'>, input: CrewInput): Promise<Partial<Row<'requests'>>> {
  const { tankerId = request.tankerId, driverId = request.driverId } = input;
  if (!tankerId || !driverId) {
    const missing = [!tankerId && 'a tanker', !driverId && 'a driver'].filter(Boolean).join(' and ');
    throw new Refusal('driver_required', `Choose ${missing} first.`);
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

  if (!tanker) throw unavailable("That tanker is not in this hydrant's fleet.", 'tankerId');
  if (!tanker.active) throw unavailable(`Tanker ${tanker.plateNo} is deactivated. Choose another.`, 'tankerId');
  if (tanker.size !== request.tankerSize) {
    const [holds, booked] = [tanker.size, request.tankerSize].map(groupThousands);
    throw unavailable(`Tanker ${tanker.plateNo} holds ${holds} gallons, but ${booked} were booked.`, 'tankerId');
  }
  if (!driver) throw unavailable("That driver is not in this hydrant's fleet.", 'driverId');
  if (!driver.active) throw unavailable(`${driver.name} is deactivated. Choose another driver.`, 'driverId');
  return { tankerId, driverId, plateNo: tanker.plateNo, driverName: driver.name, driverPhone: driver.phone };
}

export function crewChange(input: CrewInput): Change {
  return {
    version: input.version,
    // Naming others than those who were sent is no repeat: the clerk must hear that their choice did not go.
    savedInstead: (_trx, request) =>
      holdsAlready(request, { tankerId: input.tankerId, driverId: input.driverId })
        ? undefined
        : { words: `${request.driverName} in tanker ${request.plateNo}` },
    prepare: (trx, request) => checkedCrew(trx, request, input),
  };
}
