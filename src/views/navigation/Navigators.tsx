import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../../components/Icon';
import { useColors, useIsDark, type Colors } from '../../components/theme';
import { useStrings } from '../../components/useStrings';
import type { Paths, StackParams, TabParams } from './routes';

export const Stack = createNativeStackNavigator<StackParams>();
export const Tabs = createBottomTabNavigator<TabParams>();

const header = (colors: Colors) =>
  ({
    headerStyle: { backgroundColor: colors.band },
    headerTintColor: colors.onBand,
    headerTitleStyle: { fontFamily: 'System', fontWeight: '700', fontSize: 20 },
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    // iOS's long-press menu would skip the question about unsaved text.
    headerBackButtonMenuEnabled: false,
  }) as const;

/** One role's screens, in the app's theme. */
export function RootStack({ paths, children }: { paths?: Paths; children: ReactNode }) {
  const strings = useStrings();
  const colors = useColors();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const { primary, ground: background, surface: card, ink: text, line: border } = colors;
  const config = paths && { path: 'app', initialRouteName: 'Tabs' as const, screens: paths };
  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, primary, background, card, text, border } }}
      linking={{ enabled: Platform.OS === 'web' && config !== undefined, prefixes: [], config }}
      documentTitle={{ formatter: (options) => [options?.title, strings.appName].filter(Boolean).join(' · ') }}
    >
      <Stack.Navigator screenOptions={header(colors)}>{children}</Stack.Navigator>
    </NavigationContainer>
  );
}

export function TabBar({ options, children }: { options?: BottomTabNavigationOptions; children: ReactNode }) {
  const colors = useColors();
  const screenOptions: BottomTabNavigationOptions = {
    ...header(colors),
    headerTitleAlign: 'left',
    tabBarHideOnKeyboard: true,
    tabBarInactiveTintColor: colors.muted,
    // Four labels share 320 dp, so larger text would be cut off.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: { fontFamily: 'System', fontSize: 12, lineHeight: 18, fontWeight: '600' },
    tabBarStyle: { height: 60 + useSafeAreaInsets().bottom },
    ...options,
  };
  return <Tabs.Navigator screenOptions={screenOptions}>{children}</Tabs.Navigator>;
}

export function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'primary' : 'muted'} size={24} /> };
}
