import type { Address } from '../../../domain/schemas/account';
import { Button } from '../../components/Button';
import { Stack } from '../../components/layout';
import { Placard } from '../../components/states';
import { useStrings } from '../../components/useStrings';
import { useAddresses, useDeleteAddress, useSaveAddress } from '../../store/addresses';
import { useConsumer, useSaveConsumer } from '../../store/profile';
import { ask } from '../../store/question';
import { AddressFields, SaveWithPinButton, toAddressInput, type AddressValues } from '../address/AddressFields';
import { OnlineButton } from '../common/OnlineButton';
import { Page, WaitingPage } from '../common/Page';
import { useSaveForm } from '../common/useSaveForm';
import type { ScreenProps } from '../navigation/routes';

function AddressForm({ navigation, route, saved }: ScreenProps<'Address'> & { saved?: Address }) {
  const strings = useStrings();
  const text = strings.address;
  const consumer = useConsumer();
  const saveAddress = useSaveAddress(saved);
  const deleteAddress = useDeleteAddress();
  const saveConsumer = useSaveConsumer(consumer);
  const form = useSaveForm<AddressValues>(
    { label: saved?.label ?? '', text: saved?.text ?? '', pin: saved ? { lat: saved.lat, lng: saved.lng } : null },
    { version: saved?.version, onSavedEarlier: (id) => navigation.setParams({ id }) },
  );

  const save = () =>
    form.submit(
      (values, version) => saveAddress({ ...toAddressInput(values), version }),
      ({ id }) => (route.params?.from ? navigation.popTo(route.params.from, { addressId: id }) : navigation.goBack()),
      'save',
    );
  const remove = (address: Address): void =>
    ask({
      title: text.deleteTitle,
      body: address.text,
      confirm: text.delete,
      isDestructive: true,
      onConfirm: () => form.run(() => deleteAddress(address).then(() => form.leave(navigation.goBack)), 'delete'),
    });
  const isDefault = saved?.id === consumer.defaultAddressId;
  const makeDefault = ({ id }: Address) =>
    form.run(() => saveConsumer({ defaultAddressId: id, version: consumer.version }), 'default');

  return (
    <Page
      error={form.error}
      footer={
        <SaveWithPinButton control={form.control} label={text.save} busy={form.running === 'save'} onPress={save} />
      }
    >
      <AddressFields control={form.control} />
      {saved && (
        <Stack gap={8}>
          <OnlineButton
            kind="secondary"
            label={isDefault ? text.isDefault : text.makeDefault}
            disabled={isDefault}
            busy={form.running === 'default'}
            onPress={() => makeDefault(saved)}
          />
          <OnlineButton
            kind="danger"
            label={text.delete}
            busy={form.running === 'delete'}
            onPress={() => remove(saved)}
          />
        </Stack>
      )}
    </Page>
  );
}

export function AddressScreen(props: ScreenProps<'Address'>) {
  const strings = useStrings();
  const addresses = useAddresses();
  if (!addresses.data) return <WaitingPage on={addresses} />;
  const id = props.route.params?.id;
  const saved = addresses.data.find((address) => address.id === id);
  if (saved || !id) return <AddressForm {...props} saved={saved} />;
  return (
    <Page>
      <Placard picture="pin" title={strings.address.deleted}>
        <Button kind="secondary" label={strings.goBack} onPress={props.navigation.goBack} />
      </Placard>
    </Page>
  );
}
