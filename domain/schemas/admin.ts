// What only an admin reads and writes.
import * as z from 'zod';
import { units } from '../booking';
import { fields } from '../fields';
import { limits } from '../limits';
import { Languages, type Bounds } from './city';
import {
  CalendarDate,
  Id,
  ListQuery,
  numeric,
  optional,
  patchOf,
  Point,
  Seen,
  Size,
  Timestamp,
  typed,
  Version,
} from './common';
import { Demand } from './report';
import { Charge, Tariff } from './request';

const record = { id: z.string(), version: Version };
const whole = numeric(z.int('Enter a whole number.').min(0, 'It must not be negative.').max(1e9, 'That is too large.'));
const km = numeric(z.number('Enter a distance.').min(0, 'It must not be negative.').max(10_000, 'That is too large.'));
const degrees = (most: number) => numeric(z.number('Set the pin on the map.').min(-most).max(most));
export const PinInput = z.object({ lat: degrees(90), lng: degrees(180) });

const notDays = `Enter 0 to ${limits.holdDays} days.`;
export const DaysBetween = z.int(notDays).min(0, notDays).max(limits.holdDays, notDays);

const ClassInput = z.object({
  code: typed(fields.classCode),
  name: typed(fields.name),
  daysBetween: optional(numeric(DaysBetween)),
  urgent: optional(z.boolean()),
});
export type ClassInput = z.infer<typeof ClassInput>;

export const DetailsPatch = patchOf(
  z.object({
    name: typed(fields.name),
    timeZone: typed(fields.timeZone),
    currency: typed(fields.currency),
    unit: z.enum(units),
    helpline: typed(fields.helpline).nullable(),
    utility: typed(fields.utility).nullable(),
    languages: Languages,
    classes: z.array(ClassInput).describe('The whole list. The first is the default.'),
    bounds: z.object({
      south: degrees(90),
      west: degrees(180),
      north: degrees(90),
      east: degrees(180),
    }) as z.ZodType<Bounds>,
  }),
);
export type DetailsPatch = z.infer<typeof DetailsPatch>;

export const HydrantInput = z.object({
  code: typed(fields.hydrantCode),
  name: typed(fields.name),
  ...PinInput.shape,
  zoneIds: z.array(Id),
  dailyCapacity: whole,
  active: z.boolean().optional(),
});
export type HydrantInput = z.infer<typeof HydrantInput>;
export const HydrantPatch = patchOf(HydrantInput);
export type HydrantPatch = z.infer<typeof HydrantPatch>;

export const Hydrant = Point.extend({
  ...record,
  code: z.string(),
  name: z.string(),
  zoneIds: z.array(z.string()),
  dailyCapacity: z.int(),
  active: z.boolean(),
});
export type Hydrant = z.infer<typeof Hydrant>;

export const Coverage = z.object({
  zones: z.array(z.string()),
  hydrant: z.string().optional(),
  notServed: z.string().optional().describe('What a resident there is told, where no hydrant serves it.'),
  prices: z.array(Charge.extend({ tankerSize: z.int(), isTooFar: z.boolean() })),
});
export type Coverage = z.infer<typeof Coverage>;

export const TariffInput = Seen.extend({
  id: optional(Id).describe(
    'A scheduled tariff that moves to this hydrant, size, class and day. `version` is then its own.',
  ),
  hydrantId: Id,
  tankerSize: numeric(Size),
  class: optional(typed(fields.classCode)).describe('With none, it serves each class that has no tariff of its own.'),
  effectiveFrom: CalendarDate,
  baseCharge: optional(whole),
  perKm: optional(whole),
  minKm: optional(km),
  maxKm: optional(km),
  withdrawn: z.boolean().optional().describe('The size is not offered from that date. It needs no prices.'),
});
export type TariffInput = z.infer<typeof TariffInput>;

export const StoredTariff = Tariff.extend({
  ...record,
  hydrantId: z.string(),
  class: z.string().nullable(),
  withdrawn: z.boolean(),
  state: z.enum(['in_force', 'scheduled', 'past']),
});
export type StoredTariff = z.infer<typeof StoredTariff>;

export const ClosureInput = z.object({
  hydrantId: optional(Id).describe('With none, every hydrant closes.'),
  from: CalendarDate,
  to: CalendarDate,
  notice: typed(fields.notice),
});
export type ClosureInput = z.infer<typeof ClosureInput>;

