import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TapShield } from '../components/controls/Tappable';
import { CrashBoundary } from '../components/feedback/CrashBoundary';
import { InLanguage } from '../components/language/Direction';
import { KeyboardProvider } from '../components/layout/keyboard';
import { watchConnectivity } from '../store/api/connectivity';
import { resetAddressBar } from '../store/device/addressBar';
import { useLanguage } from '../store/language/language';
import { useAppLanguage } from '../store/language/languageChoice';
import { deleteEndedPushTokens } from '../store/push/pushToken';
import { useCityQuery } from '../store/queries/city';
import { useSession } from '../store/session/session';
import { restoreApp } from '../store/session/start';
import { SignedIn, SignedOut } from './Roots';
import { QuestionDialog } from './shared/page/QuestionDialog';

function AppLanguage() {
  useAppLanguage();
  return null;
}

/** Puts the screens in the language that is showing, with their times by the city's clock. */
function Localised({ children }: { children: ReactNode }) {
  const { strings: words, ...language } = useLanguage();
  const { today, utcOffsets } = useCityQuery().data ?? {};
  const strings = useMemo(() => ({ ...words, cityClock: { today, utcOffsets } }), [words, today, utcOffsets]);
  return (
    <InLanguage {...language} strings={strings}>
      {children}
    </InLanguage>
  );
}

export function App() {
  const session = useSession();
  useEffect(() => deleteEndedPushTokens(), []);
  useEffect(() => {
    void restoreApp();
    return watchConnectivity();
  }, []);

  function startAfresh(): void {
    resetAddressBar();
    session?.queryClient.clear();
  }

  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <StatusBar barStyle="light-content" />
        {session && (
          <QueryClientProvider key={session.viewKey} client={session.queryClient}>
            <AppLanguage />
            <Localised>
              <CrashBoundary onRestart={startAfresh}>
                {session.signIn ? <SignedIn /> : <SignedOut />}
                <QuestionDialog />
              </CrashBoundary>
            </Localised>
          </QueryClientProvider>
        )}
        <TapShield />
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
