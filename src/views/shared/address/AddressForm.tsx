import { useNavigation } from '@react-navigation/native';
import type { Address, Consumer } from '../../../../domain/schemas/account';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Stack } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { useAddresses, useDeleteAddress, useSaveAddress } from '../../../store/queries/addresses';
import { useConsumer, useSaveConsumer } from '../../../store/queries/profile';
import { ask } from '../../../store/ui/question';
import type { ScreenProps } from '../../navigation/routes';
import { ForCaller } from '../forms/ForCaller';
import { useSaveForm } from '../forms/useSaveForm';
import { OnlineButton } from '../page/OnlineButton';
import { Page } from '../page/Page';
import { useAction } from '../page/useAction';
import { AddressFields, SaveWithPinButton, toAddressInput, type AddressValues } from './AddressFields';

function SavedAddressActions({ saved, form }: { saved: Address; form: ReturnType<typeof useSaveForm<AddressValues>> }) {
  const text = useStrings().address;
  const navigation = useNavigation();
  const consumer = useConsumer();
  const isOnly = useAddresses().data?.length === 1;
  const deleteAddress = useDeleteAddress();
  const saveConsumer = useSaveConsumer(consumer);
  const remove = (): void =>
    ask({
      title: text.deleteTitle,
      body: saved.text,
      confirm: text.delete,
      isDestructive: true,
      onConfirm: () => form.run(() => deleteAddress(saved).then(() => form.leave(navigation.goBack)), 'delete'),
    });
  const isDefault = saved.id === consumer.defaultAddressId;
  // This changes the consumer and not the address, so its error goes with the consumer's version.
  const choosing = useAction(consumer.version);
  const makeDefault = () => choosing.run(() => saveConsumer({ defaultAddressId: saved.id, version: consumer.version }));
  return (
    <Stack gap={8}>
      <OnlineButton
        kind="secondary"
        label={isDefault ? text.isDefault : text.makeDefault}
        disabled={isDefault}
        busy={choosing.isBusy}
        onPress={makeDefault}
      />
      <Notice message={choosing.error} />
      <OnlineButton
        kind="danger"
        label={text.delete}
        disabled={isOnly}
        busy={form.running === 'delete'}
        onPress={remove}
      />
      {isOnly && (
        <Text variant="small" color="muted" centred>
          {text.only}
        </Text>
      )}
    </Stack>
  );
}

/** A desk can add a caller's address, but not change one. */
export function AddressForm({
  navigation,
  route,
  saved,
  caller,
}: ScreenProps<'Address'> & { saved?: Address; caller?: Consumer }) {
  const text = useStrings().address;
  const saveAddress = useSaveAddress(saved, caller?.id);
  const form = useSaveForm<AddressValues>(
    { label: saved?.label ?? '', text: saved?.text ?? '', pin: saved ? { lat: saved.lat, lng: saved.lng } : null },
    { version: saved?.version, onSavedEarlier: (id) => navigation.setParams({ id }) },
  );

  const from = route.params?.from;
  const save = () =>
    form.submit(
      (values, version) => saveAddress({ ...toAddressInput(values), version }),
      ({ id }) => (from ? navigation.popTo(from, { addressId: id, consumerId: caller?.id }) : navigation.goBack()),
      'save',
    );

  return (
    <Page
      error={form.error}
      footer={
        <SaveWithPinButton control={form.control} label={text.save} busy={form.running === 'save'} onPress={save} />
      }
    >
      <ForCaller caller={caller} />
      <AddressFields control={form.control} isCallers={caller !== undefined} />
      {saved && <SavedAddressActions saved={saved} form={form} />}
    </Page>
  );
}
