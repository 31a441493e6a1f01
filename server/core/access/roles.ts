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
  | `consumers.${'setClass' | 'suspend'}`
  | `claims.${'judge' | 'unlink'}`
  | `addresses.${'read' | 'add' | 'edit'}`
  | `requests.${'read' | 'book' | 'bookAnyway' | 'makeUpLostLoad' | 'count' | 'actOnMany' | 'resendText'}`
  | 'waitlist.move'
  | `complaints.${'read' | 'file' | 'markRead'}`
  | `fleet.${'read' | 'edit' | 'lend'}`
  | 'reports.read'
  | `cash.${'read' | 'take'}`
  | `flags.${'read' | 'review'}`
  | 'positions.send'
  | 'metrics.read'
  | `city.${'read' | 'edit'}`
  | 'register.import';

export interface Rights {
  /** Whose records it sees. With `callers`, anyone's in the city, but one consumer's at a time. */
  reach: 'own' | 'hydrant' | 'callers' | 'city' | 'nothing';
  /** Staff's side sees who the consumer is, the crew before it leaves, and what became of texts. */
  side?: 'consumer' | 'staff';
  /** Who a request's history says that it was. */
  party?: Party;
  /** It signs in with an authenticator app too, and for a short while. */
  hasSecondFactor?: true;
  may: readonly Permission[];
}

const signedIn = ['session.use', 'places.search'] as const;

const readOwn = ['addresses.read', 'tariffs.read', 'requests.read', 'complaints.read'] as const;
const readAtDesk = ['consumers.read', 'requests.count', 'fleet.read', 'reports.read', 'cash.read'] as const;
const readAsAdmin = [...readOwn, ...readAtDesk, 'city.read', 'flags.read', 'metrics.read'] as const;

/** What a consumer does for themselves, and staff for a caller. */
const forConsumer = [
  ...readOwn,
  'settings.use',
  'consumers.add',
  'addresses.add',
  'addresses.edit',
  'requests.book',
  'requests.postpone',
  'requests.correct',
  'requests.cancel',
  'requests.confirm',
  'requests.dispute',
  'complaints.file',
  'complaints.reply',
  'complaints.reopen',
] as const;

const onThePhone = [
  ...forConsumer,
  'consumers.read',
  'consumers.setLanguage',
  'claims.judge',
  'requests.makeUpLostLoad',
  'requests.resendText',
] as const;

const atTheDesk = [
  ...onThePhone,
  ...readAtDesk,
  'requests.accept',
  'requests.reject',
  'requests.assign',
  'requests.dispatch',
  'requests.deliver',
  'requests.fail',
  'requests.recall',
  'requests.actOnMany',
  'complaints.resolve',
  'fleet.edit',
  'cash.take',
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
      'consumers.edit',
      'consumers.delete',
      'complaints.markRead',
    ],
  },
  agent: { reach: 'callers', side: 'staff', party: 'staff', may: [...signedIn, ...onThePhone] },
  staff: { reach: 'hydrant', side: 'staff', party: 'staff', may: [...signedIn, ...atTheDesk, 'complaints.markRead'] },
  auditor: { reach: 'city', side: 'staff', hasSecondFactor: true, may: [...signedIn, ...readAsAdmin, 'settings.use'] },
  // An admin marks no complaint as read: a look from head office must not hide from the hydrant what is new.
  admin: {
    reach: 'city',
    side: 'staff',
    party: 'admin',
    hasSecondFactor: true,
    may: [
      ...signedIn,
      ...atTheDesk,
      ...readAsAdmin,
      'consumers.edit',
      'consumers.changeMobile',
      'consumers.unlock',
      'consumers.signOut',
      'consumers.delete',
      'consumers.setClass',
      'consumers.suspend',
      'claims.unlink',
      'requests.bookAnyway',
      'requests.urgent',
      'waitlist.move',
      'fleet.lend',
      'requests.reassign',
      'requests.close',
      'requests.rule',
      'flags.review',
      'complaints.reassign',
      'complaints.close',
      'city.edit',
      'register.import',
    ],
  },
  tracker: { reach: 'nothing', may: ['positions.send'] },
  // His link opens its one trip, and no list.
  driver: { reach: 'nothing', party: 'driver', may: ['requests.deliver', 'requests.fail'] },
  command: { reach: 'city', side: 'staff', party: 'admin', may: ['requests.close'] },
  system: { reach: 'city', side: 'staff', party: 'system', may: ['requests.autoClose'] },
};

const noRights: Rights = { reach: 'nothing', may: [] };

/** A role comes from the database, which may hold one that has no row here. */
export const rightsOf = ({ role }: { role: ActorRole }): Rights => roles[role] ?? noRights;

export const may = (actor: { role: ActorRole }, permission: Permission): boolean =>
  rightsOf(actor).may.includes(permission);
