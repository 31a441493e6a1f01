import type { IconName } from '../../components/graphics/Icon';
import { admin } from '../../utils/strings/admin';
import { zonesText } from '../../utils/strings/zones';
import { audit } from '../../utils/strings/audit';
import { imports } from '../../utils/strings/imports';
import { reports } from '../../utils/strings/reports';
import { callerPaths, type Paths, type StackParams } from '../navigation/routes';

/** What the side bar lists. Every other screen is a panel, which opens beside one of these. */
export const sections = {
  Overview: { title: admin.overview.title, icon: 'gauge', panels: [] },
  AllRequests: {
    title: admin.requests.title,
    icon: 'list',
    panels: ['Request', 'Reject', 'Recall', 'Postpone', 'Move'],
  },
  AllComplaints: { title: admin.complaints.title, icon: 'complaint', panels: ['Complaint', 'ComplaintMove'] },
  AllReports: { title: reports.title, icon: 'chart', panels: ['Figure'] },
  Consumers: {
    title: admin.consumers.title,
    icon: 'phone',
    panels: ['Consumer', 'ConsumerMobile', 'NewCaller', 'NewRequest', 'NewComplaint', 'Address'],
  },
  Claims: { title: admin.consumers.claims, icon: 'check', panels: ['Claim'] },
  Hydrants: {
    title: admin.hydrants.title,
    icon: 'drop',
    panels: ['Hydrant', 'HydrantFleet', 'FleetImport', 'Tanker', 'Driver'],
  },
  Closures: { title: admin.closures.title, icon: 'calendar', panels: ['Closure'] },
  Zones: { title: zonesText.title, icon: 'pin', panels: ['Zone', 'ZoneImport'] },
  Tariffs: { title: admin.tariffs.title, icon: 'money', panels: ['Tariff'] },
  Staff: { title: admin.staff.title, icon: 'user', panels: ['StaffMember'] },
  BillingRegister: { title: imports.register.title, icon: 'list', panels: [] },
  City: { title: admin.city.title, icon: 'home', panels: [] },
  Audit: { title: audit.title, icon: 'history', panels: ['AuditEntry'] },
} satisfies Partial<Record<keyof StackParams, { title: string; icon: IconName; panels: (keyof StackParams)[] }>>;

export type Section = keyof typeof sections;
export const sectionNames = Object.keys(sections) as Section[];

export const adminPaths: Paths = {
  Overview: 'overview',
  AllRequests: 'requests',
  Request: 'requests/:id',
  Reject: 'requests/:id/reject',
  Recall: 'requests/:id/recall',
  Postpone: 'requests/:id/postpone',
  Move: 'move/:action',
  AllComplaints: 'complaints',
  Complaint: 'complaints/:id',
  ComplaintMove: 'complaints/:id/:action',
  AllReports: 'reports',
  Figure: 'reports/:figure',
  ...callerPaths,
  ConsumerMobile: 'consumers/:id/mobile',
  Hydrants: 'hydrants',
  Hydrant: 'hydrant',
  HydrantFleet: 'fleet',
  FleetImport: 'import-fleet',
  Tanker: { path: 'tanker', parse: { size: Number } },
  Driver: 'driver',
  Closures: 'closures',
  Closure: 'closure',
  Zones: 'zones',
  Zone: 'zone',
  ZoneImport: 'import-zones',
  Tariffs: 'tariffs',
  Tariff: 'tariff',
  Staff: 'staff',
  StaffMember: 'member',
  BillingRegister: 'register',
  City: 'city',
  Audit: 'changes',
  AuditEntry: 'change',
};
