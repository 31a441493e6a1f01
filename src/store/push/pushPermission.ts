import { Linking } from 'react-native';
import { create } from 'zustand';
import { onDevice } from '../device/storage';
import { ask, type Question } from '../ui/question';
import { askSystem, readPermission, type Permission } from './messaging';

/** Outlasts sign-out, as the system's permission does. */
const OFFERED_KEY = 'pushOffered';

export const usePushPermission = create<Permission>(() => 'unavailable');

export async function checkPushPermission(): Promise<Permission> {
  const permission = await readPermission();
  usePushPermission.setState(permission, true);
  return permission;
}

/** Gives the reason, and then lets the system ask. A device hears it once, whatever it answers. */
export async function offerPush(question: Omit<Question, 'onConfirm'>): Promise<void> {
  if ((await checkPushPermission()) !== 'askable' || (await onDevice.cache.getItem(OFFERED_KEY))) return;
  await onDevice.cache.setItem(OFFERED_KEY, 'yes');
  ask({ ...question, onConfirm: () => askSystem().then(checkPushPermission) });
}

/** Lets the system ask, or opens its settings where it no longer will. */
export async function turnPushOn(): Promise<void> {
  const wasAsked = usePushPermission.getState() === 'askable' && (await askSystem());
  if ((await checkPushPermission()) !== 'on' && !wasAsked) await Linking.openSettings().catch(() => {});
}
