import * as z from 'zod';
import { fields } from '../fields';
import { languages } from '../words';
import {
  CalendarDate,
  Id,
  ListQuery,
  numeric,
  optional,
  patchOf,
  Point,
  rankedPageOf,
  Seen,
  Timestamp,
  typed,
  Version,
} from './common';
import { WaitlistEntry } from './waitlist';

export const Role = z.enum(['consumer', 'staff', 'agent', 'auditor', 'admin', 'tracker', 'unregistered', 'choosing']);
export type Role = z.infer<typeof Role>;

export const CodeInput = z.object({
  mobile: typed(fields.mobile),
  deviceKey: optional(z.string().max(100)).describe("From this device's last sign-in."),
});
export type CodeInput = z.infer<typeof CodeInput>;
export const VerifyInput = CodeInput.extend({
  code: typed(fields.code),
  totp: optional(typed(fields.totp)).describe("An admin's or auditor's second factor."),
  retryKey: optional(z.string().min(20).max(100)).describe(
    'Random, and kept to itself by the sender. The same code with the same key gives the same session again.',
  ),
});
export type VerifyInput = z.infer<typeof VerifyInput>;

export const Match = z.object({ consumerNo: z.string().describe('Of several, only its last two characters.') });
export type Match = z.infer<typeof Match>;

export const Opened = z.object({
  match: z.int().describe('Its place in `matches`, from 0.'),
  consumerNo: z.string().describe('Whole. Sending it to /auth/choose costs no try.'),
  isCurrent: z.boolean(),
});
export type Opened = z.infer<typeof Opened>;

export const SignOutInput = z.object({
  everywhere: z.boolean().optional().describe("Ends all of this mobile's sessions, and forgets its known devices."),
});

export const SignIn = z.object({
  token: z.string(),
  matches: z.array(Match),
  role: Role,
  deviceKey: z.string().describe('Keep it through sign-out, and send it in both sign-in calls.'),
});
export type SignIn = z.infer<typeof SignIn>;

export const ChooseInput = z.object({ consumerNo: typed(fields.consumerNo).describe("Ours, or the bill's.") });

export const ForConsumer = z.object({ consumerId: optional(Id).describe('Staff and admins must give it.') });

const noPin = 'Set the pin on the map.';
export const AddressInput = z.object({
  label: typed(fields.label),
  text: typed(fields.address),
  lat: numeric(z.number(noPin).min(-90, noPin).max(90, noPin)),
  lng: numeric(z.number(noPin).min(-180, noPin).max(180, noPin)),
});
export type AddressInput = z.infer<typeof AddressInput>;

export const AddressPatch = patchOf(AddressInput);
export type AddressPatch = z.infer<typeof AddressPatch>;

export const Address = Point.extend({
  id: z.string(),
  version: Version,
  consumerId: z.string(),
  label: z.string(),
  text: z.string(),
  zoneId: z.string().nullable(),
});
export type Address = z.infer<typeof Address>;

export const RegisterInput = z.object({
  name: typed(fields.name),
  existingConsumerNo: optional(typed(fields.existingConsumerNo)),
  address: AddressInput,
  language: optional(z.enum(languages)).describe('Of their texts and pushes.'),
  mobile: optional(typed(fields.mobile)).describe("A caller's. Staff and admins must give it."),
});
export type RegisterInput = z.infer<typeof RegisterInput>;

export const ConsumerPatch = patchOf(
  z.object({
    name: typed(fields.name),
    defaultAddressId: Id,
    existingConsumerNo: typed(fields.existingConsumerNo).nullable(),
    mobile: typed(fields.mobile).describe('Only an admin changes it.'),
    class: typed(fields.classCode).nullable().describe('Only an admin gives one. Null undoes that.'),
  }),
);
export type ConsumerPatch = z.infer<typeof ConsumerPatch>;

export const Link = z.enum(['none', 'claimed', 'verified']);
export type Link = z.infer<typeof Link>;

/** What staff see of a consumer. The name and mobile of one who was deleted are empty. */
export const ConsumerContact = z.object({
  name: z.string(),
  consumerNo: z.string(),
  mobile: z.string(),
  existingConsumerNo: z.string().nullable().describe("The bill's number. With a `link` of none, it was refused."),
  link: Link,
});
export type ConsumerContact = z.infer<typeof ConsumerContact>;

export const Consumer = ConsumerContact.extend({
  id: z.string(),
  version: Version,
  defaultAddressId: z.string(),
  class: z.string(),
  createdAt: Timestamp,
});
export type Consumer = z.infer<typeof Consumer>;

