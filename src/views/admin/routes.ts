import type { IconName } from '../../components/graphics/Icon';
import { admin } from '../../utils/strings/admin';
import { cashText } from '../../utils/strings/cash';
import { classesText } from '../../utils/strings/classes';
import { keysText } from '../../utils/strings/keys';
import { zonesText } from '../../utils/strings/zones';
import { audit } from '../../utils/strings/audit';
import { flagsText } from '../../utils/strings/flags';
import { rulingsText } from '../../utils/strings/rulings';
import { imports } from '../../utils/strings/imports';
import { reports } from '../../utils/strings/reports';
import { trackingText } from '../../utils/strings/tracking';
import { bookPaths, callerPaths, sharedPaths, type Paths, type StackParams } from '../navigation/routes';

/** What the side bar lists. Every other screen is a panel, which opens beside one of these. */
export const sections = {
  Overview: { title: admin.overview.title, icon: 'gauge', panels: ['OutLong'] },
  AllRequests: {
    title: admin.requests.title,
    icon: 'list',
    panels: ['Request', 'Reject', 'Recall', 'Postpone', 'Move', 'Urgent', 'Correct', 'NotReceived'],
  },
  AllTankers: { title: trackingText.title, icon: 'truck', panels: [] },
  AllComplaints: { title: admin.complaints.title, icon: 'complaint', panels: ['Complaint', 'ComplaintMove'] },
  Rulings: { title: rulingsText.title, icon: 'scales', panels: ['Rule'] },
  Flags: { title: flagsText.title, icon: 'flag', panels: ['Flag'] },
  AllCash: { title: cashText.title, icon: 'money', panels: ['CashEntries', 'HandIn', 'Reversal'] },
  AllReports: { title: reports.title, icon: 'chart', panels: ['Figure', 'CountedComplaints'] },
  Consumers: {
    title: admin.consumers.title,
    icon: 'phone',
    panels: [
      'Consumer',
      'ConsumerMobile',
      'ConsumerClass',
      'Suspend',
      'NewCaller',
      'NewRequest',
      'NewComplaint',
      'Address',
    ],
  },
  Claims: { title: admin.consumers.claims, icon: 'check', panels: ['Claim'] },
  Hydrants: {
    title: admin.hydrants.title,
    icon: 'drop',
    panels: ['Hydrant', 'WaitlistMove', 'HydrantFleet', 'FleetImport', 'Tanker', 'Driver'],
  },
  Closures: { title: admin.closures.title, icon: 'calendar', panels: ['Closure'] },
  Zones: { title: zonesText.title, icon: 'pin', panels: ['Zone', 'ZoneImport'] },
  Tariffs: { title: admin.tariffs.title, icon: 'money', panels: ['Tariff'] },
  Classes: { title: classesText.title, icon: 'people', panels: ['Class'] },
  Staff: { title: admin.staff.title, icon: 'user', panels: ['StaffMember'] },
  Keys: { title: keysText.title, icon: 'key', panels: ['Key'] },
  BillingRegister: { title: imports.register.title, icon: 'list', panels: [] },
  City: { title: admin.city.title, icon: 'home', panels: [] },
  Audit: { title: audit.title, icon: 'history', panels: ['AuditEntry'] },
} satisfies Partial<Record<keyof StackParams, { title: string; icon: IconName; panels: (keyof StackParams)[] }>>;

export type Section = keyof typeof sections;
export const sectionNames = Object.keys(sections) as Section[];

/** This one and those after it are needed now and then. Those before it are daily work, and stay in view. */
export const firstOfSetUp: Section = 'Hydrants';

/** The lists that an auditor reads. A screen that is named in neither of these is closed to them. */
const auditorsLists: string[] = [
  'Overview',
  'AllRequests',
  'OutLong',
  'AllTankers',
  'AllComplaints',
  'Rulings',
  'Flags',
  'AllReports',
  'Figure',
  'CountedComplaints',
  'AllCash',
  'CashEntries',
  'Consumers',
  'Claims',
  'Hydrants',
  'HydrantFleet',
  'Closures',
  'Zones',
  'Tariffs',
  'Classes',
  'Staff',
  'Keys',
  'City',
  'Audit',
] satisfies (keyof StackParams)[];

/** Each of these shows an auditor a record. With no id, it would add one. */
const auditorsRecords: string[] = [
  'Request',
  'Rule',
  'Flag',
  'Complaint',
  'Consumer',
  'Claim',
  'Hydrant',
  'Closure',
  'Zone',
  'Tariff',
  'Class',
  'StaffMember',
  'Key',
  'AuditEntry',
] satisfies (keyof StackParams)[];

export const isForAuditors = ({ name, params }: { name: string; params?: { id?: string } }): boolean =>
  auditorsLists.includes(name) || (auditorsRecords.includes(name) && params?.id !== undefined);

export const adminPaths: Paths = {
  Overview: 'overview',
  AllRequests: 'requests',
  ...sharedPaths,
  Reject: 'requests/:id/reject',
  Recall: 'requests/:id/recall',
  Urgent: 'requests/:id/urgent',
  Move: 'move/:action',
  AllComplaints: 'complaints',
  ComplaintMove: 'complaints/:id/:action',
  OutLong: 'out-long',
  AllTankers: 'tankers',
  Rulings: 'rulings',
  Rule: 'rulings/:id',
  Flags: 'flags',
  Flag: 'flags/:requestId/:id',
  AllReports: 'reports',
  AllCash: 'cash',
  ...bookPaths,
  ...callerPaths,
  ConsumerMobile: 'consumers/:id/mobile',
  ConsumerClass: 'consumers/:id/class',
  Suspend: 'consumers/:id/suspend',
  Hydrants: 'hydrants',
  Hydrant: 'hydrant',
  WaitlistMove: 'move-waiting-list/:hydrantId',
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
  Classes: 'classes',
  Class: 'class',
  Staff: 'staff',
  StaffMember: 'member',
  Keys: 'keys',
  Key: 'key',
  BillingRegister: 'register',
  City: 'city',
  Audit: 'changes',
  AuditEntry: 'change',
};
