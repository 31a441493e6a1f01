import { complaintCategories } from '../../../../domain/complaintStatus';
import type { Complaint } from '../../../../domain/schemas/complaint';
import { FilterTabs } from '../../../components/controls/FilterTabs';
import { Select } from '../../../components/controls/Select';
import { NewChip } from '../../../components/feedback/Chip';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Controlled } from '../../../components/forms/Controlled';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Fact } from '../../../components/layout/containers';
import { StatusChip } from '../../../components/records/statusChips';
import { Marked, type Column } from '../../../components/table/Table';
import {
  useComplaint,
  useComplaintAction,
  useComplaints,
  useListedComplaints,
} from '../../../store/queries/complaints';
import { nameOf } from '../../../utils/format/consumers';
import { formatMoment } from '../../../utils/format/dates';
import { admin } from '../../../utils/strings/admin';
import { staffText } from '../../../utils/strings/staff';
import { useOpen } from '../../navigation/panels';
import type { ScreenProps } from '../../navigation/routes';
import { ReasonField } from '../../shared/forms/ReasonField';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { LoadingPage, Page } from '../../shared/page/Page';
import { SearchTool, useSearch } from '../../staff/lists/SearchField';
import { TablePage } from '../../staff/lists/TablePage';
import { HydrantChoice, HydrantFilter } from '../shared/hydrantChoices';
import { PeriodFilter, spanIn } from '../shared/PeriodFilter';
import { DriverFilter } from './DriverFilter';

export function AllComplaintsScreen({ navigation, route: { params } }: ScreenProps<'AllComplaints'>) {
  const strings = useStrings();
  const text = admin.complaints;
  const open = useOpen();
  const search = useSearch();
  const { state = 'open', hydrantId, driverId, name } = params ?? {};
  const category = complaintCategories.find((one) => one === params?.category);
  const span = spanIn(params);
  // A search leaves the filters aside, and hides them.
  const filter = search.q
    ? { q: search.q }
    : { ...span, state: state === 'all' ? undefined : state, hydrantId, category, driverId };
  const list = useComplaints(filter);
  const items = useListedComplaints(list.data ?? []);
  const tabs = [
    { value: 'open' as const, label: strings.filters.open },
    { value: 'closed' as const, label: strings.filters.resolved },
    { value: 'all' as const, label: strings.filters.all },
  ];
  const categories = [
    { value: undefined, label: text.anyCategory },
    ...complaintCategories.map((value) => ({ value, label: strings.categories[value] })),
  ];
  const columns: Column<Complaint>[] = [
    { title: text.columns.number, width: 80, cell: ({ complaintNo }) => complaintNo },
    { title: admin.status, width: 95, cell: ({ status }) => <StatusChip status={status} /> },
    { title: admin.hydrant, width: 100, cell: ({ hydrant }) => hydrant.name },
    {
      title: text.columns.category,
      width: 130,
      cell: ({ category, isNew }) => <Marked text={strings.categories[category]}>{isNew && <NewChip />}</Marked>,
    },
    {
      title: staffText.queue.columns.consumer,
      width: 130,
      cell: ({ consumer }) => consumer && nameOf(strings, consumer),
    },
    {
      title: text.columns.filed,
      width: 120,
      isOptional: true,
      cell: ({ createdAt }) => formatMoment(strings, createdAt),
    },
  ];
  return (
    <TablePage
      list={list}
      name={JSON.stringify(filter)}
      items={list.data && items}
      columns={columns}
      onOpen={({ id }) => open('Complaint', { id })}
      tabs={
        <FilterTabs
          options={tabs}
          value={search.q ? undefined : state}
          onChange={(next) => (search.setTyped(''), navigation.setParams({ state: next }))}
        />
      }
      tools={
        <>
          <SearchTool label={staffText.queue.searchComplaints} search={search} />
          {!search.q && (
            <>
              <HydrantFilter value={hydrantId} onChange={(id) => navigation.setParams({ hydrantId: id })} />
              <Select
                label={text.columns.category}
                options={categories}
                value={category}
                onChange={(next) => navigation.setParams({ category: next })}
              />
              <DriverFilter
                span={span}
                hydrantId={hydrantId}
                value={{ driverId, name }}
                onChange={navigation.setParams}
              />
              {span && <PeriodFilter value={span} onChange={navigation.setParams} />}
            </>
          )}
        </>
      }
      empty={<EmptyState picture="complaint" title={search.q ? staffText.queue.noMatch : text.none} />}
    />
  );
}

export function ComplaintMoveScreen({ navigation, route: { params } }: ScreenProps<'ComplaintMove'>) {
  const strings = useStrings();
  const text = admin.complaints;
  const { id, action } = params;
  const loaded = useComplaint(id);
  const act = useComplaintAction();
  const complaint = loaded.data;
  const form = useSaveForm({ hydrantId: '', reason: '' }, { version: complaint?.version, mindsAnyChange: true });
  if (!complaint) return <LoadingPage on={loaded} />;

  const send = () =>
    form.submit(
      (values, version) => act({ id, action, ...values, version }),
      () => navigation.goBack(),
    );
  return (
    <Page
      error={form.error}
      footer={
        <OnlineButton
          kind={action === 'close' ? 'danger' : 'primary'}
          label={text.titles[action]}
          busy={form.isBusy}
          onPress={send}
        />
      }
    >
      <Card title={`${complaint.complaintNo} · ${strings.categories[complaint.category]}`}>
        <Fact name={admin.hydrant} value={complaint.hydrant.name} />
        <Fact name={admin.status} value={strings.complaintStatus[complaint.status]} />
      </Card>
      {action === 'close' ? (
        <ReasonField control={form.control} name="reason" hint={text.closeHint} />
      ) : (
        <Controlled control={form.control} name="hydrantId" required={admin.chooseHydrant}>
          {(field) => (
            <HydrantChoice {...field} label={admin.move.to} only={(other) => other.id !== complaint.hydrantId} />
          )}
        </Controlled>
      )}
    </Page>
  );
}
