import { fields, type FieldRule } from '../../../../domain/fields';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { FormField } from '../../../components/forms/FormField';
import { useStrings } from '../../../components/language/useStrings';
import { Wrap } from '../../../components/layout/containers';
import { Dialog } from '../../../components/layout/Dialog';
import { Heading, Text } from '../../../components/theme/Text';
import type { KnownRequest } from '../../../utils/format/timeline';
import { staffText } from '../../../utils/strings/staff';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';

const codeOrNone: FieldRule = {
  ...fields.deliveryCode,
  problem: (code) => (code === '' ? undefined : fields.deliveryCode.problem(code)),
};

interface Props {
  request: KnownRequest;
  warning?: string;
  onDeliver(input: { deliveryCode?: string; version?: number }): Promise<unknown>;
  onDismiss(): void;
}

/** Names the request, and takes the code that its driver reads out. */
export function DeliverDialog({ request, warning, onDeliver, onDismiss }: Props) {
  const strings = useStrings();
  const text = staffText.desk;
  const title = text.deliverTitle(request.requestNo);
  const form = useSaveForm(
    { deliveryCode: '' },
    { version: request.version, mindsAnyChange: true, asksBeforeLeaving: false },
  );
  const send = () =>
    form.submit(({ deliveryCode }, version) =>
      onDeliver({ deliveryCode: codeOrNone.clean(deliveryCode) || undefined, version }),
    );
  return (
    <Dialog label={title} onDismiss={onDismiss}>
      <Heading variant="title">{title}</Heading>
      <Text>{request.addressSnapshot}</Text>
      <Notice tone="waiting" message={warning} />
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
      <Notice message={form.error} />
      <Wrap>
        <Button grow kind="secondary" label={strings.goBack} onPress={onDismiss} />
        <OnlineButton grow label={text.deliver} busy={form.isBusy} onPress={send} />
      </Wrap>
    </Dialog>
  );
}
