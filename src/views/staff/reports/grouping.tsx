import { Select } from '../../../components/controls/Select';
import { reports } from '../../../utils/strings/reports';
import type { ScopeProps } from './scope';

/** What a report's rows are, and the button that chooses it. A clerk has one hydrant, and so no rows of hydrants. */
export function groupingOf<By extends string>({ params, onChange, hydrant }: ScopeProps, groupings: readonly By[]) {
  const offered = groupings.filter((value) => hydrant || value !== 'hydrant');
  const by = offered.find((value) => value === params?.by) ?? (offered[0] as By);
  const options = offered.map((value) => ({ value, label: reports.by(value) }));
  return {
    by,
    select: (
      <Select label={reports.grouping} options={options} value={by} onChange={(next) => onChange({ by: next })} />
    ),
  };
}
