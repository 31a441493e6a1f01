import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '../../../store/queries/profile';
import { csvName, type Span } from '../../../utils/format/reports';
import { reports } from '../../../utils/strings/reports';
import type { Open, ReportParams } from '../../navigation/routes';

/** What a clerk's tab or an admin's section gives to a report, or to the cash book. */
export interface ScopeProps {
  open: Open;
  params: ReportParams | undefined;
  onChange(params: ReportParams): void;
  /** An admin's choice of hydrant. A clerk has their own alone. */
  hydrant?: { id?: string; name?: string; filter: ReactNode };
}

export function useScope({ hydrant }: ScopeProps, span: Span) {
  const own = useMe().data?.staff?.hydrant;
  return {
    query: { ...span, hydrantId: hydrant?.id },
    // A clerk's tab stays mounted when it is out of view. An admin's section stays in view beside its panel.
    isInView: useIsFocused() || hydrant !== undefined,
    fileName: (subject: string) => csvName(subject, own?.name ?? hydrant?.name ?? reports.allHydrants, span),
  };
}
