// Each role's screens are a file of their own, so that a browser fetches only those that its user can open.
import { chunk } from '../../utils/chunk';

export const chunks = {
  resident: chunk(() => import('../resident/residentScreens')),
  staff: chunk(() => import('../desk/DeskRoot')),
  admin: chunk(() => import('../admin/AdminRoot')),
};
