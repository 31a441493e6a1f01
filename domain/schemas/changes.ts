import * as z from 'zod';
import { optional } from './common';

export const changeKinds = [
  'requests',
  'texts',
  'complaints',
  'fleet',
  'addresses',
  'consumers',
  'me',
  'audit',
  'waitlist',
  'cash',
  'flags',
] as const;
export type ChangeKind = (typeof changeKinds)[number];

export const cityParts = ['details', 'tariffs', 'map', 'capacity', 'slots', 'date', 'desk'] as const;
export type CityPart = (typeof cityParts)[number];

export const ChangesQuery = z.object({
  cursor: optional(z.string().regex(/^\d{1,15}\.\d{1,9}\.\w{1,20}$/, 'Use the cursor of the last answer.')),
  wait: optional(z.stringbool()).describe('Holds the answer until something changes, for up to 20 seconds.'),
});
export type ChangesQuery = z.infer<typeof ChangesQuery>;

export const Changes = z.object({
  cursor: z.string(),
  everything: z.literal(true).optional().describe('Load everything again: there was no cursor, or it was too old.'),
  city: z.literal(true).optional().describe('The city, or the days and slots that can be booked, changed.'),
  cityParts: z
    .array(z.enum(cityParts))
    .optional()
    .describe(
      'With `city`, what may have changed: its `details`; the `tariffs` at an address; the `map`; `capacity` and ' +
        'closures; the `slots` that can be booked; the `date`. Staff also get `desk`, for all that only they see.',
    ),
  changed: z.array(
    z.object({
      kind: z.enum(changeKinds),
      ids: z
        .array(z.string())
        .optional()
        .describe(
          "Absent where they are more than a page, and for an agent. A text's is its request's, a waiting list's the consumer's, and cash's the driver's.",
        ),
    }),
  ),
});
export type Changes = z.infer<typeof Changes>;
