// Firebase Cloud Messaging. A build with no Firebase files has no push, and is otherwise whole.
import { getApps } from '@react-native-firebase/app';
import {
  AuthorizationStatus,
  deleteToken,
  getInitialNotification,
  getMessaging,
  getToken,
  hasPermission,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  requestPermission,
  setBackgroundMessageHandler,
  type Messaging,
} from '@react-native-firebase/messaging';
import { PermissionsAndroid, Platform } from 'react-native';

/** `askable`: the system may still put its question. `off`: only its settings can allow pushes. */
export type Permission = 'on' | 'askable' | 'off' | 'unavailable';
type PushListener = (data: Record<string, unknown> | undefined) => void;

function withFirebase<T>(work: (messaging: Messaging) => T): T | undefined {
  try {
    return getApps().length > 0 ? work(getMessaging()) : undefined;
  } catch {
    return undefined;
  }
}

export async function readPermission(): Promise<Permission> {
  const status = await withFirebase(hasPermission)?.catch(() => undefined);
  if (status === undefined) return 'unavailable';
  if (status === AuthorizationStatus.NOT_DETERMINED) return 'askable';
  if (status !== AuthorizationStatus.DENIED) return 'on';
  // Android has asked since version 13, and does not tell "never asked" from "refused".
  return Platform.OS === 'android' && Platform.Version >= 33 ? 'askable' : 'off';
}

/** Puts the system's question. False where the system will not ask any more. */
export async function askSystem(): Promise<boolean> {
  if (Platform.OS === 'ios') return (await withFirebase(requestPermission)?.catch(() => undefined)) !== undefined;
  // On Android, Firebase's own call says yes without asking.
  const answer = await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS').catch(() => undefined);
  return answer === 'granted' || answer === 'denied';
}

/** These two need a signal, and throw without one. */
export const fetchPushToken = async (): Promise<string> => getToken(getMessaging());
export const deletePushToken = async (): Promise<void> => deleteToken(getMessaging());

export const onNewPushToken = (listener: () => void) =>
  withFirebase((messaging) => onTokenRefresh(messaging, listener));

/** Pushes that arrive while the app is in front, which the system does not show. */
export const onPush = (listener: PushListener) =>
  withFirebase((messaging) => onMessage(messaging, ({ data }) => listener(data)));

/** Each tap on a push once, beginning with any that started the app or came while nothing listened. */
export function onPushTap(listener: PushListener): () => void {
  let isListening = true;
  const takeKept = () => withFirebase(getInitialNotification)?.catch(() => null);
  void takeKept()?.then((message) => message && isListening && listener(message.data));
  const stop = withFirebase((messaging) =>
    onNotificationOpenedApp(messaging, ({ data }) => {
      // Firebase also keeps this tap for the next listener, who may be another person.
      void takeKept();
      listener(data);
    }),
  );
  return () => {
    isListening = false;
    stop?.();
  };
}

/** The system shows a push by itself. Android wakes the app for it all the same, and expects a handler. */
export function ignoreBackgroundPushes(): void {
  withFirebase((messaging) => setBackgroundMessageHandler(messaging, async () => {}));
}
