export const complaintCategories = [
  'not_delivered',
  'late',
  'overcharged',
  'driver_unreachable',
  'driver_behaviour',
  'water_quality',
  'other',
] as const;
export type ComplaintCategory = (typeof complaintCategories)[number];

export const complaintStatuses = ['open', 'in_progress', 'resolved', 'closed'] as const;
export type ComplaintStatus = (typeof complaintStatuses)[number];

export const complaintActions = ['reply', 'resolve', 'reopen', 'reassign', 'close'] as const;
export type ComplaintAction = (typeof complaintActions)[number];

export const allowedComplaintActions: Record<
  ComplaintStatus,
  Record<'consumer' | 'staff' | 'admin', ComplaintAction[]>
> = {
  open: { consumer: ['reply'], staff: ['reply', 'resolve'], admin: ['reply', 'resolve', 'reassign', 'close'] },
  in_progress: { consumer: ['reply'], staff: ['reply', 'resolve'], admin: ['reply', 'resolve', 'reassign', 'close'] },
  resolved: { consumer: ['reply', 'reopen'], staff: ['reply'], admin: ['reply', 'close'] },
  closed: { consumer: [], staff: [], admin: [] },
};
