import { fields } from '../../../domain/fields';
import { Heading } from '../../components/Text';
import { FormField } from '../../components/TextField';
import { useStrings } from '../../components/useStrings';
import { useSaveConsumer } from '../../store/profile';
import { AddressFields, SaveWithPinButton, toAddressInput, type AddressValues } from '../address/AddressFields';
import { Page } from '../common/Page';
import { useSaveForm } from '../common/useSaveForm';

export function RegisterScreen() {
  const strings = useStrings();
  const text = strings.register;
  const register = useSaveConsumer();
  const form = useSaveForm<AddressValues & { name: string; existingConsumerNo: string }>(
    { name: '', existingConsumerNo: '', label: strings.address.firstLabel, text: '', pin: null },
    { asksBeforeLeaving: false },
  );
  const { control } = form;
  const save = () =>
    form.submit(({ name, existingConsumerNo, ...place }) =>
      register({ name, existingConsumerNo, address: toAddressInput(place) }),
    );

  return (
    <Page
      error={form.error}
      footer={<SaveWithPinButton control={control} label={text.title} busy={form.isBusy} onPress={save} />}
    >
      <FormField
        control={control}
        name="name"
        rule={fields.name}
        label={text.name}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="existingConsumerNo"
        rule={fields.existingConsumerNo}
        label={text.existingNo}
        hint={text.existingNoHint}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Heading>{strings.address.section}</Heading>
      <AddressFields control={control} />
    </Page>
  );
}
