import type { AuditEntry } from '../../../../domain/schemas/admin';
import { Select } from '../../../components/controls/Select';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Fact } from '../../../components/layout/containers';
import type { Column } from '../../../components/table/Table';
import { useAudit, useAuditEntries, useAuditEntry } from '../../../store/queries/admin/audit';
import { useCity } from '../../../store/queries/city';
import { describeEntry, fieldChanges, summariseEdit, withClassNames } from '../../../utils/format/audit';
import { formatMoment } from '../../../utils/format/dates';
import { admin } from '../../../utils/strings/admin';
import { audit as text } from '../../../utils/strings/audit';
import { useOpen } from '../../navigation/panels';
import type { ScreenProps } from '../../navigation/routes';
import { LoadingPage, Page } from '../../shared/page/Page';
import { SearchTool, useSearch } from '../../staff/lists/SearchField';
import { TablePage } from '../../staff/lists/TablePage';

const who = ({ staffName }: AuditEntry): string => staffName ?? text.command;

const kinds = Object.entries(text.kinds).map(([value, { title }]) => ({
  value: value as AuditEntry['kind'],
  label: title,
}));

export function AuditScreen({ navigation, route: { params } }: ScreenProps<'Audit'>) {
  const strings = useStrings();
  const open = useOpen();
  const search = useSearch();
  const { classes } = useCity();
  const kind = kinds.find(({ value }) => value === params?.kind)?.value;
  const list = useAudit({ q: search.q, kind });
  const items = useAuditEntries(list.data ?? []);
  const columns: Column<AuditEntry>[] = [
    { title: text.columns.what, width: 280, cell: describeEntry },
    { title: text.columns.when, width: 120, cell: ({ at }) => formatMoment(strings, at) },
    { title: text.columns.who, width: 140, cell: who },
    {
      title: text.columns.change,
      width: 320,
      isOptional: true,
      cell: (entry) => summariseEdit(strings, withClassNames(entry, classes)),
    },
  ];
  return (
    <TablePage
      list={list}
      name={kind}
      search={search.q}
      items={list.data && items}
      columns={columns}
      onOpen={({ id }) => open('AuditEntry', { id })}
      tools={
        <>
          <SearchTool label={text.search} placeholder={text.searchPlaceholder} inputMode="text" search={search} />
          <Select
            label={text.kind}
            options={[{ value: undefined, label: text.anyKind }, ...kinds]}
            value={kind}
            onChange={(next) => navigation.setParams({ kind: next })}
          />
        </>
      }
      empty={
        search.q ? (
          <EmptyState picture="history" title={text.noMatch} body={text.noMatchBody} />
        ) : (
          <EmptyState picture="history" title={text.none} />
        )
      }
    />
  );
}

export function AuditEntryScreen({ route: { params } }: ScreenProps<'AuditEntry'>) {
  const strings = useStrings();
  const { classes } = useCity();
  const { loaded, entry } = useAuditEntry(params.id);
  if (entry === undefined) return <LoadingPage on={loaded} />;
  if (entry === null) {
    return (
      <Page>
        <EmptyState picture="history" title={text.gone} />
      </Page>
    );
  }
  const changes = fieldChanges(strings, withClassNames(entry, classes));
  return (
    <Page>
      <Card title={describeEntry(entry)}>
        <Fact name={text.columns.when} value={formatMoment(strings, entry.at)} />
        <Fact name={text.columns.who} value={who(entry)} />
        {entry.by !== 'command' && <Fact name={text.role} value={admin.staff.roles[entry.by]} />}
      </Card>
      {(['before', 'after'] as const).map(
        (side) =>
          entry[side] &&
          changes.length > 0 && (
            <Card key={side} title={text[side]}>
              {changes.map((change) => (
                <Fact key={change.name} name={change.name} value={change[side] ?? ''} />
              ))}
            </Card>
          ),
      )}
    </Page>
  );
}
