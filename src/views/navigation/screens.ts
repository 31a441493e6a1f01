import * as admin from '../admin/AdminRoot';
import * as resident from './residentScreens';
import * as staff from './StaffRoot';

export { admin, resident, staff };
