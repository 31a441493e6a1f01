import { failCauses, type FailCause } from '../../../../domain/trips';
import { Choices } from '../../../components/controls/Choices';
import { Notice } from '../../../components/feedback/Notice';
import { Controlled } from '../../../components/forms/Controlled';
import { useStrings } from '../../../components/language/useStrings';
import { Text } from '../../../components/theme/Text';
import { staffText } from '../../../utils/strings/staff';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { StepDialog, stepForm, type StepProps } from './StepDialog';

/** Ends a trip whose driver says that he could not deliver. */
export function FailDialog({ request, warning, onSend, onDismiss }: StepProps & { warning?: string }) {
  const strings = useStrings();
  const text = staffText.trip.fail;
  const form = useSaveForm({ cause: null as FailCause | null }, stepForm(request));
  const send = () =>
    form.submit(({ cause }, version) => onSend({ action: 'fail', cause: cause ?? undefined, version }));
  const options = failCauses.map((value) => ({ value, label: strings.failCauses[value] }));
  return (
    <StepDialog
      title={text.title(request.requestNo)}
      confirm={text.confirm}
      form={form}
      onConfirm={send}
      onDismiss={onDismiss}
    >
      <Text>{request.addressSnapshot}</Text>
      <Notice tone="waiting" message={warning} />
      <Controlled control={form.control} name="cause" required={text.choose}>
        {(field) => <Choices {...field} layout="list" label={text.cause} options={options} hint={text.hint} />}
      </Controlled>
    </StepDialog>
  );
}
