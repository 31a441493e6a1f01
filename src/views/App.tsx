import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { InLanguage } from '../components/Direction';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { KeyboardProvider } from '../components/keyboard';
import { TapShield } from '../components/Tappable';
import { resetAddressBar } from '../store/addressBar';
import { watchConnectivity } from '../store/connectivity';
import { useLanguage } from '../store/language';
import { useAppLanguage } from '../store/languageChoice';
import { deleteEndedPushTokens } from '../store/pushToken';
import { useSession } from '../store/session';
import { restoreApp } from '../store/start';
import { QuestionDialog } from './common/QuestionDialog';
import { SignedIn, SignedOut } from './navigation/Roots';

function AppLanguage() {
  useAppLanguage();
  return null;
}

export function App() {
  const language = useLanguage();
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
            <InLanguage {...language}>
              <ErrorBoundary onRestart={startAfresh}>
                {session.signIn ? <SignedIn /> : <SignedOut />}
                <QuestionDialog />
              </ErrorBoundary>
            </InLanguage>
          </QueryClientProvider>
        )}
        <TapShield />
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
