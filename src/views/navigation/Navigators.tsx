import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigation,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps, ReactNode } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/controls/Button';
import { Icon, type IconName } from '../../components/graphics/Icon';
import { useDirection, useIsRtl } from '../../components/language/Direction';
import { useStrings } from '../../components/language/useStrings';
import { urduType, useColors, useIsDark } from '../../components/theme/theme';
import { PushTaps } from './PushTaps';
import type { Paths, StackParams, TabParams } from './routes';

export const Stack = createNativeStackNavigator<StackParams>();
export const Tabs = createBottomTabNavigator<TabParams>();

const useFontFamily = (): string => (useIsRtl() ? urduType.fontFamily : 'System');

function useHeader() {
  const colors = useColors();
  return {
    headerStyle: { backgroundColor: colors.band },
    headerTintColor: colors.onBand,
    headerTitleStyle: {
      fontFamily: useFontFamily(),
      fontWeight: '700',
      fontSize: 20,
      ...(Platform.OS === 'web' && { lineHeight: 40 }),
    },
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    // iOS's long-press menu would skip the question about unsaved text.
    headerBackButtonMenuEnabled: false,
  } as const;
}

/** In place of the navigator's own, which in a browser is too small for a thumb and is named in English. */
function BackButton() {
  const navigation = useNavigation();
  return <Button kind="onBand" icon="previous" iconOnly label={useStrings().goBack} onPress={navigation.goBack} />;
}

const headerLeft = ({ canGoBack }: { canGoBack?: boolean }) => canGoBack && <BackButton />;

type Linking = Pick<LinkingOptions<StackParams>, 'config' | 'getStateFromPath'>;

/** One role's navigator, in the app's theme. With `linking`, its screens have addresses in a browser. */
export function Container({ linking, children }: { linking?: Linking; children: ReactNode }) {
  const strings = useStrings();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const { primary, ground: background, surface: card, ink: text, line: border } = useColors();
  const config = linking?.config && { ...linking.config, path: 'app' };
  return (
    <NavigationContainer
      direction={useDirection()}
      theme={{ ...base, colors: { ...base.colors, primary, background, card, text, border } }}
      linking={{ ...linking, enabled: Platform.OS === 'web' && config !== undefined, prefixes: [], config }}
      documentTitle={{ formatter: (options) => [options?.title, strings.appName].filter(Boolean).join(' · ') }}
    >
      {children}
    </NavigationContainer>
  );
}

export function RootStack({
  paths,
  stack: { Navigator } = Stack,
  children,
}: {
  paths?: Paths;
  stack?: typeof Stack;
  children: ReactNode;
}) {
  const screenOptions = { ...useHeader(), ...(Platform.OS === 'web' && { headerLeft }) };
  return (
    <Container linking={paths && { config: { initialRouteName: 'Tabs', screens: paths } }}>
      <Navigator screenOptions={screenOptions}>{children}</Navigator>
      <PushTaps />
    </Container>
  );
}

/** A browser only stacks the other tabs behind the open one, where its Tab key would still reach them. */
const behind = Platform.OS === 'web' && ({ visibility: 'hidden' } as ViewStyle);

type TabBarProps = Pick<ComponentProps<typeof Tabs.Navigator>, 'screenListeners' | 'children'>;

export function TabBar({ options, ...tabs }: TabBarProps & { options?: BottomTabNavigationOptions }) {
  const colors = useColors();
  const screenOptions: BottomTabNavigationOptions = {
    ...useHeader(),
    headerTitleAlign: 'left',
    tabBarHideOnKeyboard: true,
    tabBarInactiveTintColor: colors.muted,
    // Up to five labels share 320 dp, so larger text would be cut off.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: {
      fontFamily: useFontFamily(),
      fontSize: 12,
      lineHeight: useIsRtl() ? 22 : 18,
      fontWeight: '600',
    },
    tabBarStyle: { height: 60 + useSafeAreaInsets().bottom },
    ...options,
  };
  return (
    <Tabs.Navigator
      {...tabs}
      screenOptions={({ navigation, route }) => {
        const { routes, index } = navigation.getState();
        return { ...screenOptions, sceneStyle: routes[index]?.key !== route.key && behind };
      }}
    />
  );
}

export function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'primary' : 'muted'} size={24} /> };
}
