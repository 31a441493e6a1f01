import * as z from 'zod';
import { fields } from '../fields';
import { Timestamp, typed } from './common';

export const KeyRole = z.enum(['agent', 'auditor', 'tracker']);
export type KeyRole = z.infer<typeof KeyRole>;

export const KeyInput = z.object({ name: typed(fields.name), role: KeyRole });
export type KeyInput = z.infer<typeof KeyInput>;

export const Key = z.object({
  id: z.string(),
  name: z.string(),
  role: KeyRole,
  createdAt: Timestamp,
  token: z.string().optional().describe('Of a new key. It is shown this once.'),
});
export type Key = z.infer<typeof Key>;
