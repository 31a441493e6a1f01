import type { AuditEntry } from '../../../../domain/schemas/admin';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Fact } from '../../../components/layout/containers';
import type { Column } from '../../../components/table/Table';
import { useAudit, useAuditEntries } from '../../../store/queries/admin/audit';
import { describeEntry, fieldChanges } from '../../../utils/format/audit';
import { formatMoment } from '../../../utils/format/dates';
import { admin } from '../../../utils/strings/admin';
import { useOpen } from '../../navigation/panels';
import type { ScreenProps } from '../../navigation/routes';
import { LoadingPage, Page } from '../../shared/page/Page';
import { TablePage } from '../../staff/lists/TablePage';

const text = admin.audit;
const who = ({ staffName }: AuditEntry): string => staffName ?? text.command;

/** An edit in a line. What was added or removed is too long for one. */
const summary = (entry: AuditEntry): string =>
  entry.before && entry.after
    ? fieldChanges(entry)
        .map(({ name, before, after }) => `${name}: ${before} → ${after}`)
        .join('; ')
    : '';

export function AuditScreen() {
  const strings = useStrings();
  const open = useOpen();
  const list = useAudit();
  const items = useAuditEntries(list.data ?? []);
  const columns: Column<AuditEntry>[] = [
    { title: text.columns.what, width: 280, cell: describeEntry },
    { title: text.columns.when, width: 120, cell: ({ at }) => formatMoment(strings, at) },
    { title: text.columns.who, width: 140, cell: who },
    { title: text.columns.change, width: 320, isOptional: true, cell: summary },
  ];
  return (
    <TablePage
      list={list}
      items={list.data && items}
      columns={columns}
      onOpen={({ id }) => open('AuditEntry', { id })}
      empty={<EmptyState picture="history" title={text.none} />}
    />
  );
}

export function AuditEntryScreen({ route: { params } }: ScreenProps<'AuditEntry'>) {
  const strings = useStrings();
  const list = useAudit();
  const [entry] = useAuditEntries([params.id]);
  if (!entry) return <LoadingPage on={list} />;
  return (
    <Page>
      <Card title={describeEntry(entry)}>
        <Fact name={text.columns.when} value={formatMoment(strings, entry.at)} />
        <Fact name={text.columns.who} value={who(entry)} />
      </Card>
      {(['before', 'after'] as const).map(
        (side) =>
          entry[side] && (
            <Card key={side} title={text[side]}>
              {fieldChanges(entry).map((change) => (
                <Fact key={change.name} name={change.name} value={change[side] ?? ''} />
              ))}
            </Card>
          ),
      )}
    </Page>
  );
}
