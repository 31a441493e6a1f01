import type { Address } from '../../../domain/schemas/account';
import { Stack } from '../../components/layout';
import { useAddresses, useDeleteAddress, useSaveAddress } from '../../store/addresses';
import { useConsumer, useUpdateConsumer } from '../../store/profile';
import { ask } from '../../store/question';
import { strings } from '../../utils/strings';
import { AddressFields, SaveWithPinButton, toAddressInput, type AddressValues } from '../address/AddressFields';
import type { ScreenProps } from '../navigation/routes';
import { OnlineButton } from '../common/OnlineButton';
import { Page, WaitingPage } from '../common/Page';
import { useSaveForm } from '../common/useSaveForm';

function AddressForm({ navigation, route, saved }: ScreenProps<'Address'> & { saved?: Address }) {
  const text = strings.address;
  const { defaultAddressId } = useConsumer();
  const saveAddress = useSaveAddress(saved?.id);
  const deleteAddress = useDeleteAddress();
  const updateConsumer = useUpdateConsumer();
  const form = useSaveForm<AddressValues>({
    address: { label: saved?.label ?? '', text: saved?.text ?? '' },
    pin: saved ? { lat: saved.lat, lng: saved.lng } : null,
  });

  const save = () =>
    form.submit(
      (values) => saveAddress.mutateAsync(toAddressInput(values)),
      ({ id }) => (route.params?.from ? navigation.popTo(route.params.from, { addressId: id }) : navigation.goBack()),
    );
  const remove = ({ id, text: body }: Address): void =>
    ask({
      title: text.deleteTitle,
      body,
      confirm: text.delete,
      isDestructive: true,
      onConfirm: () => deleteAddress.mutate(id, { onSuccess: () => form.leave(navigation.goBack) }),
    });

  return (
    <Page
      error={form.error ?? (deleteAddress.error ?? updateConsumer.error)?.message}
      footer={<SaveWithPinButton control={form.control} label={text.save} busy={form.isBusy} onPress={save} />}
    >
      <AddressFields control={form.control} />
      {saved && (
        <Stack gap={8}>
          <OnlineButton
            kind="secondary"
            label={saved.id === defaultAddressId ? text.isDefault : text.makeDefault}
            disabled={saved.id === defaultAddressId}
            busy={updateConsumer.isPending}
            onPress={() => updateConsumer.mutate({ defaultAddressId: saved.id })}
          />
          <OnlineButton
            kind="danger"
            label={text.delete}
            busy={deleteAddress.isPending}
            onPress={() => remove(saved)}
          />
        </Stack>
      )}
    </Page>
  );
}

export function AddressScreen(props: ScreenProps<'Address'>) {
  const addresses = useAddresses();
  if (!addresses.data) return <WaitingPage on={addresses} />;
  return <AddressForm {...props} saved={addresses.data.find(({ id }) => id === props.route.params?.id)} />;
}
