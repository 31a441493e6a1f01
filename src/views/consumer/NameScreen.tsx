import { useStrings } from '../../components/useStrings';
import { useConsumer, useSaveConsumer } from '../../store/profile';
import type { ScreenProps } from '../navigation/routes';
import { OnlineButton } from '../common/OnlineButton';
import { Page } from '../common/Page';
import { NameField } from '../common/personFields';
import { useSaveForm } from '../common/useSaveForm';

export function NameScreen({ navigation }: ScreenProps<'Name'>) {
  const strings = useStrings();
  const consumer = useConsumer();
  const saveConsumer = useSaveConsumer(consumer);
  const form = useSaveForm({ name: consumer.name }, { version: consumer.version });
  const save = () =>
    form.submit(
      (values, version) => saveConsumer({ ...values, version }),
      () => navigation.goBack(),
    );
  return (
    <Page error={form.error} footer={<OnlineButton label={strings.save} busy={form.isBusy} onPress={save} />}>
      <NameField control={form.control} name="name" label={strings.register.name} autoFocus onSubmitEditing={save} />
    </Page>
  );
}
