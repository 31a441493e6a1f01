import type { Strings } from '../../utils/strings';
import { staffText } from '../../utils/strings/staff';
import type { Stack } from '../navigation/Navigators';
import type { ScreenProps } from '../navigation/routes';
import { ComplaintScreen } from '../shared/complaints/ComplaintScreen';
import { NotReceivedScreen } from '../shared/complaints/NotReceivedScreen';
import { CorrectScreen } from '../shared/requests/CorrectScreen';
import { PostponeScreen } from '../shared/requests/PostponeScreen';
import { CallerAddressScreen, CallerComplaintScreen, CallerRequestScreen } from './callers/CallerForms';
import { ClaimScreen } from './callers/ClaimScreens';
import { NewCallerScreen } from './callers/NewCallerScreen';
import { StaffRequestScreen } from './requests/StaffRequestScreen';
import { useMoveOn } from './requests/useMoveOn';

function StaffPostponeScreen(props: ScreenProps<'Postpone'>) {
  const moveOn = useMoveOn(props.route.params.id, props.navigation.goBack);
  return <PostponeScreen {...props} onDone={moveOn} />;
}

/** The screens with which an agent, a clerk or an admin serves a caller. */
export const callerScreens = ({ Screen }: typeof Stack, strings: Strings) => (
  <>
    <Screen name="Request" component={StaffRequestScreen} options={{ title: strings.request.title }} />
    <Screen name="Postpone" component={StaffPostponeScreen} options={{ title: strings.postpone.title }} />
    <Screen name="Correct" component={CorrectScreen} options={{ title: strings.correct.title }} />
    <Screen name="NotReceived" component={NotReceivedScreen} options={{ title: strings.request.dispute }} />
    <Screen name="Complaint" component={ComplaintScreen} options={{ title: strings.complaint.title }} />
    <Screen name="NewCaller" component={NewCallerScreen} options={{ title: staffText.callers.register }} />
    <Screen name="NewRequest" component={CallerRequestScreen} options={{ title: strings.booking.title }} />
    <Screen
      name="Address"
      component={CallerAddressScreen}
      options={({ route }) => ({ title: route.params?.id ? strings.address.edit : strings.address.add })}
    />
    <Screen name="NewComplaint" component={CallerComplaintScreen} options={{ title: strings.complaint.new }} />
    <Screen name="Claim" component={ClaimScreen} options={{ title: staffText.claims.one }} />
  </>
);
