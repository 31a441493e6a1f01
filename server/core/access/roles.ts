// Who may do what. Routes, records and lists all ask this one table, and a role can do only what its row lists.
import type { ComplaintAction } from '../../../domain/complaintStatus';
import type { Party, RequestAction } from '../../../domain/requestStatus';
import type { Role } from '../../../domain/schemas/account';

/** Beside the API's callers: a driver acts through a trip's link, the operator by command, and the service by itself. */
export type ActorRole = Role | 'driver' | 'command' | 'system';

export type Permission =
  | `requests.${RequestAction}`
  | `complaints.${ComplaintAction}`
  | `session.${'use' | 'chooseConsumer'}`
  | 'settings.use'
  | 'places.search'
  | 'tariffs.read'
  | `consumers.${'add' | 'read' | 'edit' | 'changeMobile' | 'setLanguage' | 'unlock' | 'signOut' | 'delete'}`
  | `claims.${'judge' | 'unlink'}`
  | `addresses.${'read' | 'add' | 'edit'}`
  | `requests.${'read' | 'book' | 'bookPastFull' | 'makeUpLostLoad' | 'count' | 'actOnMany' | 'resendText'}`
  | `complaints.${'read' | 'file' | 'markRead'}`
  | `fleet.${'read' | 'edit'}`
  | 'reports.read'
  | `city.${'read' | 'edit'}`
  | 'register.import';

export interface Rights {
  /** Whose records it sees. */
  reach: 'own' | 'hydrant' | 'city' | 'nothing';
  /** Staff's side sees who the consumer is, the crew before it leaves, and what became of texts. */
  side?: 'consumer' | 'staff';
  /** Who a request's history says that it was. */
  party?: Party;
  may: readonly Permission[];
}

const signedIn = ['session.use', 'places.search'] as const;

/** What a consumer does for themselves, and staff for a caller. */
const forConsumer = [
  'consumers.add',
  'addresses.read',
  'addresses.add',
  'tariffs.read',
  'requests.read',
  'requests.book',
  'requests.postpone',
  'complaints.read',
  'complaints.file',
  'complaints.reply',
] as const;

const atTheDesk = [
  'consumers.read',
  'consumers.setLanguage',
  'claims.judge',
  'requests.count',
  'requests.accept',
  'requests.reject',
  'requests.assign',
  'requests.dispatch',
  'requests.deliver',
  'requests.recall',
  'requests.actOnMany',
  'requests.resendText',
  'complaints.resolve',
  'fleet.read',
  'fleet.edit',
  'reports.read',
] as const;

export const roles: Record<ActorRole, Rights> = {
  choosing: { reach: 'nothing', may: [...signedIn, 'session.chooseConsumer'] },
  unregistered: { reach: 'nothing', may: [...signedIn, 'session.chooseConsumer', 'consumers.add'] },
  consumer: {
    reach: 'own',
    side: 'consumer',
    party: 'consumer',
    may: [
      ...signedIn,
      ...forConsumer,
      'session.chooseConsumer',
      'settings.use',
      'consumers.edit',
      'consumers.delete',
      'addresses.edit',
      'requests.cancel',
      'requests.confirm',
      'requests.dispute',
      'complaints.reopen',
      'complaints.markRead',
    ],
  },
  staff: {
    reach: 'hydrant',
    side: 'staff',
    party: 'staff',
    may: [...signedIn, ...forConsumer, ...atTheDesk, 'settings.use', 'requests.makeUpLostLoad', 'complaints.markRead'],
  },
  // An admin marks no complaint as read: a look from head office must not hide from the hydrant what is new.
  admin: {
    reach: 'city',
    side: 'staff',
    party: 'admin',
    may: [
      ...signedIn,
      ...forConsumer,
      ...atTheDesk,
      'settings.use',
      'consumers.edit',
      'consumers.changeMobile',
      'consumers.unlock',
      'consumers.signOut',
      'consumers.delete',
      'claims.unlink',
      'requests.bookPastFull',
      'requests.reassign',
      'requests.close',
      'complaints.reassign',
      'complaints.close',
      'city.read',
      'city.edit',
      'register.import',
    ],
  },
  // His link opens its one trip, and no list.
  driver: { reach: 'nothing', party: 'driver', may: ['requests.deliver'] },
  command: { reach: 'city', side: 'staff', party: 'admin', may: ['requests.close'] },
  system: { reach: 'city', side: 'staff', party: 'system', may: ['requests.autoClose'] },
};

const noRights: Rights = { reach: 'nothing', may: [] };

/** A role comes from the database, which may hold one that has no row here. */
export const rightsOf = ({ role }: { role: ActorRole }): Rights => roles[role] ?? noRights;

export const may = (actor: { role: ActorRole }, permission: Permission): boolean =>
  rightsOf(actor).may.includes(permission);
