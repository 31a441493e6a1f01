// The resident's own forms, filled in by a desk.
import type { ConsumerRecord } from '../../../../domain/schemas/account';
import { useAddresses } from '../../../store/queries/addresses';
import { useRequestsOf } from '../../../store/queries/consumers';
import { wantedOrFirst } from '../../../utils/records/lists';
import type { ScreenProps } from '../../navigation/routes';
import { AddressForm } from '../../shared/address/AddressForm';
import { ComplaintForm } from '../../shared/complaints/ComplaintForm';
import { BookingForm } from '../../shared/requests/BookingForm';
import { WithConsumer } from './WithConsumer';

function Booking(props: ScreenProps<'NewRequest'> & { caller: ConsumerRecord }) {
  const { caller } = props;
  // Another hydrant may serve their default address.
  const address = wantedOrFirst(useAddresses(caller.id).data, ({ id }) => id === caller.defaultAddressId);
  const size = useRequestsOf(caller).data?.[0]?.tankerSize;
  return <BookingForm {...props} likeliest={{ addressId: address?.id, size }} openRequest={caller.openRequest} />;
}

function Complaining({ caller }: { caller: ConsumerRecord }) {
  return <ComplaintForm caller={caller} recent={useRequestsOf(caller).data ?? []} />;
}

function Addressing(props: ScreenProps<'Address'> & { caller: ConsumerRecord }) {
  return <AddressForm {...props} latest={useRequestsOf(props.caller).data?.[0]} />;
}

export function CallerRequestScreen(props: ScreenProps<'NewRequest'>) {
  return (
    <WithConsumer id={props.route.params?.consumerId}>
      {(caller) => <Booking {...props} caller={caller} />}
    </WithConsumer>
  );
}

export function CallerAddressScreen(props: ScreenProps<'Address'>) {
  return (
    <WithConsumer id={props.route.params?.consumerId}>
      {(caller) => <Addressing {...props} caller={caller} />}
    </WithConsumer>
  );
}

export function CallerComplaintScreen({ route }: ScreenProps<'NewComplaint'>) {
  return <WithConsumer id={route.params?.consumerId}>{(caller) => <Complaining caller={caller} />}</WithConsumer>;
}
