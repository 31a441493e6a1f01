import { Screen } from '../components/layout/Screen';
import { useStrings } from '../components/language/useStrings';
import { useCityQuery } from '../store/queries/city';
import { useLiveUpdates } from '../store/cache/live';
import { useMe } from '../store/queries/profile';
import { usePushes } from '../store/push/push';
import { SignOutButton } from './shared/account/SignOutButton';
import { Waiting } from './shared/page/LoadingOrError';
import { ConsumerRoot } from './resident/ResidentRoot';
import { RootStack, Stack } from './navigation/Navigators';
import { admin, resident, staff } from './lazyScreens';

export function SignedOut() {
  const strings = useStrings();
  return (
    <RootStack>
      <Stack.Screen
        name="SignIn"
        component={resident.SignInScreen}
        options={{ title: strings.signIn.title, headerTitle: '' }}
      />
      <Stack.Screen name="Code" component={resident.CodeScreen} options={{ title: strings.signIn.codeTitle }} />
    </RootStack>
  );
}

/** Signed in, but as no consumer yet. */
function Newcomer({ isChoosing }: { isChoosing: boolean }) {
  const strings = useStrings();
  const headerRight = () => <SignOutButton kind="onBand" />;
  return (
    <RootStack>
      {!isChoosing && (
        <Stack.Screen
          name="Register"
          component={resident.RegisterScreen}
          options={{ title: strings.register.title, headerRight }}
        />
      )}
      <Stack.Screen
        name="Choose"
        component={resident.ChooseScreen}
        options={{ title: strings.choose.title, headerRight: isChoosing ? headerRight : undefined }}
      />
    </RootStack>
  );
}

/** The role decides which screens exist. On a later start, the role and the city come from the saved cache. */
export function SignedIn() {
  const me = useMe();
  useLiveUpdates(me.data?.role);
  usePushes();
  const city = useCityQuery();
  if (!me.data || !city.data) {
    return (
      <Screen footer={<SignOutButton kind="plain" />}>
        <Waiting on={me.data ? city : me} />
      </Screen>
    );
  }
  if (me.data.role === 'admin') return <admin.AdminRoot />;
  if (me.data.staff?.hydrant) return <staff.StaffRoot hydrantName={me.data.staff.hydrant.name} />;
  if (me.data.consumer) return <ConsumerRoot />;
  return <Newcomer key={me.data.role} isChoosing={me.data.role === 'choosing'} />;
}
