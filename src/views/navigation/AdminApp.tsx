export { AdminRoot as AdminApp } from '../admin/AdminRoot';
