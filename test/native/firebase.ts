// React Native Firebase and the system's permission, behaving as that package's source and Android's docs say.
import { Platform } from 'react-native';

const listeners = { message: new Set(), opened: new Set(), token: new Set() };
const emit = (event, value) => [...listeners[event]].forEach((listener) => listener(value));
let tokensMade = 0;

const asBought = () => ({
  hasFiles: false,
  /** 'unasked', 'granted' or 'denied'. */
  permission: 'unasked',
  /** What the user tells the system's question, and how often it was put. */
  answer: 'granted',
  questions: 0,
  token: undefined,
  deleted: [],
  /** A promise that calls to Google wait for, or fail with. */
  network: async () => {},
  isBroken: false,
  keptTap: null,
});

export const phone = {
  ...asBought(),
  reset: (state) => Object.assign(phone, asBought(), state),
  receive: ({ data }) => emit('message', { data }),
  /** On both platforms a tap is announced, and is also kept until `getInitialNotification` takes it. */
  tap({ data }) {
    phone.keptTap = { data };
    emit('opened', { data });
  },
  renewToken() {
    phone.token = `fcm:token-${++tokensMade}`;
    emit('token', phone.token);
  },
  /** Answers as `PermissionsAndroid.request` does. */
  async ask() {
    if (phone.permission !== 'unasked') return phone.permission === 'denied' ? 'never_ask_again' : 'granted';
    phone.questions += 1;
    return (phone.permission = phone.answer);
  },
};

const listen = (event) => (_, listener) => {
  listeners[event].add(listener);
  return () => listeners[event].delete(listener);
};

const native = (work) => async () => {
  if (phone.isBroken) throw new Error('[messaging/unknown] MISSING_INSTANCEID_SERVICE');
  return work();
};

const status = () => ({ granted: 1, denied: 0, unasked: Platform.OS === 'ios' ? -1 : 0 })[phone.permission];

export const app = { getApps: () => (phone.hasFiles ? [{ name: '[DEFAULT]' }] : []) };

export const messaging = {
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
  getMessaging() {
    if (!phone.hasFiles) throw new Error("No Firebase App '[DEFAULT]' has been created");
    return {};
  },
  hasPermission: native(status),
  requestPermission: native(() => (Platform.OS === 'android' ? 1 : phone.ask().then(status))),
  getToken: native(async () => {
    if (!phone.token) await phone.network().then(phone.renewToken);
    return phone.token;
  }),
  deleteToken: native(async () => {
    await phone.network();
    if (phone.token) phone.deleted.push(phone.token);
    phone.token = undefined;
  }),
  getInitialNotification: native(() => {
    const { keptTap } = phone;
    phone.keptTap = null;
    return keptTap;
  }),
  onMessage: listen('message'),
  onNotificationOpenedApp: listen('opened'),
  onTokenRefresh: listen('token'),
};
