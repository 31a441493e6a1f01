// What Traccar's phone client and its server send, read into one shape.
import { DateTime } from 'luxon';
import * as z from 'zod';
import { numeric, optional } from '../../domain/schemas/common';

export interface Report {
  /** What its sender calls the device, the surest name first. */
  names: string[];
  lat: number;
  lng: number;
  /** Absent where the sender gave none. */
  at?: number;
  /** In metres. Hardware sends 0 for unknown. */
  accuracy?: number;
  isValid?: boolean;
}

/** No time in seconds is this large, and no time in milliseconds since 1973 is smaller. */
const LEAST_MILLISECONDS = 1e11;

const name = z.union([z.string(), z.number()]).transform((given) => String(given).trim());
const lat = numeric(z.number().min(-90).max(90));
const lng = numeric(z.number().min(-180).max(180));
const accuracy = optional(numeric(z.number()));

const epoch = numeric(z.number()).transform((time) => Math.round(time < LEAST_MILLISECONDS ? time * 1000 : time));
// In a query, a `+` before the offset arrives as a space.
const written = z
  .string()
  .transform((text) => DateTime.fromISO(text.replace(/^(.{10}) /, '$1T').replace(' ', '+'), { zone: 'utc' }).toMillis())
  .pipe(z.number());
const time = optional(z.union([epoch, written]));

const clientFields = z
  .object({ id: name.optional(), deviceid: name.optional(), lat, lon: lng, timestamp: time, accuracy })
  .transform((sent) => ({ ...sent, names: [sent.id ?? sent.deviceid], lng: sent.lon, at: sent.timestamp }));

const clientJson = z
  .object({
    device_id: name,
    location: z.object({ timestamp: time, coords: z.object({ latitude: lat, longitude: lng, accuracy }) }),
  })
  .transform(({ device_id, location: { timestamp, coords } }) => ({
    names: [device_id],
    lat: coords.latitude,
    lng: coords.longitude,
    at: timestamp,
    accuracy: coords.accuracy,
  }));

const forwarded = z
  .object({
    device: z.object({ uniqueId: name, name: name.nullish() }),
    position: z.object({ latitude: lat, longitude: lng, fixTime: time, accuracy, valid: z.boolean().optional() }),
  })
  .transform(({ device, position }) => ({
    names: [device.uniqueId, device.name],
    lat: position.latitude,
    lng: position.longitude,
    at: position.fixTime,
    accuracy: position.accuracy,
    isValid: position.valid,
  }));

const anyFormat = z.union([clientFields, clientJson, forwarded]);

export function readReport(sent: unknown): Report | undefined {
  const { data } = anyFormat.safeParse(sent);
  if (!data) return undefined;
  const { names, ...fix } = data;
  return { ...fix, names: names.flatMap((one) => one || []) };
}
