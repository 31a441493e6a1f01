import { bookedClass } from '../../domain/classes';
import { totalCharge } from '../../domain/price';
import { callerActions, possibleActions, type RequestAction } from '../../domain/requestStatus';
import type { ConsumerContact } from '../../domain/schemas/account';
import type { TankerRequest } from '../../domain/schemas/request';
import { isStaffSide, type Actor, type Viewer } from '../core/access/actors';
import { may } from '../core/access/roles';
import type { Context } from '../core/context';
import { hydrantRef } from '../core/loadedCity/city';
import type { Row } from '../db/tables';
import { isoTime, requestNo } from '../db/values';
import { isLate } from '../line/line';

// prettier-ignore
export const presentedColumns = [
  'seq', 'id', 'version', 'consumerId', 'addressId', 'addressSnapshot', 'lat', 'lng', 'hydrantId', 'tankerSize', 'preferredDate',
  'slot', 'note', 'distanceKm', 'baseCharge', 'transportCharge', 'estimate', 'status', 'tankerId', 'driverId',
  'driverName', 'driverPhone', 'plateNo', 'reason', 'complaintId', 'createdAt', 'acceptedAt', 'dispatchedAt',
  'deliveredAt', 'closedAt', 'closeReason', 'unreached', 'proven', 'deliveryCode', 'reassigned', 'class', 'urgent', 'confirmedByStaff',
  'codeLocked', 'failCause', 'ruling',
] as const;

export const allowedActions = (actor: Actor, request: Parameters<typeof possibleActions>[0], now: number) =>
  possibleActions(request, now).filter((action) => may(actor, `requests.${action}`));

/** Field by field, with no spread: a queue page builds fifty of these, and a spread slows each field after it. */
export function presentRequest(
  ctx: Context,
  viewer: Viewer,
  row: Pick<Row<'requests'>, (typeof presentedColumns)[number]>,
  consumer?: ConsumerContact,
): TankerRequest {
  const crew = isStaffSide(viewer) || row.dispatchedAt !== null ? row : undefined;
  const today = ctx.city.today();
  const allowed = allowedActions(viewer, row, ctx.now());
  const needsCaller = (action: RequestAction): boolean => isStaffSide(viewer) && callerActions.includes(action);
  const codeOnTheRoad = row.status === 'dispatched' && !row.codeLocked ? row.deliveryCode : null;
  return {
    id: row.id,
    version: row.version,
    requestNo: requestNo(row.seq),
    consumerId: row.consumerId,
    addressId: row.addressId,
    addressSnapshot: row.addressSnapshot,
    lat: row.lat,
    lng: row.lng,
    hydrantId: row.hydrantId,
    hydrant: hydrantRef(ctx.city, row.hydrantId),
    class: bookedClass(ctx.city.classes, row.class),
    urgent: row.urgent === 1,
    tankerSize: row.tankerSize,
    preferredDate: row.preferredDate,
    slot: row.slot,
    note: row.note,
    distanceKm: row.distanceKm,
    baseCharge: row.baseCharge,
    transportCharge: row.transportCharge,
    totalCharge: totalCharge(row),
    estimate: row.estimate === 1,
    reassigned: row.reassigned === 1,
    status: row.status,
    tankerId: crew?.tankerId ?? null,
    driverId: crew?.driverId ?? null,
    driverName: crew?.driverName ?? null,
    driverPhone: crew?.driverPhone ?? null,
    plateNo: crew?.plateNo ?? null,
    rejectReason: row.closeReason === 'rejected' ? row.reason : null,
    closeNote: row.closeReason === 'admin' ? row.reason : null,
    complaintId: row.complaintId,
    createdAt: isoTime(row.createdAt),
    acceptedAt: isoTime(row.acceptedAt),
    dispatchedAt: isoTime(row.dispatchedAt),
    deliveredAt: isoTime(row.deliveredAt),
    closedAt: isoTime(row.closedAt),
    closeReason: row.closeReason,
    late: isLate(row, today),
    proven: row.proven === 1,
    codeLocked: row.codeLocked === 1,
    failCause: row.failCause,
    ruling: row.ruling,
    deliveryCode: viewer.role === 'consumer' ? codeOnTheRoad : undefined,
    actions: allowed.filter((action) => !needsCaller(action)),
    callerActions: isStaffSide(viewer) ? allowed.filter(needsCaller) : undefined,
    consumer: isStaffSide(viewer) ? consumer : undefined,
    unreached: isStaffSide(viewer) ? row.unreached === 1 : undefined,
  };
}
