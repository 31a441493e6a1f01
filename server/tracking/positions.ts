import type { Point } from '../../domain/schemas/common';
import type { Position, RequestPosition, TankerOut } from '../../domain/schemas/positions';
import { SECOND } from '../../domain/time';
import { scopeOf, type Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import { straightMetres } from '../core/loadedCity/coverage';
import type { Reader } from '../db/tables';
import { isoTime, requestNo } from '../db/values';
import { notFound } from '../refusal';

const fixColumns = [
  'tracks.lat as fixLat',
  'tracks.lng as fixLng',
  'tracks.at',
  'requests.lat',
  'requests.lng',
] as const;

function positionOf(row: Point & Record<'fixLat' | 'fixLng' | 'at', number | null>, now: number): Position | null {
  if (row.at === null) return null;
  const fix = { lat: row.fixLat as number, lng: row.fixLng as number };
  const when = { at: isoTime(row.at), ageSeconds: Math.max(0, Math.floor((now - row.at) / SECOND)) };
  return { ...fix, ...when, km: Math.round(straightMetres(fix, row) / 100) / 10 };
}

export async function readPosition({ db, now }: Context, viewer: Viewer, id: string): Promise<RequestPosition> {
  const row = await db
    .selectFrom('requests')
    .leftJoin('tracks', 'requestSeq', 'seq')
    .select(fixColumns)
    .where((eb) => eb.and({ ...scopeOf(viewer), id }))
    .executeTakeFirstOrThrow(() => notFound('request'));
  return { position: positionOf(row, now()) };
}

/** Every tanker that is out, with or without a fix, the first to leave first. */
export async function listPositions(
  { db, dialect, now }: Context,
  viewer: Viewer,
  askedFor?: string,
): Promise<TankerOut[]> {
  const { hydrantId } = scopeOf(viewer, askedFor);
  const rows = await db
    .selectFrom('tracks')
    .innerJoin('requests', 'seq', 'requestSeq')
    .select([...fixColumns, 'seq', 'id as requestId', 'hydrantId', 'plateNo', 'driverName', 'leftAt'])
    .where(dialect.isAmongFew('seq', db.selectFrom('tracks').select('requestSeq')))
    .orderBy('leftAt')
    .execute();
  return rows
    .filter((row) => row.hydrantId === (hydrantId ?? row.hydrantId))
    .map((row) => ({
      ...row,
      requestNo: requestNo(row.seq),
      leftAt: isoTime(row.leftAt),
      position: positionOf(row, now()),
    }));
}

export async function hasTrackers(db: Reader, hydrantId: string | undefined): Promise<boolean> {
  const heard = db.selectFrom('trackers').innerJoin('tankers', 'id', 'tankerId').select('id');
  return (
    (await heard
      .where((eb) => eb.and({ hydrantId }))
      .limit(1)
      .executeTakeFirst()) !== undefined
  );
}
