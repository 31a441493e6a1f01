import { getFocusedRouteNameFromRoute, StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useStrings } from '../../components/language/useStrings';
import { Wrap } from '../../components/layout/containers';
import { useIsWide } from '../../components/layout/SplitView';
import { cashText } from '../../utils/strings/cash';
import { reports } from '../../utils/strings/reports';
import { staffText } from '../../utils/strings/staff';
import { trackingText } from '../../utils/strings/tracking';
import { RootStack, Stack, tab, TabBar, Tabs } from '../navigation/Navigators';
import { deskPaths } from '../navigation/routes';
import { createSplit } from '../navigation/SplitNavigator';
import { SignOutButton } from '../shared/account/SignOutButton';
import { usePushOffer } from '../shared/account/usePushOffer';
import { useComplaintsBadge } from '../shared/complaints/useComplaintsBadge';
import { ClaimsScreen } from '../staff/callers/ClaimScreens';
import { ConsumerScreen } from '../staff/callers/ConsumerScreen';
import { FindScreen } from '../staff/callers/FindScreen';
import { CashScreen } from '../staff/cash/CashScreen';
import { FleetScreen } from '../staff/fleet/FleetScreen';
import { ReportsScreen } from '../staff/reports/ReportsScreen';
import { staffScreens } from '../staff/staffScreens';
import { TankersOutScreen } from '../staff/tracking/TankersOutScreen';
import { CallerButtons } from './CallerButtons';
import { ComplaintsScreen } from './ComplaintsScreen';
import { QueueScreen } from './QueueScreen';
import { TankersButton } from './TankersButton';

const Split = createSplit({
  sections: ['Tabs'],
  isPanelWide: (tabs, panel) => panel.name === 'Tankers' || (getFocusedRouteNameFromRoute(tabs) ?? 'Queue') !== 'Queue',
});

/** In a wide window the tabs stand at the side, which leaves the height to the queue. */
const rail = {
  tabBarPosition: 'left',
  tabBarVariant: 'material',
  tabBarLabelPosition: 'below-icon',
  tabBarStyle: undefined,
} as const;

/** A fifth of a narrow phone would cut the longest label short. */
const roomyTab = { minWidth: 80 };

function DeskTabs({ hydrantName }: { hydrantName: string }) {
  const strings = useStrings();
  const badge = useComplaintsBadge();
  const offerPush = usePushOffer('staff');
  const stack = useNavigation();
  const isWide = useIsWide();
  const headerRight = () => (
    <Wrap>
      {isWide && <CallerButtons kind="onBand" />}
      <TankersButton />
      <SignOutButton kind="onBand" />
    </Wrap>
  );
  return (
    <TabBar
      options={{ headerRight, ...(isWide && rail) }}
      screenListeners={({ route }) => ({
        // Left to itself, a tab would close the panel without asking about what was typed there.
        tabPress(event) {
          if (stack.isFocused()) return;
          event.preventDefault();
          stack.dispatch(StackActions.popTo('Tabs', { screen: route.name }));
        },
      })}
    >
      <Tabs.Screen
        name="Queue"
        component={QueueScreen}
        options={{ ...tab(staffText.queue.title, 'list'), headerTitle: hydrantName }}
      />
      <Tabs.Screen name="Fleet" component={FleetScreen} options={tab(staffText.fleet.title, 'truck')} />
      <Tabs.Screen name="Cash" component={CashScreen} options={tab(cashText.title, 'money')} />
      <Tabs.Screen
        name="Complaints"
        listeners={{ focus: offerPush }}
        component={ComplaintsScreen}
        options={{ ...tab(strings.complaint.listTitle, 'complaint'), ...badge, tabBarItemStyle: roomyTab }}
      />
      <Tabs.Screen name="Reports" component={ReportsScreen} options={tab(reports.title, 'chart')} />
    </TabBar>
  );
}

export function DeskRoot({ hydrantName }: { hydrantName: string }) {
  const strings = useStrings();
  // Chosen once, since another navigator would start afresh. A phone keeps its own stack, with its gestures.
  const [stack] = useState(useIsWide() || Platform.OS === 'web' ? Split : Stack);
  return (
    <RootStack paths={deskPaths} stack={stack}>
      <Stack.Screen name="Tabs" options={{ headerShown: false, title: staffText.queue.title }}>
        {() => <DeskTabs hydrantName={hydrantName} />}
      </Stack.Screen>
      {staffScreens(Stack, strings)}
      <Stack.Screen name="Consumers" component={FindScreen} options={{ title: staffText.callers.title }} />
      <Stack.Screen name="Consumer" component={ConsumerScreen} options={{ title: strings.consumers.title }} />
      <Stack.Screen name="Claims" component={ClaimsScreen} options={{ title: staffText.claims.title }} />
      <Stack.Screen name="Tankers" options={{ title: trackingText.title }}>
        {() => <TankersOutScreen />}
      </Stack.Screen>
    </RootStack>
  );
}
