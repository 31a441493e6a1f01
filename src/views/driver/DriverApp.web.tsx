import { QueryClientProvider } from '@tanstack/react-query';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { InLanguage } from '../../components/Direction';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { TapShield } from '../../components/Tappable';
import { createQueryClient } from '../../store/cache';
import { useLanguage } from '../../store/language';
import { forgetTrip } from '../../store/trip.web';
import { TripScreen } from './TripScreen.web';

const queryClient = createQueryClient();

export function DriverApp() {
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <InLanguage {...useLanguage()}>
          <ErrorBoundary onRestart={forgetTrip}>
            <TripScreen />
          </ErrorBoundary>
        </InLanguage>
      </QueryClientProvider>
      <TapShield />
    </SafeAreaProvider>
  );
}
