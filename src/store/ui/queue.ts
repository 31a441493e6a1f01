import { create } from 'zustand';

/** What a clerk's queue opens on. */
export const pendingFilter = { status: 'pending', order: 'due' } as const;

/** The ids that a clerk's queue lists, in order, for the panel beside it to work through. */
export const useQueueOrder = create<{ ids: string[] }>(() => ({ ids: [] }));
export const setQueueOrder = (ids: string[] = []): void => useQueueOrder.setState({ ids });
