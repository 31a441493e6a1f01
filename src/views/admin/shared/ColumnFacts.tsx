import { Card, Fact, Wrap } from '../../../components/layout/containers';
import type { Column } from '../../../components/table/Table';
import { Text } from '../../../components/theme/Text';

/** A record as its table shows it, a column to a line. */
export function ColumnFacts<T>({ title, columns, item }: { title?: string; columns: Column<T>[]; item: T }) {
  return (
    <Card title={title}>
      {columns.map((column) => {
        const value = column.cell(item);
        if (typeof value === 'string') return <Fact key={column.title} name={column.title} value={value} />;
        if (!value) return null;
        return (
          <Wrap key={column.title} spread>
            <Text color="muted">{column.title}</Text>
            {value}
          </Wrap>
        );
      })}
    </Card>
  );
}
