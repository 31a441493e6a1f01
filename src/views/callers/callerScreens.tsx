import type { Strings } from '../../utils/strings';
import type { Stack } from '../navigation/Navigators';
import { CallerAddressScreen, CallerComplaintScreen, CallerRequestScreen } from './CallerForms';
import { ClaimScreen } from './ClaimScreens';
import { NewCallerScreen } from './NewCallerScreen';

/** The screens that are the same in a clerk's navigator and an admin's. */
export const callerScreens = ({ Screen }: typeof Stack, strings: Strings) => (
  <>
    <Screen name="NewCaller" component={NewCallerScreen} options={{ title: strings.callers.register }} />
    <Screen name="NewRequest" component={CallerRequestScreen} options={{ title: strings.booking.title }} />
    <Screen name="Address" component={CallerAddressScreen} options={{ title: strings.address.add }} />
    <Screen name="NewComplaint" component={CallerComplaintScreen} options={{ title: strings.complaint.new }} />
    <Screen name="Claim" component={ClaimScreen} options={{ title: strings.claims.one }} />
  </>
);
