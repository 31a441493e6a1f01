export type ConsumerViewer = { role: 'consumer'; mobile: string; consumerId: string };
export type StaffViewer = { role: 'staff'; mobile: string; hydrantId: string };
/** Someone to whom records can be visible. */
export type Viewer = ConsumerViewer | StaffViewer;
export type Session = (Viewer | { role: 'unregistered'; mobile: string }) & { tokenHash: string };

/** The column and value that mark a request or complaint as visible to the viewer. */
export function scopeOf(viewer: Viewer): ['consumerId' | 'hydrantId', '=', string] {
  return viewer.role === 'staff' ? ['hydrantId', '=', viewer.hydrantId] : ['consumerId', '=', viewer.consumerId];
}
