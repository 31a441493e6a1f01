import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useStrings } from '../../../components/language/useStrings';
import { useAddresses } from '../../../store/queries/addresses';
import type { ScreenProps } from '../../navigation/routes';
import { AddressForm } from '../../shared/address/AddressForm';
import { LoadingPage, Page } from '../../shared/page/Page';

export function AddressScreen(props: ScreenProps<'Address'>) {
  const strings = useStrings();
  const addresses = useAddresses();
  if (!addresses.data) return <LoadingPage on={addresses} />;
  const id = props.route.params?.id;
  const saved = addresses.data.find((address) => address.id === id);
  if (saved || !id) return <AddressForm {...props} saved={saved} />;
  return (
    <Page>
      <EmptyState picture="pin" title={strings.address.deleted}>
        <Button kind="secondary" label={strings.goBack} onPress={props.navigation.goBack} />
      </EmptyState>
    </Page>
  );
}
