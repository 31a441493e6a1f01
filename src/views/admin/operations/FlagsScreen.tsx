import type { Flag } from '../../../../domain/schemas/flags';
import { flagKinds } from '../../../../domain/trips';
import { Button } from '../../../components/controls/Button';
import { FilterTabs } from '../../../components/controls/FilterTabs';
import { Select } from '../../../components/controls/Select';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useStrings } from '../../../components/language/useStrings';
import type { Column } from '../../../components/table/Table';
import { useFlags } from '../../../store/queries/admin/flags';
import { useHydrantName } from '../../../store/queries/admin/hydrants';
import { formatMoment } from '../../../utils/format/dates';
import { describeFlag } from '../../../utils/format/flags';
import { admin } from '../../../utils/strings/admin';
import { flagsText as text } from '../../../utils/strings/flags';
import { useOpen } from '../../navigation/panels';
import type { ScreenProps } from '../../navigation/routes';
import { TablePage } from '../../staff/lists/TablePage';
import { HydrantFilter } from '../shared/hydrantChoices';
import { PeriodFilter, spanIn } from '../shared/PeriodFilter';
import { FlagKind, FlagSummary } from './FlagSummary';

const tabs = (['new', 'all'] as const).map((value) => ({ value, label: text.tabs[value] }));
const kinds = [
  { value: undefined, label: text.anyKind },
  ...flagKinds.map((value) => ({ value, label: text.kinds[value] })),
];

export function FlagsScreen({ navigation, route: { params } }: ScreenProps<'Flags'>) {
  const strings = useStrings();
  const open = useOpen();
  const nameOfHydrant = useHydrantName();
  const { hydrantId, staffId, driverId, name } = params ?? {};
  const isOfOnePerson = (staffId ?? driverId) !== undefined;
  // A report counts all of a person's flags, and its figure must open as many.
  const state = params?.state ?? (isOfOnePerson ? 'all' : 'new');
  const kind = flagKinds.find((one) => one === params?.kind);
  const span = spanIn(params);
  const narrowing = { ...span, hydrantId, kind, staffId, driverId };
  const isNarrowed = Object.values(narrowing).some((value) => value !== undefined);
  const filter = { ...narrowing, isNew: state === 'new' || undefined };
  const list = useFlags(filter);
  const columns: Column<Flag>[] = [
    { title: text.columns.kind, width: 150, cell: (flag) => <FlagKind flag={flag} /> },
    { title: text.columns.what, width: 330, cell: describeFlag },
    { title: text.columns.request, width: 80, cell: ({ requestNo }) => requestNo },
    { title: text.columns.when, width: 145, isOptional: true, cell: ({ at }) => formatMoment(strings, at) },
    { title: text.driver, width: 110, isOptional: true, cell: ({ driverName }) => driverName },
    { title: admin.hydrant, width: 100, isOptional: true, cell: (flag) => nameOfHydrant(flag.hydrantId) },
  ];
  return (
    <TablePage
      list={list}
      name={JSON.stringify(filter)}
      items={list.data}
      columns={columns}
      summary={(flag) => <FlagSummary flag={flag} />}
      onOpen={({ id, requestId }) => open('Flag', { id, requestId })}
      tabs={<FilterTabs options={tabs} value={state} onChange={(next) => navigation.setParams({ state: next })} />}
      tools={
        <>
          <PeriodFilter value={span} onChange={navigation.setParams} />
          <HydrantFilter value={hydrantId} onChange={(id) => navigation.setParams({ hydrantId: id })} />
          <Select
            label={text.kind}
            options={kinds}
            value={kind}
            onChange={(next) => navigation.setParams({ kind: next })}
          />
          {isOfOnePerson && (
            <Button
              icon="close"
              label={text.onlyOf(name || text.onePerson)}
              onPress={() => navigation.setParams({ state, staffId: undefined, driverId: undefined, name: undefined })}
            />
          )}
        </>
      }
      empty={
        <EmptyState
          picture="flag"
          title={state === 'new' ? text.noneNew : text.none}
          body={isNarrowed ? text.noneBody : undefined}
        />
      }
    />
  );
}
