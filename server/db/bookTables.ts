// The tables that reports read. Each keeps names as they were at the time. Times are milliseconds since 1970.
import type { Generated } from 'kysely';
import type { CashEntry } from '../../domain/schemas/cash';
import type { FlagKind, Ruling, TripCause, TripOutcome } from '../../domain/trips';

type Optional<Name extends string> = Record<Name, string | null>;

export interface BookTables {
  /** Stored in the order of hydrant and time, so that a month is read in one sweep. */
  trips: Optional<'driverId' | 'driverName' | 'tankerId' | 'plateNo' | 'owner' | 'clerkId' | 'clerkName'> & {
    /** That of the event which sent it. */
    seq: number;
    requestSeq: number;
    hydrantId: string;
    consumerId: string;
    class: string;
    tankerSize: number;
    lat: number;
    lng: number;
    leftAt: number;
    /** When it ended, or while it is out, when it left. */
    at: number;
    /** Null while it is out. */
    outcome: TripOutcome | null;
    cause: TripCause | null;
    enderId: string | null;
    /** A member of staff's name, or else the party. */
    endedBy: string | null;
    proven: Generated<0 | 1>;
    disputed: Generated<0 | 1>;
    ruling: Ruling | null;
    price: number;
    /** What it charged at `at`, and what was added to that at `adjustedAt`. Neither changes once it is set. */
    charge: Generated<number>;
    adjustment: Generated<number>;
    adjustedAt: number | null;
    /** From booking to delivery. Null unless it is delivered. */
    took: number | null;
    nearestMetres: number | null;
  };
  /** A driver's link, for some days after it stopped working. */
  endedLinks: { hash: string; requestSeq: number; outcome: TripOutcome; driverId: string | null; expiresAt: number };
  /** Rows are only ever added. */
  ledger: {
    seq: Generated<number>;
    /** Of a hand-in or a reversal. */
    id: string | null;
    at: number;
    hydrantId: string;
    driverId: string;
    kind: CashEntry['kind'];
    /** What it adds to the driver's balance. */
    owed: number;
    requestSeq: number | null;
    staffName: string | null;
    note: Generated<string>;
    /** The `seq` of the hand-in that it undoes. */
    reverses: number | null;
  };
  /** The sum of a driver's ledger at one hydrant, so that a day's cash is found without reading every earlier day. */
  balances: { hydrantId: string; driverId: string; balance: number };
  flags: Optional<'staffId' | 'staffName' | 'driverId' | 'driverName' | 'reason' | 'reviewedBy' | 'note'> & {
    seq: Generated<number>;
    kind: FlagKind;
    tripSeq: number;
    requestSeq: number;
    at: number;
    hydrantId: string;
    passed: number | null;
    reviewedAt: number | null;
  };
}
