export { AdminRoot as AdminApp } from '../admin/AdminRoot';
export { StaffRoot as StaffApp } from './StaffRoot';
