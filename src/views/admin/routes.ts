import { CommonActions, useNavigation, useNavigationState } from '@react-navigation/native';
import type { IconName } from '../../components/Icon';
import { admin } from '../../utils/strings/admin';
import { imports } from '../../utils/strings/imports';
import { reports } from '../../utils/strings/reports';
import { callerPaths, type Paths, type StackParams } from '../navigation/routes';

/** What the side bar lists. Every other screen is a panel, which opens beside one of these. */
export const sections = {
  Overview: { title: admin.overview.title, icon: 'gauge', panels: [] },
  AllRequests: { title: admin.requests.title, icon: 'list', panels: ['Request', 'Reject', 'Postpone', 'Move'] },
  AllComplaints: { title: admin.complaints.title, icon: 'complaint', panels: ['Complaint', 'ComplaintMove'] },
  AllReports: { title: reports.title, icon: 'chart', panels: ['Figure'] },
  Consumers: {
    title: admin.consumers.title,
    icon: 'phone',
    panels: ['Consumer', 'ConsumerMobile', 'NewCaller', 'NewRequest', 'NewComplaint', 'Address'],
  },
  Claims: { title: admin.consumers.claims, icon: 'check', panels: ['Claim'] },
  Hydrants: { title: admin.hydrants.title, icon: 'drop', panels: ['Hydrant', 'HydrantFleet', 'Tanker', 'Driver'] },
  Closures: { title: admin.closures.title, icon: 'calendar', panels: ['Closure'] },
  Zones: { title: admin.zones.title, icon: 'pin', panels: ['Zone', 'ZoneImport'] },
  Tariffs: { title: admin.tariffs.title, icon: 'money', panels: ['Tariff'] },
  Staff: { title: admin.staff.title, icon: 'user', panels: ['StaffMember'] },
  BillingRegister: { title: imports.register.title, icon: 'list', panels: [] },
  City: { title: admin.city.title, icon: 'home', panels: [] },
  Audit: { title: admin.audit.title, icon: 'history', panels: ['AuditEntry'] },
} satisfies Partial<Record<keyof StackParams, { title: string; icon: IconName; panels: (keyof StackParams)[] }>>;

export type Section = keyof typeof sections;
export const sectionNames = Object.keys(sections) as Section[];

export const adminPaths: Paths = {
  Overview: 'overview',
  AllRequests: 'requests',
  Request: 'requests/:id',
  Reject: 'requests/:id/reject',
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
  Tanker: 'tanker',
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

/** Earlier sections stay in the stack, for Back. The last is the one on show, and what follows it is its panel. */
export const shownSection = (routes: { name: string }[]): number =>
  routes.map(({ name }) => name in sections).lastIndexOf(true);

/** Closes the panel, which asks first if it holds something unsaved, and then opens a section or another panel. */
export function useOpen() {
  const navigation = useNavigation();
  return <Name extends keyof StackParams>(name?: Name, params?: StackParams[Name]): void =>
    navigation.dispatch((state) => {
      // City is a form, and a form asks only when it is taken out of the stack.
      const kept = state.routes.slice(0, shownSection(state.routes) + 1).filter((route) => route.name !== 'City');
      const routes = [...kept, ...(name ? [{ name, params }] : [])];
      return CommonActions.reset({ index: routes.length - 1, routes } as Parameters<typeof CommonActions.reset>[0]);
    });
}

/** The id of the record that the panel opened on. */
export function useOpenId(): string | undefined {
  return useNavigationState(
    ({ routes }) => (routes[shownSection(routes) + 1]?.params as { id?: string } | undefined)?.id,
  );
}
