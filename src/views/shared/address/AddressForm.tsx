import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Address, Consumer } from '../../../../domain/schemas/account';
import type { TankerRequest } from '../../../../domain/schemas/request';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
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
import { LoadingPage, Page } from '../page/Page';
import { useAction } from '../page/useAction';
import { AddressFields, SaveWithPinButton, toAddressInput, type AddressValues } from './AddressFields';

interface Props extends ScreenProps<'Address'> {
  /** Whose address a desk is filling in. */
  caller?: Consumer;
  /** Their newest request, which keeps the old words of an address that is edited. */
  latest?: TankerRequest | null;
}

function MakeDefault({ saved }: { saved: Address }) {
  const text = useStrings().address;
  const consumer = useConsumer();
  const saveConsumer = useSaveConsumer(consumer);
  const isDefault = saved.id === consumer.defaultAddressId;
  // This changes the consumer and not the address, so its error goes with the consumer's version.
  const choosing = useAction(consumer.version);
  const makeDefault = () => choosing.run(() => saveConsumer({ defaultAddressId: saved.id, version: consumer.version }));
  return (
    <>
      <OnlineButton
        kind="secondary"
        label={isDefault ? text.isDefault : text.makeDefault}
        disabled={isDefault}
        busy={choosing.isBusy}
        onPress={makeDefault}
      />
      <Notice message={choosing.error} />
    </>
  );
}

interface ActionsProps extends Pick<Props, 'caller'> {
  saved: Address;
  form: ReturnType<typeof useSaveForm<AddressValues>>;
}

function SavedAddressActions({ saved, form, caller }: ActionsProps) {
  const text = useStrings().address;
  const navigation = useNavigation();
  // A desk may not see all of a caller's addresses, so there the service says whether this is the last.
  const isOnly = useAddresses(caller?.id).data?.length === 1 && !caller;
  const deleteAddress = useDeleteAddress(caller?.id);
  const remove = (): void =>
    ask({
      title: text.deleteTitle,
      body: saved.text,
      confirm: text.delete,
      isDestructive: true,
      onConfirm: () => form.run(() => deleteAddress(saved).then(() => form.leave(navigation.goBack)), 'delete'),
    });
  return (
    <Stack gap={8}>
      {!caller && <MakeDefault saved={saved} />}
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

function LoadedAddressForm({ navigation, route, saved, caller, latest }: Props & { saved?: Address }) {
  const text = useStrings().address;
  const saveAddress = useSaveAddress(saved, caller?.id);
  const form = useSaveForm<AddressValues>(
    { label: saved?.label ?? '', text: saved?.text ?? '', pin: saved ? { lat: saved.lat, lng: saved.lng } : null },
    { version: saved?.version, onSavedEarlier: (id) => navigation.setParams({ id }) },
  );

  const [firstWords] = useState(saved?.text);
  const from = route.params?.from;
  function goOn({ id, text: words }: Address): void {
    if (from) return navigation.popTo(from, { addressId: id, consumerId: caller?.id });
    const isForLatest = latest?.addressId === id && latest.actions.includes('correct');
    if (isForLatest && words !== firstWords && words !== latest.addressSnapshot)
      navigation.replace('Correct', { id: latest.id, addressText: words });
    else navigation.goBack();
  }
  const save = () =>
    form.submit((values, version) => saveAddress({ ...toAddressInput(values), version }), goOn, 'save');

  return (
    <Page
      error={form.error}
      footer={
        <SaveWithPinButton control={form.control} label={text.save} busy={form.running === 'save'} onPress={save} />
      }
    >
      <ForCaller caller={caller} />
      <AddressFields control={form.control} isCallers={caller !== undefined} />
      {saved && <SavedAddressActions saved={saved} form={form} caller={caller} />}
    </Page>
  );
}

/** Adds an address, or edits the one that the route names. */
export function AddressForm(props: Props) {
  const strings = useStrings();
  const addresses = useAddresses(props.caller?.id);
  if (!addresses.data) return <LoadingPage on={addresses} />;
  const id = props.route.params?.id;
  const saved = addresses.data.find((address) => address.id === id);
  if (saved || !id) return <LoadedAddressForm {...props} saved={saved} />;
  return (
    <Page>
      <EmptyState picture="pin" title={strings.address.deleted}>
        <Button kind="secondary" label={strings.goBack} onPress={props.navigation.goBack} />
      </EmptyState>
    </Page>
  );
}
