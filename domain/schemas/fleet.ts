import * as z from 'zod';
import { fields } from '../fields';
import { languages } from '../words';
import { Id, numeric, optional, Size, Timestamp, typed, Version } from './common';

const hydrantId = optional(Id).describe(
  'An admin must say whose fleet a new member joins, and can move one to another.',
);

export const TankerInput = z.object({
  plateNo: typed(fields.plateNo),
  size: numeric(Size),
  owner: typed(fields.owner).nullable().optional().describe('Its contractor.'),
  trackerId: typed(fields.trackerId).nullable().optional().describe("Its device's identifier on a tracking server."),
  driverId: Id.nullable().optional().describe('Its usual driver.'),
  active: z.boolean().optional(),
  hydrantId,
});
export type TankerInput = z.infer<typeof TankerInput>;

export const DriverInput = z.object({
  name: typed(fields.name),
  phone: typed(fields.mobile),
  language: optional(z.enum(languages)).describe('Of his texts and his trip page.'),
  active: z.boolean().optional(),
  hydrantId,
});
export type DriverInput = z.infer<typeof DriverInput>;

const FleetMember = z.object({
  id: z.string(),
  version: Version,
  hydrantId: z.string(),
  active: z.boolean(),
  outOn: z.string().nullable().describe('The number of the request that it is out on.'),
  assignedTo: z.array(z.string()).describe('The numbers of the accepted requests that wait for it.'),
});

export const Tanker = FleetMember.extend({
  plateNo: z.string(),
  size: Size,
  owner: z.string().nullable(),
  trackerId: z.string().nullable(),
  hasPhoneSecret: z.boolean(),
  reportedAt: Timestamp.nullable().describe('When its tracker was last heard from, to the minute.'),
  reportAgeSeconds: z.int().nullable().describe("How long ago that was, by the service's clock."),
  driverId: z.string().nullable(),
});
export type Tanker = z.infer<typeof Tanker>;

export const Driver = FleetMember.extend({
  name: z.string(),
  phone: z.string(),
  language: z.enum(languages).nullable().describe("Null for the city's first."),
});
export type Driver = z.infer<typeof Driver>;

export const Fleet = z.object({ tankers: z.array(Tanker), drivers: z.array(Driver) });
export type Fleet = z.infer<typeof Fleet>;
