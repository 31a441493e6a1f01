import type { Generated, Kysely, Selectable } from 'kysely';
import type { Slot, TankerSize } from '../../domain/booking';
import type { ComplaintCategory, ComplaintStatus } from '../../domain/complaintStatus';
import type { CloseReason, Party, RequestAction, RequestStatus } from '../../domain/requestStatus';
import type { Message } from '../../domain/schemas/request';

/** SQLite binds neither booleans nor dates, so flags are 0 or 1 and times are milliseconds since 1970. */
export type Flag = 0 | 1;
type Time = number;
type Json = string;

export const flag = (value: boolean): Flag => (value ? 1 : 0);

/** The price as quoted, with the rates that Accept needs to recompute an estimate. */
interface Priced {
  consumerId: string;
  addressId: string;
  lat: number;
  lng: number;
  hydrantId: string;
  tankerSize: TankerSize;
  distanceKm: number;
  baseCharge: number;
  transportCharge: number;
  perKm: number;
  minKm: number;
  estimate: Flag;
}

export interface Tables {
  city: { id: 1; version: string; document: Json };
  hydrants: {
    /** The `code` of the city file. */
    id: string;
    name: string;
    lat: number;
    lng: number;
    zone: string | null;
    active: Flag;
    /** Whether the present city file names it. */
    listed: Flag;
    dailyCapacity: number;
    tariffs: Json;
  };
  staff: { mobile: string; name: string; hydrantId: string; active: Flag };
  consumers: {
    id: string;
    consumerNo: string;
    mobile: string;
    name: string;
    existingConsumerNo: string | null;
    defaultAddressId: string;
    createdAt: Time;
  };
  addresses: { id: string; consumerId: string; label: string; text: string; lat: number; lng: number };
  codes: {
    seq: Generated<number>;
    mobile: string;
    hash: string;
    ip: string;
    registered: Flag;
    state: 'live' | 'void' | 'failed';
    createdAt: Time;
  };
  wrongGuesses: { mobile: string; count: number; lockedAt: Time; lockedUntil: Time };
  sessions: { tokenHash: string; mobile: string; consumerId: string | null; hydrantId: string | null; expiresAt: Time };
  tankers: { id: string; hydrantId: string; plateNo: string; plateKey: string; size: TankerSize; active: Flag };
  drivers: { id: string; hydrantId: string; name: string; phone: string; active: Flag };
  quotes: Priced & { id: string; expiresAt: Time };
  requests: Priced & {
    seq: Generated<number>;
    id: string;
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
    /** Why staff rejected it or the operator closed it. */
    reason: string | null;
    complaintId: string | null;
    createdAt: Time;
    acceptedAt: Time | null;
    dispatchedAt: Time | null;
    deliveredAt: Time | null;
    closedAt: Time | null;
    closeReason: CloseReason | null;
  };
  dayLoads: { hydrantId: string; date: string; booked: number };
  events: {
    seq: Generated<number>;
    requestSeq: number;
    at: Time;
    action: RequestAction;
    by: Party;
    staffMobile: string | null;
  };
  messages: Message & {
    seq: Generated<number>;
    id: string;
    requestSeq: number;
    to: string;
    body: string;
    superseded: Flag;
    /** When the next attempt may start. Null once the text is sent, failed or dropped. */
    dueAt: Time | null;
    firstTriedAt: Time | null;
    sentAt: Time | null;
  };
  complaints: {
    seq: Generated<number>;
    id: string;
    consumerId: string;
    requestSeq: number | null;
    hydrantId: string;
    category: ComplaintCategory;
    text: string;
    /** `closed` is never stored: it follows from `resolvedAt` and the clock. */
    status: Exclude<ComplaintStatus, 'closed'>;
    fromDispute: Flag;
    idempotencyKey: string | null;
    createdAt: Time;
    resolvedAt: Time | null;
    reopenedAt: Time | null;
  };
  replies: {
    seq: Generated<number>;
    complaintSeq: number;
    by: 'consumer' | 'staff';
    staffMobile: string | null;
    text: string;
    idempotencyKey: string | null;
    at: Time;
  };
}

/** The database or a transaction. Inside a transaction use only its handle: the outer one hangs on SQLite. */
export type Db = Kysely<Tables>;
export type Row<Name extends keyof Tables> = Selectable<Tables[Name]>;
