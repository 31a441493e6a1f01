import { useLatestRequest } from '../../../store/queries/requests';
import type { ScreenProps } from '../../navigation/routes';
import { AddressForm } from '../../shared/address/AddressForm';

export function AddressScreen(props: ScreenProps<'Address'>) {
  return <AddressForm {...props} latest={useLatestRequest().data} />;
}