export const Closure = z.object({
  ...record,
  hydrantId: z.string().nullable(),
  from: CalendarDate,
  to: CalendarDate,
  notice: z.string(),
});
export type Closure = z.infer<typeof Closure>;

export const StaffRole = z.enum(['staff', 'agent', 'auditor', 'admin']);
export type StaffRole = z.infer<typeof StaffRole>;

export const StaffInput = z.object({
  name: typed(fields.name),
  mobile: typed(fields.mobile),
  role: StaffRole,
  hydrantId: optional(Id),
  active: z.boolean().optional(),
});
export type StaffInput = z.infer<typeof StaffInput>;

export const StaffPatch = patchOf(StaffInput).extend({
  resetTotp: z.boolean().optional().describe('Gives an admin or auditor a new second factor.'),
});
export type StaffPatch = z.infer<typeof StaffPatch>;

export const StaffMember = z.object({
  ...record,
  name: z.string(),
  mobile: z.string(),
  role: StaffRole,
  hydrantId: z.string().nullable(),
  active: z.boolean(),
  totpUri: z.string().optional().describe('A new second factor. It is shown this once.'),
});
export type StaffMember = z.infer<typeof StaffMember>;

export const MobileQuery = z.object({ mobile: typed(fields.mobile) });

export const MobileHolders = z.object({
  mobile: z.string().describe('As it would be stored.'),
  residents: z
    .array(z.object({ id: z.string().nullable(), name: z.string(), number: z.string() }))
    .describe('Its consumers, and its rows of the register that have no account, whose `id` is null.'),
});
export type MobileHolders = z.infer<typeof MobileHolders>;

export const HydrantLoad = z.object({
  id: z.string(),
  name: z.string(),
  active: z.boolean(),
  isClosedToday: z.boolean(),
  dailyCapacity: z.int(),
  bookedToday: z.int(),
  openRequests: z.int(),
  lateRequests: z.int(),
  ...Demand.shape,
  disputes: z.int().describe('Among the trips of the last 7 days, today included.'),
  disputesToRule: z.int(),
  outLong: z.int().describe('Tankers that have been out for over 6 hours.'),
  newFlags: z.int().describe('Those that nobody has looked into.'),
  cashOutstanding: z.int().describe('What its drivers have yet to hand in.'),
  openComplaints: z.int(),
  reopenedComplaints: z.int().describe('Those of the open ones that a consumer has reopened.'),
  missing: z.array(z.enum(['tariff', 'clerk', 'tanker'])).describe('What it needs for a delivery, and lacks.'),
});
export type HydrantLoad = z.infer<typeof HydrantLoad>;

const Values = z.record(z.string(), z.unknown()).nullable();

export const AuditEntry = z.object({
  ...record,
  at: Timestamp,
  by: z.enum([...StaffRole.options, 'command']),
  staffName: z.string().nullable(),
  kind: z.enum([
    'city',
    'hydrant',
    'zone',
    'tariff',
    'closure',
    'staff',
    'tanker',
    'driver',
    'request',
    'complaint',
    'signIn',
    'consumer',
    'register',
    'key',
    'cash',
  ]),
  recordId: z.string(),
  label: z.string(),
  action: z.string().describe('add, change, remove, or what was done to a request, a complaint or a sign-in.'),
  before: Values,
  after: Values,
  names: z.record(z.string(), z.string()).describe('The names of the hydrants, zones and drivers whose ids it holds.'),
});
export type AuditEntry = z.infer<typeof AuditEntry>;

export const AuditQuery = ListQuery.extend({ kind: optional(AuditEntry.shape.kind) });
export type AuditQuery = z.infer<typeof AuditQuery>;

const tooMany = `Act on 1 to ${limits.bulkRequests} requests at a time.`;

export const BulkInput = z.looseObject({
  action: z.enum(['accept', 'reject', 'postpone', 'reassign', 'close']),
  ids: z.array(Id).min(1, tooMany).max(limits.bulkRequests, tooMany),
  versions: z.array(z.int()).optional().describe('The version that was seen of each, in the same order.'),
});
export type BulkInput = z.infer<typeof BulkInput>;

export const BulkResult = z.object({
  done: z.array(z.string()),
  refused: z.array(z.object({ id: z.string(), code: z.string(), message: z.string() })),
});
export type BulkResult = z.infer<typeof BulkResult>;
