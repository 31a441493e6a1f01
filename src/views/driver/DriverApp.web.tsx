import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TapShield } from '../../components/controls/Tappable';
import { CrashBoundary } from '../../components/feedback/CrashBoundary';
import { InLanguage } from '../../components/language/Direction';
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
          <CrashBoundary onRestart={forgetTrip}>
            <TripScreen />
          </CrashBoundary>
        </InLanguage>
      </QueryClientProvider>
      <TapShield />
    </SafeAreaProvider>
  );
}
