import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/feedback/Chip';
import { Marked, type Column } from '../../../components/table/Table';
import { Text } from '../../../components/theme/Text';
import { metrics } from '../../../components/theme/theme';
import { useClassList, type ListedClass } from '../../../store/queries/admin/classes';
import { admin } from '../../../utils/strings/admin';
import { classesText as text } from '../../../utils/strings/classes';
import { useOpen } from '../../navigation/panels';
import { WriteButton } from '../../shared/page/WriteButton';
import { TablePage } from '../../staff/lists/TablePage';

export const classColumns: Column<ListedClass>[] = [
  {
    title: admin.name,
    width: 200,
    cell: ({ name, isDefault }) => (
      <Marked isFirst text={name}>
        {isDefault && <Chip label={text.default} tone="info" />}
      </Marked>
    ),
  },
  { title: text.daysBetween, width: 150, cell: ({ daysBetween }) => String(daysBetween || text.noRation) },
  {
    title: text.line,
    width: 90,
    cell: ({ urgent }) => (urgent ? <Chip label={text.urgent} tone="bad" /> : text.inTurn),
  },
  { title: text.code, width: 110, cell: ({ code }) => code },
];

export function ClassesScreen() {
  const open = useOpen();
  const list = useClassList();
  const what = (
    <Text color="muted" style={styles.what}>
      {list.data?.length === 1 ? text.whatOfOne : text.what}
    </Text>
  );
  return (
    <TablePage
      list={list}
      items={list.data}
      columns={classColumns}
      onOpen={({ id }) => open('Class', { id })}
      tools={<WriteButton icon="add" label={text.add} onPress={() => open('Class')} />}
      header={what}
      empty={<></>}
    />
  );
}

const styles = StyleSheet.create({ what: { paddingBottom: metrics.gap } });
