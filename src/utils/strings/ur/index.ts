import type { Strings } from '..';
import { consumers } from '../en/consumers';
import { auth } from './auth';
import { common } from './common';
import { complaints } from './complaints';
import { notifications } from './notifications';
import { resident } from './resident';
import { shares } from './shares';
import { trip } from './trip';

/** What residents and drivers read. The strings that only staff and admins see stay English. */
export const ur: Strings = {
  ...common,
  ...auth,
  ...resident,
  ...shares,
  ...complaints,
  ...notifications,
  ...consumers,
  ...trip,
};