export const RegisterRow = z.object({
  number: z.string(),
  name: z.string(),
  mobile: z.string().nullable(),
  address: z.string().nullable(),
});
export type RegisterRow = z.infer<typeof RegisterRow>;

export const SuspensionInput = Seen.extend({
  reason: typed(fields.reason),
  until: optional(CalendarDate).describe('Its last day. With none, it lasts until it is lifted.'),
});
export type SuspensionInput = z.infer<typeof SuspensionInput>;

export const Suspension = z.object({
  reason: z.string().describe('Empty where it comes from an account that was deleted.'),
  until: CalendarDate.nullable(),
});
export type Suspension = z.infer<typeof Suspension>;

/** What stands between a consumer and their next booking. */
export const Entitlement = z.object({
  nextDate: CalendarDate.nullable().describe('The first day that their ration allows, while that is still to come.'),
  suspension: Suspension.nullable(),
  waiting: WaitlistEntry.nullable(),
});
export type Entitlement = z.infer<typeof Entitlement>;

export const ConsumerRecord = Consumer.extend({
  ...Entitlement.shape,
  givenClass: z.string().nullable().describe('The one that an admin gave.'),
  usesApp: z.boolean().describe('False for a caller who has never signed in.'),
  language: z.enum(languages),
  isDeleted: z.boolean(),
  isLocked: z.boolean().describe('Wrong codes or consumer numbers have locked their mobile on some device.'),
  row: RegisterRow.extend({ isTaken: z.boolean().describe('Another consumer is linked to it.') })
    .nullable()
    .describe("The register's row for `existingConsumerNo`."),
  mayJudge: z.boolean().describe("They have a claim, and it is the caller's to approve or refuse."),
  mayBookAnyway: z.boolean(),
  openRequest: z
    .object({ requestNo: z.string(), id: z.string().nullable().describe("Null for another hydrant's.") })
    .nullable(),
});
export type ConsumerRecord = z.infer<typeof ConsumerRecord>;

export const ConsumerQuery = ListQuery.extend({
  link: optional(z.literal('claimed')).describe('Lists the claims that wait, oldest first. Otherwise `q` is needed.'),
});
export type ConsumerQuery = z.infer<typeof ConsumerQuery>;

export const ConsumerPage = rankedPageOf(ConsumerRecord).extend({
  rows: z.array(RegisterRow).describe("The register's rows that `q` finds, and that no consumer is linked to."),
});
export type ConsumerPage = z.infer<typeof ConsumerPage>;

export const LanguageInput = z.object({ language: z.enum(languages) });

export const LinkInput = Seen.extend({ approve: z.boolean() });
export type LinkInput = z.infer<typeof LinkInput>;

export const HydrantRef = z.object({ id: z.string(), name: z.string() });

export const textFaults = ['credit', 'sender', 'key', 'busy', 'unreachable', 'provider'] as const;
export type TextFault = (typeof textFaults)[number];

export const Me = z.object({
  role: Role,
  newComplaints: z.int().optional().describe('How many complaints hold something that this side has not read.'),
  hasTrackers: z.literal(true).optional().describe('For staff, once any tanker of theirs has reported.'),
  textTrouble: z
    .object({ cause: z.enum(textFaults), since: Timestamp })
    .optional()
    .describe('For staff and admins, while the provider is taking no texts.'),
  consumer: Consumer.optional(),
  ...Entitlement.partial().shape,
  matches: z.array(Match).optional().describe('Where the mobile has several.'),
  opened: z.array(Opened).optional().describe('Those of `matches` that this session has had open.'),
  row: RegisterRow.optional().describe('The row that registering will link.'),
  staff: z
    .object({ id: z.string(), name: z.string(), hydrant: HydrantRef.optional().describe('Only a clerk has one.') })
    .optional(),
});
export type Me = z.infer<typeof Me>;

export const Preferences = z.object({
  pushRequests: z.boolean(),
  pushComplaints: z.boolean(),
  optionalTexts: z.boolean().describe('Those about a closed or cancelled request, and about a complaint.'),
  language: z.enum(languages),
});
export type Preferences = z.infer<typeof Preferences>;

const notAToken = 'A push token is 1 to 1,000 printable characters, with no space.';
export const DeviceTokenInput = z.object({
  token: z.string().regex(/^[!-~]{1,1000}$/, notAToken),
  platform: z.enum(['android', 'ios']),
});
export type DeviceTokenInput = z.infer<typeof DeviceTokenInput>;
