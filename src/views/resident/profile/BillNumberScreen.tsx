import { useStrings } from '../../../components/language/useStrings';
import { Card } from '../../../components/layout/containers';
import { useConsumer, useSaveConsumer } from '../../../store/queries/profile';
import type { ScreenProps } from '../../navigation/routes';
import { BillNumberField } from '../../shared/forms/personFields';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { BillNumber } from './BillNumber';

export function BillNumberScreen({ navigation }: ScreenProps<'BillNumber'>) {
  const strings = useStrings();
  const text = strings.bill;
  const consumer = useConsumer();
  const saveConsumer = useSaveConsumer(consumer);
  const isOpen = consumer.link !== 'verified';
  const form = useSaveForm(
    { existingConsumerNo: consumer.existingConsumerNo ?? '' },
    { version: consumer.version, asksBeforeLeaving: isOpen },
  );
  const send = (name: 'save' | 'remove') =>
    form.submit(
      (values, version) => saveConsumer({ ...(name === 'save' ? values : { existingConsumerNo: '' }), version }),
      () => navigation.goBack(),
      name,
    );
  const save = () => send('save');

  return (
    <Page
      error={form.error}
      footer={isOpen && <OnlineButton label={strings.save} busy={form.running === 'save'} onPress={save} />}
    >
      {consumer.existingConsumerNo && (
        <Card>
          <BillNumber consumer={consumer} />
        </Card>
      )}
      {isOpen && (
        <BillNumberField
          control={form.control}
          name="existingConsumerNo"
          label={text.number}
          hint={strings.register.existingNoHint}
          onSubmitEditing={save}
        />
      )}
      {isOpen && consumer.existingConsumerNo && (
        <OnlineButton
          kind="plain"
          label={text.remove}
          busy={form.running === 'remove'}
          onPress={() => send('remove')}
        />
      )}
    </Page>
  );
}
