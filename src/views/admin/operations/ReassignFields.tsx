import { distance } from '@turf/distance';
import { useWatch } from 'react-hook-form';
import { limits } from '../../../../domain/limits';
import { tariffsInForce } from '../../../../domain/price';
import type { Hydrant } from '../../../../domain/schemas/admin';
import { Check } from '../../../components/controls/Check';
import { Notice } from '../../../components/feedback/Notice';
import { Controlled } from '../../../components/forms/Controlled';
import { useHydrants } from '../../../store/queries/admin/hydrants';
import { useStaff } from '../../../store/queries/admin/staff';
import { useAllTariffs } from '../../../store/queries/admin/tariffs';
import { useCity } from '../../../store/queries/city';
import { useFleet } from '../../../store/queries/fleet';
import type { KnownRequest } from '../../../utils/format/timeline';
import { admin } from '../../../utils/strings/admin';
import { staffText } from '../../../utils/strings/staff';
import { useSize } from '../../shared/requests/useSize';
import type { FieldsProps } from '../../staff/requests/MoveFields';
import { HydrantChoice } from '../shared/hydrantChoices';

/** What would keep this hydrant from serving the requests. None of it is refused: in a crisis it may be the best there is. */
function Shortfalls({ hydrant, requests }: { hydrant: Hydrant; requests: KnownRequest[] }) {
  const text = staffText.move.lacks;
  const sizeOf = useSize();
  const { today } = useCity();
  const staff = useStaff().data;
  const tankers = useFleet(hydrant.id).data?.tankers;
  const tariffs = useAllTariffs().data?.filter((one) => one.hydrantId === hydrant.id) ?? [];

  const hasNoClerk = staff?.every(({ hydrantId, active }) => hydrantId !== hydrant.id || !active);
  const sizesLacking = [...new Set(requests.map(({ tankerSize }) => tankerSize))].filter((wanted) =>
    tankers?.every(({ size, active }) => size !== wanted || !active),
  );
  const tooFar = requests.filter(({ lat, lng, tankerSize, class: code }) => {
    const km = distance([hydrant.lng, hydrant.lat], [lng, lat]) * limits.detourFactor;
    return tariffsInForce(tariffs, today, code).some((tariff) => tariff.tankerSize === tankerSize && km > tariff.maxKm);
  });
  const warnings = [
    hasNoClerk && text.clerk(hydrant.name),
    sizesLacking.length > 0 && text.tanker(hydrant.name, sizesLacking.map(sizeOf)),
    tooFar.length > 0 && text.reach(tooFar.map(({ requestNo }) => requestNo)),
  ];
  return <Notice isWarning tone="waiting" message={warnings.filter(Boolean).join(' ')} />;
}

export function ReassignFields({ control, requests, targets }: FieldsProps) {
  const text = admin.move;
  const chosenId = useWatch({ control, name: 'hydrantId' });
  const chosen = useHydrants().data?.find(({ id }) => id === chosenId);
  return (
    <>
      <Controlled control={control} name="hydrantId" required={admin.chooseHydrant}>
        {(field) => (
          <HydrantChoice
            {...field}
            label={text.to}
            none={text.noOther}
            only={({ id, active }) => id === chosenId || (active && requests.some(({ hydrantId }) => hydrantId !== id))}
          />
        )}
      </Controlled>
      {chosen && <Shortfalls hydrant={chosen} requests={targets} />}
      <Controlled control={control} name="anyway">
        {(field) => <Check {...field} label={text.anyway} />}
      </Controlled>
    </>
  );
}
