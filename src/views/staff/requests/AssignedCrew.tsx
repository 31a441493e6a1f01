import { Chip } from '../../../components/feedback/Chip';
import { Marked } from '../../../components/table/Table';
import { useFleet } from '../../../store/queries/fleet';
import type { KnownRequest } from '../../../utils/format/timeline';
import { crewTrouble } from '../../../utils/records/crews';
import { staffText } from '../../../utils/strings/staff';

function TroubleChip({ request }: { request: KnownRequest }) {
  const fleet = useFleet(request.hydrantId).data;
  if (!fleet) return null;
  const { lent, deactivated, isWrongSize, sharedWith } = crewTrouble(fleet, request);
  if (lent.length > 0) return <Chip tone="bad" label={staffText.desk.lent} />;
  if (deactivated.length > 0) return <Chip tone="bad" label={staffText.fleet.inactive} />;
  if (isWrongSize) return <Chip tone="bad" label={staffText.desk.wrongSize} />;
  return sharedWith.length > 0 && <Chip tone="waiting" label={staffText.desk.alsoOn(sharedWith)} />;
}

/** The tanker and driver for whom an accepted request waits, if it has been assigned any. */
export function AssignedCrew({ request }: { request: KnownRequest }) {
  if (request.status !== 'accepted' || request.plateNo === null) return null;
  return (
    <Marked text={`${request.plateNo} · ${request.driverName}`}>
      <TroubleChip request={request} />
    </Marked>
  );
}
