import { useStrings } from '../components/language/useStrings';
import { Screen } from '../components/layout/Screen';
import { useLiveUpdates } from '../store/cache/live';
import { usePushes } from '../store/push/push';
import { useCityQuery } from '../store/queries/city';
import { useMe } from '../store/queries/profile';
import { AdminRoot, AgentRoot, DeskRoot, ResidentScreen } from './lazyScreens';
import { RootStack, Stack } from './navigation/Navigators';
import { ResidentRoot } from './resident/ResidentRoot';
import { SignOutButton } from './shared/account/SignOutButton';
import { LoadingOrError } from './shared/page/LoadingOrError';

export function SignedOut() {
  const strings = useStrings();
  return (
    <RootStack>
      <Stack.Screen
        name="SignIn"
        component={ResidentScreen}
        options={{ title: strings.signIn.title, headerTitle: '' }}
      />
      <Stack.Screen name="Code" component={ResidentScreen} options={{ title: strings.signIn.codeTitle }} />
    </RootStack>
  );
}

/** Signed in, but as no consumer yet. */
function NoConsumerYet({ isChoosing }: { isChoosing: boolean }) {
  const strings = useStrings();
  const headerRight = () => <SignOutButton kind="onBand" />;
  return (
    <RootStack>
      {!isChoosing && (
        <Stack.Screen
          name="SignUp"
          component={ResidentScreen}
          options={{ title: strings.register.title, headerRight }}
        />
      )}
      <Stack.Screen
        name="Choose"
        component={ResidentScreen}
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
        <LoadingOrError on={me.data ? city : me} />
      </Screen>
    );
  }
  if (me.data.role === 'admin' || me.data.role === 'auditor') return <AdminRoot />;
  if (me.data.role === 'agent') return <AgentRoot />;
  if (me.data.staff?.hydrant) return <DeskRoot hydrantName={me.data.staff.hydrant.name} />;
  if (me.data.consumer) return <ResidentRoot LazyScreen={ResidentScreen} />;
  return <NoConsumerYet key={me.data.role} isChoosing={me.data.role === 'choosing'} />;
}
