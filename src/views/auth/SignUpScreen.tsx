import { Button } from '../../components/controls/Button';
import { useStrings } from '../../components/language/useStrings';
import { Card, Fact } from '../../components/layout/containers';
import { Text } from '../../components/theme/Text';
import { useMe, useSaveConsumer } from '../../store/queries/profile';
import type { ScreenProps } from '../navigation/routes';
import {
  AddressTextField,
  PinField,
  SaveWithPinButton,
  toAddressInput,
  type AddressValues,
} from '../shared/address/AddressFields';
import { BillNumberField, NameField } from '../shared/forms/personFields';
import { useSaveForm } from '../shared/forms/useSaveForm';
import { Page } from '../shared/page/Page';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const strings = useStrings();
  const text = strings.register;
  const { row, matches } = useMe().data ?? {};
  const register = useSaveConsumer();
  const form = useSaveForm<AddressValues & { name: string; existingConsumerNo: string }>(
    {
      name: row?.name ?? '',
      existingConsumerNo: '',
      label: strings.address.firstLabel,
      text: row?.address ?? '',
      pin: null,
    },
    { asksBeforeLeaving: false },
  );
  const { control } = form;
  const save = () =>
    form.submit(({ name, existingConsumerNo, ...address }) =>
      register({ name, existingConsumerNo: row?.number ?? existingConsumerNo, address: toAddressInput(address) }),
    );

  return (
    <Page
      error={form.error}
      footer={<SaveWithPinButton control={control} label={text.title} busy={form.isBusy} onPress={save} />}
    >
      {row && (
        <Card>
          <Fact name={strings.bill.title} value={row.number} />
          <Text variant="small" color="muted">
            {text.willLink}
          </Text>
        </Card>
      )}
      {matches && <Button kind="plain" label={text.chooseAnother} onPress={() => navigation.navigate('Choose')} />}
      <PinField control={control} />
      <NameField control={control} name="name" label={text.name} autoComplete="name" />
      <AddressTextField control={control} />
      {!row && (
        <BillNumberField
          control={control}
          name="existingConsumerNo"
          label={text.existingNo}
          hint={text.existingNoHint}
        />
      )}
    </Page>
  );
}
