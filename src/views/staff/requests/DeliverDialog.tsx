import { fields } from '../../../../domain/fields';
import { Notice } from '../../../components/feedback/Notice';
import { FormField } from '../../../components/forms/FormField';
import { Text } from '../../../components/theme/Text';
import { staffText } from '../../../utils/strings/staff';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { orEmpty, StepDialog, stepForm, type StepProps } from './StepDialog';

const codeOrNone = orEmpty(fields.deliveryCode);

/** Names the request, and takes the code that its driver reads out, unless that is locked. */
export function DeliverDialog({ request, warning, onSend, onDismiss }: StepProps & { warning?: string }) {
  const text = staffText.desk;
  const form = useSaveForm({ deliveryCode: '' }, stepForm(request));
  const send = () =>
    form.submit((typed, version) => {
      const deliveryCode = request.codeLocked ? undefined : codeOrNone.clean(typed.deliveryCode) || undefined;
      return onSend({ action: 'deliver', deliveryCode, version });
    });
  return (
    <StepDialog
      title={text.deliverTitle(request.requestNo)}
      confirm={text.deliver}
      form={form}
      onConfirm={send}
      onDismiss={onDismiss}
    >
      <Text>{request.addressSnapshot}</Text>
      <Notice tone="waiting" message={warning} />
      {request.codeLocked ? (
        <Notice tone="waiting" message={staffText.trip.codeLocked} />
      ) : (
        <FormField
          control={form.control}
          name="deliveryCode"
          rule={codeOrNone}
          label={text.code}
          hint={text.codeHint}
          inputMode="numeric"
          autoComplete="off"
          autoFocus
          onSubmitEditing={send}
        />
      )}
    </StepDialog>
  );
}
