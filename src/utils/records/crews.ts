import type { Driver, Fleet, Tanker } from '../../../domain/schemas/fleet';
import type { TankerRequest } from '../../../domain/schemas/request';

/** The other accepted requests that wait for this tanker or driver. */
export const otherAssignments = ({ assignedTo }: Tanker | Driver, requestNo: string): string[] =>
  assignedTo.filter((number) => number !== requestNo);

/** What stands between an accepted request and the crew that it was assigned. */
export function crewTrouble(fleet: Fleet, request: TankerRequest) {
  const { tankerId, driverId, plateNo, driverName, tankerSize, requestNo } = request;
  const tanker = fleet.tankers.find(({ id }) => id === tankerId);
  const driver = fleet.drivers.find(({ id }) => id === driverId);
  const members = [tanker, driver].flatMap((member) => member ?? []);
  return {
    lent: [!tanker && plateNo, !driver && driverName].filter((name) => typeof name === 'string'),
    deactivated: members.filter(({ active }) => !active).map((one) => ('plateNo' in one ? one.plateNo : one.name)),
    isWrongSize: tanker !== undefined && tanker.size !== tankerSize,
    sharedWith: [...new Set(members.flatMap((member) => otherAssignments(member, requestNo)))],
  };
}
