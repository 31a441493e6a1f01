import { fields } from '../../../../domain/fields';
import type { CrewInput } from '../../../../domain/schemas/request';
import { FormField } from '../../../components/forms/FormField';
import { Text } from '../../../components/theme/Text';
import type { ApiError } from '../../../store/api/apiError';
import { useFleet } from '../../../store/queries/fleet';
import { staffText } from '../../../utils/strings/staff';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { orEmpty, StepDialog, stepForm, type StepProps } from './StepDialog';

const reasonOrNone = orEmpty(fields.reason);

/** A refusal that `anyway` passes. */
export const isObjection = (error?: ApiError): boolean => error?.code === 'crew_busy' || error?.code === 'not_due';

export interface OutOfTurn {
  crew: CrewInput;
  passed: number;
}

/** Asks why a request leaves before others that have waited longer, and sends it whatever the answer. */
export function OutOfTurnDialog({ request, crew, passed, onSend, onDismiss }: StepProps & OutOfTurn) {
  const text = staffText.trip.outOfTurn;
  const form = useSaveForm({ reason: '' }, stepForm(request));
  const fleet = useFleet(request.hydrantId).data;
  const tanker = fleet?.tankers.find(({ id }) => id === crew.tankerId);
  const driver = fleet?.drivers.find(({ id }) => id === crew.driverId);
  const isWarned = isObjection(form.failure);
  const send = (anyway: boolean) =>
    form.submit(({ reason }, version) =>
      onSend({ action: 'dispatch', ...crew, reason: reasonOrNone.clean(reason) || undefined, anyway, version }),
    );
  return (
    <StepDialog
      title={text.title(request.requestNo)}
      confirm={isWarned ? staffText.desk.anyway : staffText.desk.dispatch}
      form={form}
      onConfirm={() => send(isWarned)}
      onDismiss={onDismiss}
    >
      <Text>{text.passes(passed)}</Text>
      {tanker && driver && <Text variant="strong">{`${tanker.plateNo} · ${driver.name}`}</Text>}
      <FormField
        control={form.control}
        name="reason"
        rule={reasonOrNone}
        label={text.why}
        hint={text.hint}
        autoComplete="off"
        autoFocus
        // A second Enter must not pass a warning that nobody has read.
        onSubmitEditing={() => send(false)}
      />
    </StepDialog>
  );
}
