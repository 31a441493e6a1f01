import type { InferResult } from 'kysely';
import { possibleComplaintActions, type ComplaintAction, type ComplaintStatus } from '../../domain/complaintStatus';
import { limits } from '../../domain/limits';
import type { RankedPage } from '../../domain/schemas/common';
import type { Complaint, ComplaintQuery } from '../../domain/schemas/complaint';
import { DAY } from '../../domain/time';
import { contactColumns, contactOf } from '../consumers/consumers';
import { isStaffSide, listScope, scopeOf, type Scope, type Viewer } from '../core/access/actors';
import { may } from '../core/access/roles';
import type { Context } from '../core/context';
import { hydrantRef } from '../core/loadedCity/city';
import { languageIn } from '../core/loadedCity/language';
import { listSpan, within } from '../core/lookup/period';
import { readByHydrant, searchFor, unindexed } from '../core/lookup/search';
import type { Row } from '../db/tables';
import { complaintNo, complaintSeqOf, isoTime, readPage, requestNo } from '../db/values';
import { notFound } from '../refusal';
import { wordsIn } from '../words';
import { readColumn } from './unread';

export function statusAt({ status, resolvedAt }: Row<'complaints'>, now: number): ComplaintStatus {
  return resolvedAt !== null && now >= resolvedAt + limits.reopenDays * DAY ? 'closed' : status;
}

export const allowedComplaintActions = (viewer: Viewer, status: ComplaintStatus): ComplaintAction[] =>
  possibleComplaintActions[status].filter((action) => may(viewer, `complaints.${action}`));

/** A select that starts from a few rows must stay off the indexes by hydrant, which hold its whole history. */
function complaintsIn({ db }: Context, { consumerId, hydrantId }: Scope, isFew: boolean) {
  const select = db
    .selectFrom('complaints')
    .innerJoin('consumers', 'consumers.id', 'complaints.consumerId')
    .leftJoin('requests', 'requests.seq', 'complaints.requestSeq')
    .selectAll('complaints')
    .leftJoin('preferences', 'ownerId', 'consumers.id')
    .select([...contactColumns, 'usesApp', 'language', 'requests.id as requestId'])
    .where((eb) => eb.and({ 'complaints.consumerId': consumerId }));
  if (hydrantId === undefined) return select;
  return select.where(isFew ? unindexed('complaints.hydrantId') : 'complaints.hydrantId', '=', hydrantId);
}

type Rows = InferResult<ReturnType<typeof complaintsIn>>;

function textFramesOf({ city }: Context, { seq, language }: Rows[number]): Complaint['textFrames'] {
  const { complaint } = wordsIn(languageIn(city, language)).text;
  const wayBack = { usesApp: false, helpline: city.helpline };
  return { reply: complaint.reply(complaintNo(seq), ''), resolve: complaint.resolved(complaintNo(seq), '', wayBack) };
}

async function present(ctx: Context, viewer: Viewer, rows: Rows): Promise<Complaint[]> {
  if (rows.length === 0) return [];
  const seqs = rows.map(({ seq }) => seq);
  const replies = await ctx.db
    .selectFrom('replies')
    .select(['complaintSeq', 'by', 'text', 'at', 'version', 'takenBy'])
    .where(ctx.dialect.isAmong('complaintSeq', seqs))
    .orderBy('seq')
    .execute();

  const isStaff = isStaffSide(viewer);
  return rows.map((row) => {
    const status = statusAt(row, ctx.now());
    const read = row[readColumn(viewer)];
    const allowed = allowedComplaintActions(viewer, status);
    return {
      id: row.id,
      version: row.version,
      complaintNo: complaintNo(row.seq),
      consumerId: row.consumerId,
      requestId: row.requestId,
      requestNo: row.requestSeq === null ? null : requestNo(row.requestSeq),
      hydrantId: row.hydrantId,
      hydrant: hydrantRef(ctx.city, row.hydrantId),
      category: row.category,
      text: row.text,
      status,
      replies: replies
        .filter(({ complaintSeq }) => complaintSeq === row.seq)
        .map(({ by, text, at, version, takenBy }) => ({
          by,
          text,
          at: isoTime(at),
          isNew: version > read,
          takenBy: (isStaff && takenBy) || undefined,
        })),
      isNew: row.version > read,
      createdAt: isoTime(row.createdAt),
      resolvedAt: isoTime(row.resolvedAt),
      reopenedAt: isoTime(row.reopenedAt),
      actions: isStaff ? allowed.filter((action) => action !== 'reopen') : allowed,
      callerActions: isStaff ? allowed.filter((action) => action === 'reply' || action === 'reopen') : undefined,
      textFrames: isStaff && !row.usesApp ? textFramesOf(ctx, row) : undefined,
      filedBy: (isStaff && row.staffName) || undefined,
      consumer: isStaff ? contactOf(row) : undefined,
    };
  });
}

