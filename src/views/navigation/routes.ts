import type { NavigatorScreenParams, PathConfigMap } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { openStatuses } from '../../../domain/requestStatus';
import type { RegisterRow } from '../../../domain/schemas/account';
import type { AuditEntry, BulkInput, StoredTariff } from '../../../domain/schemas/admin';
import type { CashFigure } from '../../../domain/schemas/cash';
import type { Figure, Grouping, TripQuery } from '../../../domain/schemas/report';

/** What a report shows. It is in the address, so that a reload keeps it. */
export type ReportParams = Partial<Record<'by' | 'count' | 'period' | 'from' | 'to' | 'hydrantId', string>>;

export type TabParams = Record<'Home' | 'Requests' | 'Complaints' | 'Profile' | 'Queue' | 'Fleet', undefined> & {
  Cash: ReportParams | undefined;
  Reports: ReportParams | undefined;
};

/** A record, or with no id a new one, perhaps for a hydrant. */
type OneOrNew = { id?: string; hydrantId?: string } | undefined;

export type StackParams = {
  SignIn: undefined;
  Code: { mobile: string; isSent: boolean; isKept: boolean };
  SignUp: undefined;
  Choose: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `after` is the request that a clerk has just dealt with. */
  Request: { id: string; after?: string };
  Complaint: { id: string };
  /** `again` is the id of the request to repeat. */
  NewRequest: { addressId?: string; consumerId?: string; again?: string } | undefined;
  NewComplaint: { requestId?: string; consumerId?: string } | undefined;
  NotReceived: { id: string };
  /** `addressText` is what the form starts with, after the address itself was edited. */
  Correct: { id: string; addressText?: string };
  Address: { id?: string; from?: 'NewRequest'; consumerId?: string } | undefined;
  Name: undefined;
  BillNumber: undefined;
  DeleteAccount: undefined;
  Notifications: undefined;
  Reject: { id: string };
  Recall: { id: string };
  Urgent: { id: string };
  /** With no id, the requests that are ticked. */
  Move: { action: BulkInput['action']; id?: string };
  Postpone: { id: string };
  FleetImport: { hydrantId?: string } | undefined;
  Tanker: (OneOrNew & { size?: number }) | undefined;
  Driver: OneOrNew;
  Tankers: { hydrantId?: string } | undefined;
  Consumers: undefined;
  Consumer: { id: string };
  NewCaller: { known?: Partial<RegisterRow> } | undefined;
  Claims: undefined;
  Claim: { id: string };
  /** `name` says whose the figure is. */
  Figure: { figure: Figure | TripQuery['figure'] | 'late'; by?: Grouping } & Partial<
    Record<'from' | 'to' | 'hydrantId' | 'key' | 'name', string>
  >;
  CountedComplaints: Record<'from' | 'to' | 'name', string> &
    Partial<Record<'hydrantId' | 'category' | 'driverId', string>>;
  CashEntries: { figure: CashFigure } & Record<'from' | 'to', string> &
    Partial<Record<'hydrantId' | 'driverId', string>>;
  HandIn: { driverId: string; hydrantId?: string };
  Reversal: { id: string; driverId: string; day: string; hydrantId?: string };

  // The administrator's.
  Overview: undefined;
  AllReports: ReportParams | undefined;
  AllCash: ReportParams | undefined;
  AllRequests:
    | {
        tab?: (typeof openStatuses)[number] | 'open' | 'closed' | 'all';
        hydrantId?: string;
        from?: string;
        to?: string;
      }
    | undefined;
  AllComplaints:
    | ({ state?: 'open' | 'closed' | 'all' } & Partial<
        Record<'hydrantId' | 'category' | 'driverId' | 'name' | 'from' | 'to', string>
      >)
    | undefined;
  Rulings: undefined;
  /** `id` is the request's. */
  Rule: { id: string };
  /** `name` says whose they are. An empty `staffId` or `driverId` asks for those that name nobody. */
  Flags:
    | ({ state?: 'new' | 'all' } & Partial<
        Record<'from' | 'to' | 'hydrantId' | 'kind' | 'staffId' | 'driverId' | 'name', string>
      >)
    | undefined;
  Flag: { id: string; requestId: string };
  OutLong: undefined;
  AllTankers: { hydrantId?: string } | undefined;
  ComplaintMove: { action: 'reassign' | 'close'; id: string };
  ConsumerMobile: { id: string };
  ConsumerClass: { id: string };
  Suspend: { id: string };
  WaitlistMove: { hydrantId: string };
  Hydrants: undefined;
  Hydrant: OneOrNew;
  HydrantFleet: { hydrantId: string };
  Closures: { hydrantId?: string } | undefined;
  Closure: OneOrNew;
  Zones: undefined;
  Zone: OneOrNew;
  ZoneImport: undefined;
  Tariffs: { state?: StoredTariff['state']; hydrantId?: string } | undefined;
  Tariff: OneOrNew;
  Staff: undefined;
  StaffMember: OneOrNew;
  BillingRegister: undefined;
  City: undefined;
  Classes: undefined;
  Class: OneOrNew;
  Keys: undefined;
  Key: OneOrNew;
  Audit: { kind?: AuditEntry['kind'] } | undefined;
  AuditEntry: { id: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** Opens a screen from a list: over it, or for an admin beside it. */
export type Open = <Name extends keyof StackParams>(name: Name, params: StackParams[Name]) => void;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its route types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

/**
 * Each screen's address in a browser, so that Back and reload work there. None is empty: /app without its slash is
 * outside the service worker's scope.
 */
export type Paths = PathConfigMap<StackParams>;

export const sharedPaths: Paths = {
  Request: 'requests/:id',
  Postpone: 'requests/:id/postpone',
  // A param that reads "undefined" is left out of the address, which keeps personal words out of the history.
  Correct: { path: 'requests/:id/correct', stringify: { addressText: () => 'undefined' } },
  NotReceived: 'requests/:id/not-received',
  Complaint: 'complaints/:id',
};

export const residentPaths: Paths = {
  ...sharedPaths,
  Tabs: { screens: { Home: 'home', Requests: 'requests', Complaints: 'complaints', Profile: 'profile' } },
  NewRequest: 'new-request',
  NewComplaint: 'new-complaint',
  Address: 'address',
  Name: 'name',
  BillNumber: 'bill-number',
  Choose: 'switch',
  DeleteAccount: 'delete-account',
  Notifications: 'notifications',
};

const oneCallerPaths: Paths = {
  Consumers: 'consumers',
  Consumer: 'consumers/:id',
  NewCaller: { path: 'new-caller', stringify: { known: () => 'undefined' } },
  NewRequest: 'consumers/:consumerId/new-request',
  NewComplaint: 'consumers/:consumerId/new-complaint',
  Address: 'consumers/:consumerId/address',
  Claim: 'claims/:id',
};

export const agentPaths: Paths = { ...sharedPaths, ...oneCallerPaths };
export const callerPaths: Paths = { ...oneCallerPaths, Claims: 'claims' };

export const bookPaths: Paths = {
  Figure: 'reports/:figure',
  CountedComplaints: 'counted-complaints',
  CashEntries: 'cash/:figure',
  HandIn: 'hand-in/:driverId',
  Reversal: 'reverse/:id',
};

export const deskPaths: Paths = {
  ...sharedPaths,
  ...callerPaths,
  ...bookPaths,
  Tabs: { screens: { Queue: 'queue', Fleet: 'fleet', Cash: 'cash', Complaints: 'complaints', Reports: 'reports' } },
  Reject: 'requests/:id/reject',
  Recall: 'requests/:id/recall',
  Move: 'move/:action',
  FleetImport: 'import-fleet',
  Tanker: { path: 'tanker', parse: { size: Number } },
  Driver: 'driver',
  Tankers: 'tankers',
};
