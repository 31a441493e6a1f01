import { useIsRtl } from '../../components/language/Direction';
import type { IconName } from '../../components/graphics/Icon';
import { useStrings } from '../../components/language/useStrings';
import { useComplaints } from '../../store/queries/complaints';
import { useRequests } from '../../store/queries/requests';
import { useComplaintsBadge } from '../shared/complaints/useComplaintsBadge';
import { HomeScreen } from './requests/HomeScreen';
import { RootStack, Stack, tab, TabBar, Tabs } from '../navigation/Navigators';
import { consumerPaths } from '../navigation/routes';
import { resident } from '../lazyScreens';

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
      <Tabs.Screen
        name="Requests"
        component={resident.RequestsScreen}
        options={named(strings.request.listTitle, 'list')}
      />
      <Tabs.Screen
        name="Complaints"
        component={resident.ConsumerComplaintsScreen}
        options={{ ...named(strings.complaint.listTitle, 'complaint'), ...badge }}
      />
      <Tabs.Screen name="Profile" component={resident.ProfileScreen} options={named(strings.profile.title, 'user')} />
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
        <Stack.Screen
          name="NewRequest"
          component={resident.NewRequestScreen}
          options={{ title: strings.booking.title }}
        />
        <Stack.Screen name="Request" component={resident.RequestScreen} options={{ title: strings.request.title }} />
        <Stack.Screen
          name="NewComplaint"
          component={resident.NewComplaintScreen}
          options={{ title: strings.complaint.new }}
        />
        <Stack.Screen
          name="NotReceived"
          component={resident.NotReceivedScreen}
          options={{ title: strings.request.dispute }}
        />
        <Stack.Screen name="Postpone" component={resident.PostponeScreen} options={{ title: strings.postpone.title }} />
        <Stack.Screen
          name="Complaint"
          component={resident.ComplaintScreen}
          options={{ title: strings.complaint.title }}
        />
        <Stack.Screen
          name="Address"
          component={resident.AddressScreen}
          options={({ route }) => ({ title: route.params?.id ? strings.address.edit : strings.address.add })}
        />
        <Stack.Screen name="Name" component={resident.NameScreen} options={{ title: strings.profile.editName }} />
        <Stack.Screen name="BillNumber" component={resident.BillNumberScreen} options={{ title: strings.bill.title }} />
        <Stack.Screen name="Choose" component={resident.ChooseScreen} options={{ title: strings.choose.switch }} />
        <Stack.Screen
          name="DeleteAccount"
          component={resident.DeleteAccountScreen}
          options={{ title: strings.deletion.title }}
        />
        <Stack.Screen
          name="Notifications"
          component={resident.NotificationsScreen}
          options={{ title: strings.notifications.title }}
        />
      </RootStack>
    </>
  );
}
