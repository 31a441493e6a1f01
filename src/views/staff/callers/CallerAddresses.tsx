import { useNavigation } from '@react-navigation/native';
import { useStrings } from '../../../components/language/useStrings';
import { Stack } from '../../../components/layout/containers';
import { Heading, Text } from '../../../components/theme/Text';
import { useAddresses } from '../../../store/queries/addresses';
import { useIsReadOnly } from '../../../store/queries/role';
import { AddAddressButton } from '../../shared/address/AddAddressButton';
import { LoadingOrError } from '../../shared/page/LoadingOrError';
import { RowToForm } from '../lists/RowToForm';

export function CallerAddresses({ consumerId }: { consumerId: string }) {
  const strings = useStrings();
  const navigation = useNavigation();
  const addresses = useAddresses(consumerId);
  const isReadOnly = useIsReadOnly();
  return (
    <Stack gap={8}>
      <Heading>{strings.profile.addresses}</Heading>
      {addresses.data?.map(({ id, label, text }) => (
        <RowToForm key={id} onPress={() => navigation.navigate('Address', { id, consumerId })}>
          <Text variant="label">{label}</Text>
          <Text>{text}</Text>
        </RowToForm>
      )) ?? <LoadingOrError on={addresses} />}
      {addresses.data?.length === 0 && <Text color="muted">{strings.consumers.noneServed}</Text>}
      {!isReadOnly && (
        <AddAddressButton
          kind="plain"
          count={addresses.data?.length}
          onPress={() => navigation.navigate('Address', { consumerId })}
        />
      )}
    </Stack>
  );
}
