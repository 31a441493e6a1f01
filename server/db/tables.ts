import type { Generated, Kysely, Selectable } from 'kysely';
import type { Slot, Unit } from '../../domain/booking';
import type { ComplaintCategory, ComplaintStatus } from '../../domain/complaintStatus';
import type { CloseReason, Party, RequestAction, RequestStatus } from '../../domain/requestStatus';
import type { DeviceTokenInput, Link, Role, TextFault } from '../../domain/schemas/account';
import type { AuditEntry, StaffRole } from '../../domain/schemas/admin';
import type { ChangeKind } from '../../domain/schemas/changes';
import type { KeyRole } from '../../domain/schemas/keys';
import type { Message, Tariff } from '../../domain/schemas/request';
import type { FailCause, Ruling } from '../../domain/trips';
import type { Language } from '../../domain/words';
import type { BookTables } from './bookTables';

/** SQLite binds neither booleans nor dates, so flags are 0 or 1 and times are milliseconds since 1970. */
export type Flag = 0 | 1;
type Time = number;
type Json = string;
/** Starts at 1, and goes up with each change. */
type Version = Generated<number>;

export function flag(value: boolean): Flag;
export function flag(value: boolean | undefined): Flag | undefined;
export function flag(value: boolean | undefined): Flag | undefined {
  return value === undefined ? undefined : value ? 1 : 0;
}

/** The price as quoted, with the rates that Accept needs to recompute an estimate. */
interface Priced {
  consumerId: string;
  addressId: string;
  lat: number;
  lng: number;
  hydrantId: string;
  class: string;
  tankerSize: number;
  distanceKm: number;
  baseCharge: number;
  transportCharge: number;
  perKm: number;
  minKm: number;
  estimate: Flag;
}

