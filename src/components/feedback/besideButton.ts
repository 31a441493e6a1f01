// An error or a warning can be anywhere in a form that scrolls, so its screen repeats it beside the button.
import { createContext, useContext, useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

export interface Problem {
  message: string;
  /** Where a warning stands. It can stay up for long, so it is repeated only while it is out of view. */
  warning?: RefObject<View | null>;
}

/** Tells the screen of a problem, until the function returned is called. */
export const ProblemContext = createContext<((problem: Problem) => () => void) | undefined>(undefined);

export function useBesideButton(message: string | undefined, warning?: Problem['warning']): void {
  const report = useContext(ProblemContext);
  useEffect(() => (message ? report?.({ message, warning }) : undefined), [report, message, warning]);
}
