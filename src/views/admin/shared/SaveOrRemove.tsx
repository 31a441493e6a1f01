import { useNavigation } from '@react-navigation/native';
import { useStrings } from '../../../components/language/useStrings';
import { Wrap } from '../../../components/layout/containers';
import { ask } from '../../../store/ui/question';
import type { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';

type Form = Pick<ReturnType<typeof useSaveForm>, 'run' | 'running' | 'leave'>;

/** The words that ask whether to remove a record, and the call. */
export interface Removal {
  text: { remove: string; removeTitle: string };
  body: string;
  remove(): Promise<unknown>;
}

export function RemoveButton({ form, removal: { text, body, remove } }: { form: Form; removal: Removal }) {
  const navigation = useNavigation();
  const onConfirm = () => form.run(() => remove().then(() => form.leave(navigation.goBack)), 'remove');
  return (
    <OnlineButton
      kind="danger"
      label={text.remove}
      busy={form.running === 'remove'}
      onPress={() => ask({ title: text.removeTitle, body, confirm: text.remove, isDestructive: true, onConfirm })}
    />
  );
}

/** The foot of a form whose save runs under the name `save`. */
export function SaveOrRemove({ form, onSave, removal }: { form: Form; onSave(): unknown; removal?: Removal }) {
  const strings = useStrings();
  return (
    <Wrap>
      {removal && <RemoveButton form={form} removal={removal} />}
      <OnlineButton grow label={strings.save} busy={form.running === 'save'} onPress={onSave} />
    </Wrap>
  );
}
