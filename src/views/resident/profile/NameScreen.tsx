import { useStrings } from '../../../components/language/useStrings';
import { useConsumer, useSaveConsumer } from '../../../store/queries/profile';
import type { ScreenProps } from '../../navigation/routes';
import { NameField } from '../../shared/forms/personFields';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';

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