function complaintsFound(ctx: Context, typed: string) {
  const { consumers, requestSeq, number } = searchFor(ctx, typed);
  const complaints = ctx.db.selectFrom('complaints').select('seq');
  const ownerOfRequest = ctx.db.selectFrom('requests').select('consumerId').where('seq', '=', requestSeq);
  return complaints
    .where('consumerId', 'in', consumers)
    .unionAll(complaints.where('seq', '=', complaintSeqOf(number) ?? 0))
    .unionAll(complaints.where('consumerId', '=', ownerOfRequest).where('requestSeq', '=', requestSeq));
}

/** Newest first, but for staff's open complaints: there the longest wait comes first. */
export async function listComplaints(
  ctx: Context,
  viewer: Viewer,
  query: ComplaintQuery,
): Promise<RankedPage<Complaint>> {
  const { state, cursor, ids, q, category, driverId, from, to } = query;
  const span = (from ?? to) === undefined ? undefined : listSpan(ctx.city, query);
  const isOldestFirst = isStaffSide(viewer) && state === 'open';
  const { consumerId, hydrantId } = listScope(viewer, query);
  const isFew = (ids ?? consumerId ?? q) !== undefined;

  function read(at: string | undefined, count: number) {
    let select = complaintsIn(ctx, { consumerId, hydrantId: at }, isFew);
    if (state) select = select.where('resolvedAt', state === 'open' ? 'is' : 'is not', null);
    if (category) select = select.where('category', '=', category);
    if (driverId !== undefined) select = select.where('complaints.driverId', driverId ? '=' : 'is', driverId || null);
    if (span) select = select.where(within('complaints.createdAt', span));
    if (q) select = select.where('complaints.seq', 'in', complaintsFound(ctx, q));
    if (ids) select = select.where(ctx.dialect.isAmong('complaints.id', ids));
    if (cursor !== undefined) select = select.where('complaints.seq', isOldestFirst ? '>' : '<', cursor);
    return select
      .orderBy('complaints.seq', isOldestFirst ? 'asc' : 'desc')
      .limit(count)
      .execute();
  }

  const page = await (hydrantId === undefined && !isFew && state === 'open'
    ? readByHydrant(ctx, query, isOldestFirst, read)
    : readPage(query, isOldestFirst, (count) => read(hydrantId, count)));
  return { ...page, items: await present(ctx, viewer, page.items) };
}

export async function readComplaint(ctx: Context, viewer: Viewer, id: string): Promise<Complaint> {
  const rows = await complaintsIn(ctx, scopeOf(viewer), true).where('complaints.id', '=', id).execute();
  const [complaint] = await present(ctx, viewer, rows);
  if (!complaint) throw notFound('complaint');
  return complaint;
}

/** Whether this hydrant has a complaint about that request. */
export async function isComplainedOf({ db }: Context, requestSeq: number, hydrantId: string): Promise<boolean> {
  const complaints = await db
    .selectFrom('complaints')
    .select('hydrantId')
    .where('requestSeq', '=', requestSeq)
    .execute();
  return complaints.some((complaint) => complaint.hydrantId === hydrantId);
}
