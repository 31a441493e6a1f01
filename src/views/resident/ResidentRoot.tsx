import type { FunctionComponent } from 'react';
import type { IconName } from '../../components/graphics/Icon';
import { useIsRtl } from '../../components/language/Direction';
import { useStrings } from '../../components/language/useStrings';
import { useComplaints } from '../../store/queries/complaints';
import { useRequests } from '../../store/queries/requests';
import { RootStack, Stack, tab, TabBar, Tabs } from '../navigation/Navigators';
import { residentPaths } from '../navigation/routes';
import { useComplaintsBadge } from '../shared/complaints/useComplaintsBadge';
import { HomeScreen } from './requests/HomeScreen';
import type { ResidentScreenProps } from './residentScreens';

interface Props {
  /** Shows any screen but Home. A browser fetches it apart from this file. */
  LazyScreen: FunctionComponent<ResidentScreenProps>;
}

function ResidentTabs({ LazyScreen }: Props) {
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
      <Tabs.Screen name="Requests" component={LazyScreen} options={named(strings.request.listTitle, 'list')} />
      <Tabs.Screen
        name="Complaints"
        component={LazyScreen}
        options={{ ...named(strings.complaint.listTitle, 'complaint'), ...badge }}
      />
      <Tabs.Screen name="Profile" component={LazyScreen} options={named(strings.profile.title, 'user')} />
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

export function ResidentRoot({ LazyScreen }: Props) {
  const strings = useStrings();
  return (
    <>
      <OwnLists />
      <RootStack paths={residentPaths}>
        <Stack.Screen
          name="Tabs"

          options={{ headerShown: false, title: strings.home.title }}
        >
          {() => <ResidentTabs LazyScreen={LazyScreen} />}
        </Stack.Screen>
        <Stack.Screen name="NewRequest" component={LazyScreen} options={{ title: strings.booking.title }} />
        <Stack.Screen name="Request" component={LazyScreen} options={{ title: strings.request.title }} />
        <Stack.Screen name="NewComplaint" component={LazyScreen} options={{ title: strings.complaint.new }} />
        <Stack.Screen name="NotReceived" component={LazyScreen} options={{ title: strings.request.dispute }} />
        <Stack.Screen name="Postpone" component={LazyScreen} options={{ title: strings.postpone.title }} />
        <Stack.Screen name="Correct" component={LazyScreen} options={{ title: strings.correct.title }} />
        <Stack.Screen name="Complaint" component={LazyScreen} options={{ title: strings.complaint.title }} />
        <Stack.Screen
          name="Address"
          component={LazyScreen}
          options={({ route }) => ({ title: route.params?.id ? strings.address.edit : strings.address.add })}
        />
        <Stack.Screen name="Name" component={LazyScreen} options={{ title: strings.profile.editName }} />
        <Stack.Screen name="BillNumber" component={LazyScreen} options={{ title: strings.bill.title }} />
        <Stack.Screen name="Choose" component={LazyScreen} options={{ title: strings.choose.switch }} />
        <Stack.Screen name="DeleteAccount" component={LazyScreen} options={{ title: strings.deletion.title }} />
        <Stack.Screen name="Notifications" component={LazyScreen} options={{ title: strings.notifications.title }} />
      </RootStack>
    </>
  );
}
