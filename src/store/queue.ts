import { create } from 'zustand';

/** The ids that a clerk's queue lists, in order, for the panel beside it to work through. */
export const useQueueOrder = create<{ ids: string[] }>(() => ({ ids: [] }));
export const setQueueOrder = (ids: string[] = []): void => useQueueOrder.setState({ ids });
