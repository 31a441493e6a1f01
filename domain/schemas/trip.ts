import * as z from 'zod';
import { fields } from '../fields';
import { languages } from '../words';
import { Point, Size, typed } from './common';

export const TripParams = z.object({ token: z.string() });

/** What a driver sees. */
export const Trip = Point.extend({
  requestNo: z.string(),
  address: z.string(),
  note: z.string(),
  consumer: z.object({ name: z.string(), mobile: z.string() }),
  tankerSize: Size,
  totalCharge: z.int(),
  plateNo: z.string().nullable(),
  driverName: z.string().nullable(),
  hydrantName: z.string(),
  language: z.enum(languages).describe("Its driver's."),
  triesLeft: z.int().describe('At the delivery code.'),
});
export type Trip = z.infer<typeof Trip>;

export const Failure = z.object({ requestNo: z.string(), outcome: z.literal('failed') });

export const ProofInput = z.object({ deliveryCode: typed(fields.deliveryCode) });
export const Proof = z.object({ requestNo: z.string(), proven: z.literal(true) });
