import { create } from 'zustand';
import type { KnownRequest } from '../../utils/format/timeline';

interface Selection {
  /** Each as it was when it was ticked, which is the version that a bulk action sends. */
  ticked: KnownRequest[];
  /** The numbers of those whose ticks were taken off, because they changed or left the list. */
  dropped: string[];
  /** A bulk form is showing them, so they stay whatever the list does. */
  isInForm: boolean;
}

/** The requests that are ticked in a list. */
export const useSelection = create<Selection>(() => ({ ticked: [], dropped: [], isInForm: false }));

export const select = (ticked: KnownRequest[]): void => useSelection.setState({ ticked, dropped: [] });

export function dropTicks(gone: KnownRequest[]): void {
  useSelection.setState(({ ticked, dropped }) => ({
    ticked: ticked.filter((request) => !gone.includes(request)),
    dropped: [...dropped, ...gone.map(({ requestNo }) => requestNo)],
  }));
}

/** Keeps the ticks for a form, until the function returned is called. */
export function holdSelection(): () => void {
  useSelection.setState({ isInForm: true });
  return () => useSelection.setState({ isInForm: false });
}
