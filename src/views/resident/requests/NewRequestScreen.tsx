import { useConsumer } from '../../../store/queries/profile';
import { useLatestRequest } from '../../../store/queries/requests';
import type { ScreenProps } from '../../navigation/routes';
import { usePushOffer } from '../../shared/account/usePushOffer';
import { LoadingPage } from '../../shared/page/Page';
import { BookingForm } from '../../shared/requests/BookingForm';

export function NewRequestScreen(props: ScreenProps<'NewRequest'>) {
  const loaded = useLatestRequest();
  const { defaultAddressId } = useConsumer();
  const offerPush = usePushOffer('resident');
  const latest = loaded.data;
  const again = props.route.params?.again;
  // The form takes its note only as it opens.
  if (again && latest === undefined) return <LoadingPage on={loaded} />;
  const repeated = latest?.id === again ? latest : undefined;
  return (
    <BookingForm
      {...props}
      likeliest={{ addressId: repeated?.addressId ?? defaultAddressId, size: latest?.tankerSize, note: repeated?.note }}
      openRequest={latest?.closedAt === null ? latest : null}
      onBooked={offerPush}
    />
  );
}
