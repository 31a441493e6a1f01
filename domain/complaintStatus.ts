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

/** What can be done in each status, by one role or another. */
export const possibleComplaintActions: Record<ComplaintStatus, ComplaintAction[]> = {
  open: ['reply', 'resolve', 'reassign', 'close'],
  in_progress: ['reply', 'resolve', 'reassign', 'close'],
  resolved: ['reply', 'reopen', 'close'],
  closed: [],
};
