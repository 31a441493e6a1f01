// What is kept of a trip while it is out: its newest fix, its nearest approach and its silences. There is no trail.
import { limits } from '../../domain/limits';
import type { Point } from '../../domain/schemas/common';
import type { PhonePosition } from '../../domain/schemas/positions';
import { MINUTE } from '../../domain/time';
import { straightMetres } from '../core/loadedCity/coverage';
import type { Db, Row } from '../db/tables';

export type Track = Row<'tracks'>;
type Silence = [from: number, to: number];

const SILENCE = limits.silentMinutes * MINUTE;
const VAGUEST_METRES = 200;

/** 0, 0 is what a device sends before it has a fix. */
export const isSharp = ({ lat, lng, accuracy }: PhonePosition): boolean =>
  (lat !== 0 || lng !== 0) && (accuracy ?? 0) <= VAGUEST_METRES;

const nearer = (known: number | null, fix: Point, pin: Point): number =>
  Math.min(known ?? Infinity, Math.round(straightMetres(fix, pin)));

/** A new fix may end a silence, and a late one may split one. */
function silencesAfter(track: Track, at: number): Silence[] {
  const known = JSON.parse(track.silences) as Silence[];
  const spans = known.flatMap(([from, to]): Silence[] =>
    from < at && at < to
      ? [
          [from, at],
          [at, to],
        ]
      : [[from, to]],
  );
  spans.push([track.at ?? track.leftAt, at]);
  return spans.filter(([from, to]) => to - from > SILENCE);
}

export function withFix(track: Track, fix: Point & { at: number }, pin: Point) {
  const isNewest = fix.at >= (track.at ?? 0);
  return {
    ...(isNewest && { lat: fix.lat, lng: fix.lng, at: fix.at }),
    nearestMetres: nearer(track.nearestMetres, fix, pin),
    silences: JSON.stringify(silencesAfter(track, fix.at)),
  };
}

export async function openTrack(trx: Db, { requestSeq, tankerId, leftAt }: Row<'trips'>): Promise<void> {
  await trx.insertInto('tracks').values({ requestSeq, tankerId, leftAt }).execute();
}

/** Forgets where the tanker is. `isSure`: had it come nearer, that would be known. */
export async function closeTrack(trx: Db, trip: Row<'trips'>, at: number, phone: PhonePosition | undefined) {
  const track = await trx
    .deleteFrom('tracks')
    .where('requestSeq', '=', trip.requestSeq)
    .returningAll()
    .executeTakeFirst();
  const known = track?.nearestMetres ?? null;
  if (phone && isSharp(phone)) return { nearestMetres: nearer(known, phone, trip), isSure: true };
  return { nearestMetres: known, isSure: track !== undefined && silencesAfter(track, at).length === 0 };
}
