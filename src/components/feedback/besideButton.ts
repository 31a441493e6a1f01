// An error or a warning can be anywhere in a form that scrolls, so its screen repeats it beside the button.
import { createContext, useContext, useEffect } from 'react';

export interface Problem {
  message: string;
  isWarning: boolean;
}

/** Tells the screen of a problem, until the function returned is called. */
export const ProblemContext = createContext<((problem: Problem) => () => void) | undefined>(undefined);

export function useBesideButton(message: string | undefined, isWarning = false): void {
  const report = useContext(ProblemContext);
  useEffect(() => (message ? report?.({ message, isWarning }) : undefined), [report, message, isWarning]);
}
