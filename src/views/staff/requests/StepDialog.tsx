import type { ReactNode } from 'react';
import type { FieldRule } from '../../../../domain/fields';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Wrap } from '../../../components/layout/containers';
import { Dialog } from '../../../components/layout/Dialog';
import { Heading } from '../../../components/theme/Text';
import type { ActionInput } from '../../../store/queries/requests';
import type { KnownRequest } from '../../../utils/format/timeline';
import { OnlineButton } from '../../shared/page/OnlineButton';

/** What a request's page gives each of its dialogs. */
export interface StepProps {
  request: KnownRequest;
  onSend(input: ActionInput): Promise<unknown>;
  onDismiss(): void;
}

/** A dialog's form: it is refused once if the request changes while it is open. */
export const stepForm = ({ version }: KnownRequest) => ({ version, mindsAnyChange: true, asksBeforeLeaving: false });

export const orEmpty = (rule: FieldRule): FieldRule => ({
  ...rule,
  problem: (value) => (value === '' ? undefined : rule.problem(value)),
});

interface Props {
  title: string;
  confirm: string;
  form: { error?: string; isBusy: boolean };
  onConfirm(): unknown;
  onDismiss(): void;
  children: ReactNode;
}

/** Asks for the one thing that a request's next step needs. */
export function StepDialog({ title, confirm, form, onConfirm, onDismiss, children }: Props) {
  const strings = useStrings();
  return (
    <Dialog label={title} onDismiss={onDismiss}>
      <Heading variant="title">{title}</Heading>
      {children}
      <Notice message={form.error} />
      <Wrap>
        <Button grow kind="secondary" label={strings.goBack} onPress={onDismiss} />
        <OnlineButton grow label={confirm} busy={form.isBusy} onPress={onConfirm} />
      </Wrap>
    </Dialog>
  );
}
