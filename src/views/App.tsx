import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardProvider } from '../components/keyboard';
import { watchConnectivity } from '../store/connectivity';
import { restoreSession, useSession } from '../store/session';
import { SignedIn, SignedOut } from './navigation/Roots';
import { QuestionDialog } from './common/QuestionDialog';

export function App() {
  const session = useSession();
  useEffect(() => {
    void restoreSession();
    return watchConnectivity();
  }, []);

  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <StatusBar barStyle="light-content" />
        {session && (
          <QueryClientProvider key={session.credentials?.id} client={session.queryClient}>
            {session.credentials ? <SignedIn /> : <SignedOut />}
            <QuestionDialog />
          </QueryClientProvider>
        )}
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
