import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { InLanguage } from '../../components/language/Direction';
import { ErrorBoundary } from '../../components/feedback/CrashBoundary';
import { TapShield } from '../../components/controls/Tappable';
import { createQueryClient } from '../../store/cache/cache';
import { useLanguage } from '../../store/language/language';
import { forgetTrip } from '../../store/queries/trip.web';
import { TripScreen } from './TripScreen.web';

const queryClient = createQueryClient();

export function DriverApp() {
  const language = useLanguage();
  useEffect(() => {
    document.title = language.strings.appName;
  }, [language]);
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <InLanguage {...language}>
          <ErrorBoundary onRestart={forgetTrip}>
            <TripScreen />
          </ErrorBoundary>
        </InLanguage>
      </QueryClientProvider>
      <TapShield />
    </SafeAreaProvider>
  );
}
