import { useStrings } from '../../components/useStrings';
import { reports } from '../../utils/strings/reports';
import { callerScreens } from '../callers/callerScreens';
import { ClaimsScreen } from '../callers/ClaimScreens';
import { ConsumerScreen } from '../callers/ConsumerScreen';
import { FindScreen } from '../callers/FindScreen';
import { PostponeScreen } from '../common/PostponeScreen';
import { ComplaintScreen } from '../complaints/ComplaintScreen';
import { StaffComplaintsScreen } from '../complaints/ComplaintsScreens';
import { useComplaintsBadge } from '../complaints/useComplaintsBadge';
import { SignOutButton } from '../common/SignOutButton';
import { usePushOffer } from '../common/usePushOffer';
import { DeskScreen } from '../staff/DeskScreen';
import { FigureScreen, figureOptions } from '../staff/FigureScreen';
import { DriverScreen, TankerScreen } from '../staff/FleetForms';
import { FleetScreen } from '../staff/FleetScreen';
import { QueueScreen } from '../staff/QueueScreen';
import { RejectScreen } from '../staff/RejectScreen';
import { ReportsScreen } from '../staff/ReportsScreen';
import { RootStack, Stack, tab, TabBar, Tabs } from './Navigators';
import { staffPaths } from './routes';

function StaffTabs({ hydrantName }: { hydrantName: string }) {
  const strings = useStrings();
  const badge = useComplaintsBadge();
  const offerPush = usePushOffer('staff');
  return (
    <TabBar options={{ headerRight: () => <SignOutButton kind="onBand" /> }}>
      <Tabs.Screen
        name="Queue"
        component={QueueScreen}
        options={{ ...tab(strings.queue.title, 'list'), headerTitle: hydrantName }}
      />
      <Tabs.Screen name="Fleet" component={FleetScreen} options={tab(strings.fleet.title, 'truck')} />
      <Tabs.Screen
        name="Complaints"
        listeners={{ focus: offerPush }}
        component={StaffComplaintsScreen}
        options={{ ...tab(strings.complaint.listTitle, 'complaint'), ...badge }}
      />
      <Tabs.Screen name="Reports" component={ReportsScreen} options={tab(reports.title, 'chart')} />
    </TabBar>
  );
}

export function StaffRoot({ hydrantName }: { hydrantName: string }) {
  const strings = useStrings();
  return (
    <RootStack paths={staffPaths}>
      <Stack.Screen name="Tabs" options={{ headerShown: false, title: strings.queue.title }}>
        {() => <StaffTabs hydrantName={hydrantName} />}
      </Stack.Screen>
      <Stack.Screen name="Request" component={DeskScreen} options={{ title: strings.request.title }} />
      <Stack.Screen name="Reject" component={RejectScreen} options={{ title: strings.desk.rejectTitle }} />
      <Stack.Screen name="Postpone" component={PostponeScreen} options={{ title: strings.postpone.title }} />
      <Stack.Screen name="Complaint" component={ComplaintScreen} options={{ title: strings.complaint.title }} />
      <Stack.Screen name="Tanker" component={TankerScreen} options={{ title: strings.request.tanker }} />
      <Stack.Screen name="Driver" component={DriverScreen} options={{ title: strings.request.driver }} />
      <Stack.Screen name="Consumers" component={FindScreen} options={{ title: strings.callers.title }} />
      <Stack.Screen name="Consumer" component={ConsumerScreen} options={{ title: strings.consumers.title }} />
      <Stack.Screen name="Claims" component={ClaimsScreen} options={{ title: strings.claims.title }} />
      <Stack.Screen name="Figure" component={FigureScreen} options={figureOptions} />
      {callerScreens(Stack, strings)}
    </RootStack>
  );
}
