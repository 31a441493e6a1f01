import * as z from 'zod';
import { Point, Timestamp } from './common';

export const Position = Point.extend({
  at: Timestamp.describe('When the fix was taken.'),
  ageSeconds: z.int().describe("By the service's clock, since a phone's may be wrong."),
  km: z.number().describe("In a straight line to the request's pin."),
});
export type Position = z.infer<typeof Position>;

export const RequestPosition = z.object({ position: Position.nullable() });
export type RequestPosition = z.infer<typeof RequestPosition>;

export const TankerOut = RequestPosition.extend({
  requestId: z.string(),
  requestNo: z.string(),
  hydrantId: z.string(),
  plateNo: z.string().nullable(),
  driverName: z.string().nullable(),
  leftAt: Timestamp,
});
export type TankerOut = z.infer<typeof TankerOut>;

export const PhonePosition = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracy: z.number().nullish().describe('In metres.'),
});
export type PhonePosition = z.infer<typeof PhonePosition>;

export const WithPosition = z.object({
  position: PhonePosition.optional().catch(undefined).describe('One that cannot be read is passed over.'),
});

export const PhoneSecret = z.object({
  phoneSecret: z.string().describe('It is shown this once, and replaces the last.'),
});
export type PhoneSecret = z.infer<typeof PhoneSecret>;
