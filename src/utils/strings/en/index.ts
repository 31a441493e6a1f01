import { auth } from './auth';
import { common } from './common';
import { complaints } from './complaints';
import { consumers } from './consumers';
import { notifications } from './notifications';
import { resident } from './resident';
import { shares } from './shares';
import { trip } from './trip';

/** Every visible string of the app, but for the messages that the server sends. */
export const en = {
  ...common,
  ...auth,
  ...resident,
  ...shares,
  ...complaints,
  ...notifications,
  ...consumers,
  ...trip,
};
