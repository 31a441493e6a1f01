import * as admin from './admin/AdminRoot';
import * as resident from './resident/residentScreens';
import * as staff from './desk/DeskRoot';

export { admin, resident, staff };
