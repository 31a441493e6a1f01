export interface PushedRecord {
  kind: 'Request' | 'Complaint';
  id: string;
}

const isId = (value: unknown): value is string => typeof value === 'string' && /^[\w-]{1,64}$/.test(value);

/** The record that a push's data names. A push sent from Firebase's console names none. */
export function pushedRecord(data: Record<string, unknown> | undefined): PushedRecord | undefined {
  if (isId(data?.complaintId)) return { kind: 'Complaint', id: data.complaintId };
  return isId(data?.requestId) ? { kind: 'Request', id: data.requestId } : undefined;
}
