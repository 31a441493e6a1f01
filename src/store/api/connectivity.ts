import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { SECOND } from '../../../domain/time';
import { sendSignOuts } from '../session/auth';
import { probeConnection } from './client';
import { watchNetworkState } from './networkState';

const PROBE_EVERY = 3 * SECOND;

/** The device can only say that the app is offline. It is online again when the service itself answers. */
export function watchConnectivity(): () => void {
  const probe = (): void => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) probeConnection();
  };
  onlineManager.setEventListener((setOnline) =>
    watchNetworkState((mayBeConnected) => (mayBeConnected ? probe() : setOnline(false))),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
  const timer = setInterval(probe, PROBE_EVERY);
  const unsubscribe = onlineManager.subscribe((isOnline) => isOnline && sendSignOuts());
  void sendSignOuts();
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);

export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribe, () => !onlineManager.isOnline());
}
