import * as z from 'zod';
import { slots, units } from '../booking';
import { fields } from '../fields';
import { languages } from '../words';
import { CalendarDate, optional, Point, Timestamp, typed, Version } from './common';

export const Place = Point.extend({ text: z.string() });
export type Place = z.infer<typeof Place>;

export const Bounds = z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() });
export type Bounds = z.infer<typeof Bounds>;

export const Languages = z
  .array(z.enum(languages))
  .min(1, 'Choose at least one language.')
  .overwrite((listed) => [...new Set(listed)]);

export const ConsumerClass = z.object({
  code: z.string(),
  name: z.string(),
  daysBetween: z.int().describe("From a consumer's last trip to the first day that they can book."),
  urgent: z.boolean().describe('Its requests come first, and are booked past a full day.'),
});
export type ConsumerClass = z.infer<typeof ConsumerClass>;

export const CityQuery = z.object({
  brief: optional(z.stringbool()).describe('Leaves `places`, `zones` and `hydrants` empty.'),
});

export const BookableDay = z.object({ date: CalendarDate, slots: z.array(z.enum(slots)) });

export const CityInfo = z.object({
  version: Version,
  name: z.string(),
  country: z.string(),
  currency: z.string(),
  unit: z.enum(units),
  sizes: z.array(z.int()).describe('Every size that has a tariff in force or to come, at any hydrant.'),
  timeZone: z.string(),
  utcOffsets: z.array(z.object({ from: Timestamp, minutes: z.int() })).describe("Its clocks' changes, oldest first."),
  helpline: z.string().nullable(),
  utility: z.string().nullable(),
  languages: Languages,
  classes: z.array(ConsumerClass).describe('The first is the default. There is always one.'),
  bounds: Bounds,
  places: z.array(Place),
  zones: z.array(z.object({ name: z.string(), outlines: z.array(z.array(Point)) })).describe('Thinned, for drawing.'),
  hydrants: z.array(Place),
  routing: z.boolean().describe('Whether road distances are looked up, so that an estimate can change.'),
  tileUrl: z.string().nullable(),
  today: CalendarDate,
  days: z.array(BookableDay).describe('Bookable now.'),
  push: z.boolean().describe('Whether the service sends pushes.'),
  tripLinks: z.boolean().describe('Whether drivers are texted a link to their trip, which needs `PUBLIC_URL`.'),
  demo: z.boolean(),
});
export type CityInfo = z.infer<typeof CityInfo>;

export const PlaceQuery = z.object({ q: typed(fields.placeSearch), source: optional(z.literal('city')) });
export type PlaceQuery = z.infer<typeof PlaceQuery>;

const Unsent = z.object({ id: z.string(), to: z.string(), body: z.string(), at: Timestamp });

export const DemoInfo = z.object({
  accounts: z.array(
    z.object({
      name: z.string(),
      mobile: z.string(),
      totp: z.string().optional(),
      numbers: z.array(z.string()).optional(),
    }),
  ),
  texts: z.array(Unsent),
  pushes: z.array(Unsent),
});
export type DemoInfo = z.infer<typeof DemoInfo>;
