// A browser gets no pushes.
import type * as phone from './messaging';

const noPush = () => Promise.reject(new Error('A browser has no push token'));

export const readPermission: typeof phone.readPermission = async () => 'unavailable';
export const askSystem: typeof phone.askSystem = async () => false;
export const fetchPushToken: typeof phone.fetchPushToken = noPush;
export const deletePushToken: typeof phone.deletePushToken = noPush;
export const onNewPushToken: typeof phone.onNewPushToken = () => undefined;
export const onPush: typeof phone.onPush = () => undefined;
export const onPushTap: typeof phone.onPushTap = () => () => {};