export interface Tables extends BookTables {
  kysely_migration: { name: string };
  city: {
    id: 1;
    version: Version;
    /** Goes up with any change to the city's tables, so that each process knows to read them again. */
    revision: Generated<number>;
    /** Where the record of changes stood after the last `tanker load`. */
    loadedSeq: Generated<number>;
    name: string;
    country: string;
    timeZone: string;
    currency: string;
    unit: Unit;
    helpline: string | null;
    utility: string | null;
    languages: Json;
    classes: Json;
    bounds: Json;
  };
  places: { seq: number; text: string; lat: number; lng: number };
  zones: { id: string; version: Version; name: string; digest: string; shape: Json };
  hydrants: {
    /** Its code. */
    id: string;
    version: Version;
    name: string;
    lat: number;
    lng: number;
    active: Flag;
    /** 0 once a city file has dropped it. */
    listed: Flag;
    dailyCapacity: number;
  };
  hydrantZones: { hydrantId: string; zoneId: string };
  tariffs: Tariff & { id: string; version: Version; hydrantId: string; class: string | null; withdrawn: Flag };
  closures: { id: string; version: Version; hydrantId: string | null; from: string; to: string; notice: string };
  audit: Pick<AuditEntry, 'by' | 'kind' | 'recordId' | 'label' | 'action'> & {
    seq: Generated<number>;
    at: Time;
    staffId: string | null;
    /** As it was at the time, here and on events and complaints. */
    staffName: string | null;
    before: Json | null;
    after: Json | null;
  };
  staff: {
    id: string;
    version: Version;
    name: string;
    mobile: string;
    role: StaffRole;
    /** Only a clerk has one. */
    hydrantId: string | null;
    active: Flag;
    /** An admin's or auditor's second factor, encrypted, and the last of its steps that was used. */
    totpSecret: string | null;
    totpStep: Generated<number>;
  };
  apiKeys: { id: string; name: string; role: KeyRole; tokenHash: string; createdAt: Time };
  consumers: {
    id: string;
    version: Version;
    consumerNo: string;
    mobile: string;
    name: string;
    existingConsumerNo: string | null;
    link: Generated<Link>;
    defaultAddressId: string;
    /** 0 for a caller who has never signed in. */
    usesApp: Generated<Flag>;
    /** The class that an admin gave. */
    givenClass: string | null;
    /** The first day allowed by the ration of an account that was deleted. */
    notBefore: string | null;
    /** The reason of their last suspension, and its last day if it has one. */
    suspendedFor: string | null;
    suspendedUntil: string | null;
    createdAt: Time;
    /** From then on the row holds only its id and number. */
    deletedAt: Time | null;
  };
  /** What outlasts an account, by a keyed hash of its mobile or bill number. `date` is a ration's next day, or else the last. */
  holds: { hash: string; kind: 'ration' | 'suspension' | 'class'; date: string; class: string | null; expiresAt: Time };
  /** The utility's billing register, by the bill's consumer number. */
  register: { number: string; name: string; mobile: string | null; address: string | null; class: string | null };
  /** Imports that have saved rows, and have yet to link the consumers whom those prove. */
  unfinishedImports: { id: string; writes: number };
  /** How a file with these headers was last read, since the same file comes again each month. */
  importChoices: { headers: string; choice: Json };
  /** One for each consumer whose `link` is `claimed`, with the hydrant that hears it. */
  claims: { seq: Generated<number>; consumerId: string; hydrantId: string | null };
  addresses: {
    id: string;
    version: Version;
    consumerId: string;
    label: string;
    text: string;
    lat: number;
    lng: number;
  };
  codes: {
    seq: Generated<number>;
    mobile: string;
    /** The hash of a known device's key, or one of the marks in auth/. */
    device: string;
    hash: string;
    ip: string;
    registered: Flag;
    state: 'live' | 'void' | 'failed';
    /** The provider never answered, so the text may have gone out. */
    timedOut: Generated<Flag>;
    createdAt: Time;
  };
  /** One row a wrong guess. Its owner is a mobile, or a request's id. With no `expiresAt`, it counts for good. */
  guesses: { owner: string; secret: string; valueHash: string; expiresAt: Time | null };
  /** Of sign-in, after too many wrong codes. */
  locks: { mobile: string; device: string; at: Time; lockedUntil: Time };
  /** The consumers and register rows that an account has lately found by number. */
  lookUps: { account: string; found: string; at: Time };
  /** The links that an admin has undone. `mobile` is the row's, where that is what had proved the link. */
  unlinks: { number: string; consumerId: string; mobile: string | null };
  devices: { mobile: string; hash: string; expiresAt: Time };
  /** Hashes of an Idempotency-Key and of what was sent with it. */
  writeKeys: { id: string; digest: string; recordId: string; createdAt: Time };
  /** Written by triggers, but for the row that opens it and for what time alone changes. */
  changes: {
    position: Generated<number>;
    kind: ChangeKind;
    id: string;
    consumerId: string | null;
    hydrantId: string | null;
  };
  sessions: {
    tokenHash: string;
    role: Role;
    mobile: string;
    consumerId: string | null;
    staffId: string | null;
    hydrantId: string | null;
    /** The row of the register that it chose, and has yet to register. */
    registerNo: string | null;
    /** The consumers' ids and the rows' numbers that it had open before its present one. */
    opened: Generated<Json>;
    pushToken: string | null;
    platform: DeviceTokenInput['platform'] | null;
    expiresAt: Time;
  };
  tankers: {
    id: string;
    version: Version;
    hydrantId: string;
    plateNo: string;
    plateKey: string;
    owner: string | null;
    trackerId: string | null;
    phoneSecretHash: string | null;
    /** Its usual driver. */
    driverId: string | null;
    size: number;
    active: Flag;
  };
  /** Apart from `tankers`, whose every change wakes the desks. */
  trackers: { tankerId: string; reportedAt: Time };
  /** One for each trip that is out, with its newest fix. It is deleted when the trip ends. */
  tracks: Record<'lat' | 'lng' | 'at' | 'nearestMetres', number | null> & {
    requestSeq: number;
    tankerId: string | null;
    leftAt: Time;
    /** The first and last moment of each long silence, which a late fix may yet fill. */
    silences: Generated<Json>;
    toldNear: Generated<Flag>;
  };
  drivers: {
    id: string;
    version: Version;
    hydrantId: string;
    name: string;
    phone: string;
    language: Language | null;
    active: Flag;
  };
  quotes: Priced & { id: string; expiresAt: Time };
  requests: Priced & {
    seq: Generated<number>;
    id: string;
    version: Version;
    quoteId: string;
    addressSnapshot: string;
    preferredDate: string;
    slot: Slot;
    note: string;
    status: RequestStatus;
    tankerId: string | null;
    driverId: string | null;
    driverName: string | null;
    driverPhone: string | null;
    plateNo: string | null;
    /** Why staff rejected it or an admin closed it. */
    reason: string | null;
    complaintId: string | null;
    createdAt: Time;
    acceptedAt: Time | null;
    dispatchedAt: Time | null;
    deliveredAt: Time | null;
    closedAt: Time | null;
    closeReason: CloseReason | null;
    unreached: Generated<Flag>;
    deliveryCode: string | null;
    proven: Generated<Flag>;
    /** Of the token in its driver's link. */
    tripHash: string | null;
    toldLate: Generated<Flag>;
    reassigned: Generated<Flag>;
    urgent: Generated<Flag>;
    confirmedByStaff: Generated<Flag>;
    codeLocked: Generated<Flag>;
    /** Of its last trip. */
    failCause: FailCause | null;
    ruling: Ruling | null;
  };
  /** An entry is deleted when it is booked, lapses or leaves. */
  waitlist: Priced & {
    seq: Generated<number>;
    id: string;
    quoteId: string;
    addressSnapshot: string;
    reassigned: Generated<Flag>;
    slot: Slot;
    note: string;
    /** Its consumer's ration, so that the list can be searched for who may take a day. Each is empty where there is none. */
    lastTripOn: string;
    notBefore: string;
    createdAt: Time;
  };
  /** `sentLate` counts the requests of earlier days that left on this one. */
  dayLoads: { hydrantId: string; date: string; booked: number; sentLate: Generated<number> };
  events: {
    seq: Generated<number>;
    requestSeq: number;
    at: Time;
    action: RequestAction | 'book';
    by: Party;
    staffId: string | null;
    staffName: string | null;
    /** Null where there are none, and on events from 0.1.0. */
    details: Json | null;
  };
  messages: Pick<Message, 'status' | 'attempts'> & {
    seq: Generated<number>;
    id: string;
    channel: 'text' | 'push';
    /** The id of the record that it is about. */
    subject: string;
    /** A text's mobile, or the `tokenHash` of a push's session. */
    to: string;
    kind: Message['kind'] | 'open' | 'reply' | 'resolved' | 'account' | 'push';
    /** A text's words, or a push as JSON. Once it is old, this and `to` are empty. */
    body: string;
    forDriver: Generated<Flag>;
    superseded: Flag;
    delivery: Generated<Message['delivery']>;
    /** The highest goes first. */
    priority: number;
    /** How many times the same words have been sent again after an outage. */
    resends: Generated<number>;
    /** Null for what an earlier release had finished with. It is still to come for one that waits for the morning. */
    queuedAt: Time | null;
    /** When the next attempt may start. Null where none is to come. */
    dueAt: Time | null;
    /** When to ask whether a sent text was delivered, or to send a failed one again. */
    followUpAt: Time | null;
    firstTriedAt: Time | null;
    sentAt: Time | null;
  };
  textTrouble: {
    id: 1;
    cause: TextFault;
    since: Time;
    /** Where the provider takes texts and refuses them in its logs: when it took the newest of those. */
    lastRefusedSentAt: Time | null;
  };
  /** When any process last did a job that must not be done too often. */
  jobTurns: { job: 'deliveries' | 'probe' | 'deadlines'; takenAt: Time };
  preferences: Record<'pushRequests' | 'pushComplaints' | 'optionalTexts', Generated<Flag>> & {
    /** A consumer's id, or a member of staff's. */
    ownerId: string;
    language: Language | null;
  };
  complaints: {
    seq: Generated<number>;
    id: string;
    version: Version;
    consumerId: string;
    requestSeq: number | null;
    hydrantId: string;
    category: ComplaintCategory;
    text: string;
    /** `closed` is stored only by an admin. Otherwise it follows from `resolvedAt` and the clock. */
    status: ComplaintStatus;
    fromDispute: Flag;
    /** That of its request's last trip, when it was filed. */
    driverId: string | null;
    /** Who filed it for a caller. */
    staffId: string | null;
    staffName: string | null;
    createdAt: Time;
    resolvedAt: Time | null;
    reopenedAt: Time | null;
    /** The last version that each side has read. */
    readByConsumer: Generated<number>;
    readByStaff: Generated<number>;
  };
  replies: {
    seq: Generated<number>;
    complaintSeq: number;
    /** The version of the complaint that it made. */
    version: number;
    by: 'consumer' | 'staff';
    staffId: string | null;
    /** Who wrote down a caller's words. */
    takenBy: string | null;
    text: string;
    at: Time;
  };
}

/** A transaction. Inside one use only its handle: the outer one hangs on SQLite. */
export type Db = Kysely<Tables>;
export type Reader = Pick<Db, 'selectFrom' | 'selectNoFrom' | 'introspection'>;
export type Row<Name extends keyof Tables> = Selectable<Tables[Name]>;
