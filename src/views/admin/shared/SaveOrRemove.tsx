import { useNavigation } from '@react-navigation/native';
import { useStrings } from '../../../components/language/useStrings';
import { Wrap } from '../../../components/layout/containers';
import { ask } from '../../../store/ui/question';
import type { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';

interface SaveOrRemoveProps {
  form: Pick<ReturnType<typeof useSaveForm>, 'run' | 'running' | 'leave'>;
  onSave(): unknown;
  /** Where the record can be removed: the words that ask, and the call. */
  removal?: { text: { remove: string; removeTitle: string }; body: string; remove(): Promise<unknown> };
}

/** The foot of a form whose save runs under the name `save`. */
export function SaveOrRemove({ form, onSave, removal }: SaveOrRemoveProps) {
  const strings = useStrings();
  const navigation = useNavigation();
  function confirm({ text, body, remove }: NonNullable<typeof removal>): void {
    const onConfirm = () => form.run(() => remove().then(() => form.leave(navigation.goBack)), 'remove');
    ask({ title: text.removeTitle, body, confirm: text.remove, isDestructive: true, onConfirm });
  }
  return (
    <Wrap>
      {removal && (
        <OnlineButton
          kind="danger"
          label={removal.text.remove}
          busy={form.running === 'remove'}
          onPress={() => confirm(removal)}
        />
      )}
      <OnlineButton grow label={strings.save} busy={form.running === 'save'} onPress={onSave} />
    </Wrap>
  );
}
