import { z } from 'zod';
import { fields } from '../fields';
import { Id, numeric, optional, patchOf, Point, Timestamp, typed, Version } from './common';

export const Role = z.enum(['consumer', 'staff', 'admin', 'unregistered']);
export type Role = z.infer<typeof Role>;

export const CodeInput = z.object({
  mobile: typed(fields.mobile),
  deviceKey: optional(z.string().max(100)).describe("From this device's last sign-in."),
});
export type CodeInput = z.infer<typeof CodeInput>;
export const VerifyInput = CodeInput.extend({
  code: typed(fields.code),
  totp: optional(typed(fields.totp)).describe("An admin's second factor."),
});
export type VerifyInput = z.infer<typeof VerifyInput>;

export const SignIn = z.object({
  token: z.string(),
  matches: z.array(z.object({ consumerNo: z.string() })),
  role: Role,
  deviceKey: z.string().describe('Keep it through sign-out, and send it in both sign-in calls.'),
});
export type SignIn = z.infer<typeof SignIn>;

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
});
export type RegisterInput = z.infer<typeof RegisterInput>;

export const ConsumerPatch = patchOf(z.object({ name: typed(fields.name), defaultAddressId: Id }));
export type ConsumerPatch = z.infer<typeof ConsumerPatch>;

/** What staff see of a consumer. */
export const ConsumerContact = z.object({
  name: z.string(),
  consumerNo: z.string(),
  mobile: z.string(),
  existingConsumerNo: z.string().nullable().describe('Typed by the consumer and never verified.'),
});
export type ConsumerContact = z.infer<typeof ConsumerContact>;

export const Consumer = ConsumerContact.extend({
  id: z.string(),
  version: Version,
  defaultAddressId: z.string(),
  createdAt: Timestamp,
});
export type Consumer = z.infer<typeof Consumer>;

export const HydrantRef = z.object({ id: z.string(), name: z.string() });

export const Me = z.object({
  role: Role,
  consumer: Consumer.optional(),
  staff: z
    .object({ id: z.string(), name: z.string(), hydrant: HydrantRef.optional().describe('An admin has none.') })
    .optional(),
});
export type Me = z.infer<typeof Me>;
