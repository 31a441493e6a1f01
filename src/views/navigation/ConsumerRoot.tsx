import { useIsRtl } from '../../components/Direction';
import type { IconName } from '../../components/Icon';
import { useStrings } from '../../components/useStrings';
import { useComplaints } from '../../store/complaints';
import { useRequests } from '../../store/requests';
import { ChooseScreen } from '../auth/ChooseScreen';
import { PostponeScreen } from '../common/PostponeScreen';
import { ComplaintScreen } from '../complaints/ComplaintScreen';
import { ConsumerComplaintsScreen } from '../complaints/ComplaintsScreens';
import { NewComplaintScreen } from '../complaints/NewComplaintScreen';
import { NotReceivedScreen } from '../complaints/NotReceivedScreen';
import { useComplaintsBadge } from '../complaints/useComplaintsBadge';
import { AddressScreen } from '../consumer/AddressScreen';
import { BillNumberScreen } from '../consumer/BillNumberScreen';
import { DeleteAccountScreen } from '../consumer/DeleteAccountScreen';
import { HomeScreen } from '../consumer/HomeScreen';
import { NameScreen } from '../consumer/NameScreen';
import { NewRequestScreen } from '../consumer/NewRequestScreen';
import { NotificationsScreen } from '../consumer/NotificationsScreen';
import { ProfileScreen } from '../consumer/ProfileScreen';
import { RequestScreen } from '../consumer/RequestScreen';
import { RequestsScreen } from '../consumer/RequestsScreen';
import { RootStack, Stack, tab, TabBar, Tabs } from './Navigators';
import { consumerPaths } from './routes';

function ConsumerTabs() {
  const strings = useStrings();
  const badge = useComplaintsBadge();
  const isRtl = useIsRtl();
  // Left to itself, the tab bar tells VoiceOver "tab, 1 of 4" in English.
  const named = (title: string, icon: IconName) => ({
    ...tab(title, icon),
    ...(isRtl && { tabBarAccessibilityLabel: title }),
  });
  return (
    <TabBar>
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={{ ...named(strings.home.title, 'home'), headerTitle: strings.appName }}
      />
      <Tabs.Screen name="Requests" component={RequestsScreen} options={named(strings.request.listTitle, 'list')} />
      <Tabs.Screen
        name="Complaints"
        component={ConsumerComplaintsScreen}
        options={{ ...named(strings.complaint.listTitle, 'complaint'), ...badge }}
      />
      <Tabs.Screen name="Profile" component={ProfileScreen} options={named(strings.profile.title, 'user')} />
    </TabBar>
  );
}

/** Keeps a consumer's lists loaded and current, so that they are there offline even if never opened. */
function OwnLists() {
  useRequests({});
  useRequests({ state: 'open' });
  useRequests({ state: 'closed' });
  useComplaints({});
  return null;
}

export function ConsumerRoot() {
  const strings = useStrings();
  return (
    <>
      <OwnLists />
      <RootStack paths={consumerPaths}>
        <Stack.Screen
          name="Tabs"
          component={ConsumerTabs}
          options={{ headerShown: false, title: strings.home.title }}
        />
        <Stack.Screen name="NewRequest" component={NewRequestScreen} options={{ title: strings.booking.title }} />
        <Stack.Screen name="Request" component={RequestScreen} options={{ title: strings.request.title }} />
        <Stack.Screen name="NewComplaint" component={NewComplaintScreen} options={{ title: strings.complaint.new }} />
        <Stack.Screen name="NotReceived" component={NotReceivedScreen} options={{ title: strings.request.dispute }} />
        <Stack.Screen name="Postpone" component={PostponeScreen} options={{ title: strings.postpone.title }} />
        <Stack.Screen name="Complaint" component={ComplaintScreen} options={{ title: strings.complaint.title }} />
        <Stack.Screen
          name="Address"
          component={AddressScreen}
          options={({ route }) => ({ title: route.params?.id ? strings.address.edit : strings.address.add })}
        />
        <Stack.Screen name="Name" component={NameScreen} options={{ title: strings.profile.editName }} />
        <Stack.Screen name="BillNumber" component={BillNumberScreen} options={{ title: strings.bill.title }} />
        <Stack.Screen name="Choose" component={ChooseScreen} options={{ title: strings.choose.switch }} />
        <Stack.Screen
          name="DeleteAccount"
          component={DeleteAccountScreen}
          options={{ title: strings.deletion.title }}
        />
        <Stack.Screen
          name="Notifications"
          component={NotificationsScreen}
          options={{ title: strings.notifications.title }}
        />
      </RootStack>
    </>
  );
}
