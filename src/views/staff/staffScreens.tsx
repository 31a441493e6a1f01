import type { ComponentType } from 'react';
import type { Strings } from '../../utils/strings';
import { imports } from '../../utils/strings/imports';
import { staffText } from '../../utils/strings/staff';
import type { Stack } from '../navigation/Navigators';
import type { ScreenProps } from '../navigation/routes';
import { ComplaintScreen } from '../shared/complaints/ComplaintScreen';
import { PostponeScreen } from '../shared/requests/PostponeScreen';
import { CallerAddressScreen, CallerComplaintScreen, CallerRequestScreen } from './callers/CallerForms';
import { ClaimScreen } from './callers/ClaimScreens';
import { NewCallerScreen } from './callers/NewCallerScreen';
import { DriverScreen, TankerScreen } from './fleet/FleetForms';
import { FleetImportScreen } from './fleet/FleetImportScreen';
import { figureOptions, FigureScreen } from './reports/FigureScreen';
import { MoveScreen } from './requests/MoveScreen';
import { ReasonScreen } from './requests/ReasonScreen';
import { StaffRequestScreen } from './requests/StaffRequestScreen';
import { useMoveOn } from './requests/useMoveOn';

function StaffPostponeScreen(props: ScreenProps<'Postpone'>) {
  const moveOn = useMoveOn(props.route.params.id, props.navigation.goBack);
  return <PostponeScreen {...props} onDone={moveOn} />;
}

/** The screens that are the same in a clerk's navigator and an admin's. */
export const staffScreens = (
  { Screen }: typeof Stack,
  strings: Strings,
  Move: ComponentType<ScreenProps<'Move'>> = MoveScreen,
) => (
  <>
    <Screen name="Request" component={StaffRequestScreen} options={{ title: strings.request.title }} />
    <Screen name="Reject" component={ReasonScreen} options={{ title: staffText.desk.rejectTitle }} />
    <Screen name="Recall" component={ReasonScreen} options={{ title: staffText.desk.recallTitle }} />
    <Screen name="Postpone" component={StaffPostponeScreen} options={{ title: strings.postpone.title }} />
    <Screen name="Move" component={Move} options={({ route }) => ({ title: staffText.desk[route.params.action] })} />
    <Screen name="Complaint" component={ComplaintScreen} options={{ title: strings.complaint.title }} />
    <Screen name="Figure" component={FigureScreen} options={figureOptions} />
    <Screen name="FleetImport" component={FleetImportScreen} options={{ title: imports.fleet.title }} />
    <Screen name="Tanker" component={TankerScreen} options={{ title: strings.request.tanker }} />
    <Screen name="Driver" component={DriverScreen} options={{ title: strings.request.driver }} />
    <Screen name="NewCaller" component={NewCallerScreen} options={{ title: staffText.callers.register }} />
    <Screen name="NewRequest" component={CallerRequestScreen} options={{ title: strings.booking.title }} />
    <Screen name="Address" component={CallerAddressScreen} options={{ title: strings.address.add }} />
    <Screen name="NewComplaint" component={CallerComplaintScreen} options={{ title: strings.complaint.new }} />
    <Screen name="Claim" component={ClaimScreen} options={{ title: staffText.claims.one }} />
  </>
);
