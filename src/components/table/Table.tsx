import { memo, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { Check } from '../controls/Check';
import { bringIntoView } from '../controls/shortcuts';
import { Tappable } from '../controls/Tappable';
import { Wrap } from '../layout/containers';
import { listKeyboardProps } from '../layout/keyboard';
import { Text } from '../theme/Text';
import { metrics, themed } from '../theme/theme';

/** Narrower than this, each row becomes a slip with its cells stacked. */
export const LEAST_TABLE_WIDTH = 600;
const CELL_GAP = 12;

export interface Column<T> {
  title: string;
  /** The least that it needs. Spare room is shared in proportion. */
  width: number;
  /** Left out of a table that is too narrow for every column, the last of them first. */
  isOptional?: boolean;
  isNumber?: boolean;
  cell(item: T): ReactNode;
}

export interface TableProps<T> {
  columns: Column<T>[];
  items: T[] | undefined;
  /** What a row says in a narrow space, in place of its cells. */
  summary?(item: T): ReactNode;
  onOpen?(item: T): void;
  openId?: string;
  selection?: {
    ids: Set<string>;
    labelOf(item: T): string;
    onChange(id: string, isSelected: boolean): void;
    all: ReactElement;
  };
  header?: ReactElement;
  empty: ReactElement;
  footer?: ReactElement;
  onEndReached?(): void;
}

function fitting<T>(columns: Column<T>[], room: number): Column<T>[] {
  const needed = columns.reduce((sum, { width }) => sum + width + CELL_GAP, 0);
  const spare = columns.filter(({ isOptional }) => isOptional).at(-1);
  return needed <= room || !spare
    ? columns
    : fitting(
        columns.filter((column) => column !== spare),
        room,
      );
}

function Value({ value, isFirst }: { value: ReactNode; isFirst: boolean }) {
  return typeof value === 'string' ? <Text variant={isFirst ? 'label' : 'small'}>{value}</Text> : value;
}

/** A cell with room for a chip after its text. */
export function Marked({
  text,
  isFirst = false,
  children,
}: {
  text: string | undefined;
  isFirst?: boolean;
  children: ReactNode;
}) {
  return (
    <View style={{ flexShrink: 1, maxWidth: '100%' }}>
      <Wrap>
        <Value value={text} isFirst={isFirst} />
        {children}
      </Wrap>
    </View>
  );
}

const cellStyle = ({ width, isNumber }: Omit<Column<never>, 'cell'>) =>
  ({ flexGrow: width, flexBasis: 0, minWidth: 0, alignItems: isNumber ? 'flex-end' : 'flex-start' }) as const;

function PlainCell<T>({
  column,
  item,
  isFirst,
  isWide,
}: {
  column: Column<T>;
  item: T;
  isFirst: boolean;
  isWide: boolean;
}) {
  const styles = useStyles();
  return (
    <View style={isWide ? cellStyle(column) : styles.fact}>
      {!isWide && !isFirst && (
        <Text variant="small" color="muted" style={styles.factName}>
          {column.title}
        </Text>
      )}
      <Value value={column.cell(item)} isFirst={isFirst} />
    </View>
  );
}

/** Drawn again only when its item or its column is another. */
const Cell = memo(PlainCell) as typeof PlainCell;

/** Rows and columns in a wide space, and the same cells stacked in a narrow one. */
export function Table<T extends { id: string }>(props: TableProps<T>) {
  const { items, summary, onOpen, openId, selection, header, empty, footer, onEndReached } = props;
  const styles = useStyles();
  // A guess until it is measured, so that a wide table is not first drawn as slips.
  const [width, setWidth] = useState(useWindowDimensions().width);
  const openRow = useRef<View>(null);
  useEffect(() => bringIntoView(openRow.current), [openId]);
  const isWide = width >= LEAST_TABLE_WIDTH;
  const columns = isWide
    ? fitting(props.columns, width - 4 * metrics.gutter - (selection ? metrics.target : 0))
    : props.columns;

  function row(item: T) {
    const cells =
      !isWide && summary
        ? summary(item)
        : columns.map((column, index) => (
            <Cell key={column.title} column={column} item={item} isFirst={index === 0} isWide={isWide} />
          ));
    const inside = isWide ? styles.cells : styles.facts;
    return (
      <View
        ref={item.id === openId ? openRow : undefined}
        style={[
          isWide ? styles.row : styles.slip,
          (item.id === openId || selection?.ids.has(item.id)) && styles.marked,
        ]}
      >
        {selection && (
          <Check
            hideLabel
            label={selection.labelOf(item)}
            value={selection.ids.has(item.id)}
            onChange={(isOn) => selection.onChange(item.id, isOn)}
          />
        )}
        {onOpen ? (
          <Tappable
            role="button"
            onPress={() => onOpen(item)}
            style={({ pressed }) => [inside, pressed && styles.marked]}
          >
            {cells}
          </Tappable>
        ) : (
          <View style={inside}>{cells}</View>
        )}
      </View>
    );
  }

  const head = items && items.length > 0 && (isWide || selection) && (
    <View style={isWide && styles.head}>
      {selection?.all}
      {isWide && (
        <View style={styles.cells}>
          {columns.map((column) => (
            <View key={column.title} style={cellStyle(column)}>
              <Text variant="label" color="muted">
                {column.title}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );

  return (
    <FlatList
      {...listKeyboardProps}
      tabIndex={0}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => row(item)}
      initialNumToRender={15}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {header}
          {head}
        </>
      }
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
    />
  );
}

const useStyles = themed((colors) => {
  const surface = { flexDirection: 'row', borderColor: colors.line, backgroundColor: colors.surface } as const;
  return {
    content: { flexGrow: 1, paddingHorizontal: metrics.gutter, paddingTop: 4, paddingBottom: 12 },
    head: { ...surface, borderWidth: 1, borderTopLeftRadius: metrics.radius, borderTopRightRadius: metrics.radius },
    row: { ...surface, borderWidth: 1, borderTopWidth: 0 },
    slip: { ...surface, marginBottom: 8, overflow: 'hidden', borderWidth: 1, borderRadius: metrics.radius },
    marked: { backgroundColor: colors.infoGround },
    cells: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: CELL_GAP,
      minHeight: metrics.row,
      paddingHorizontal: 12,
      paddingVertical: 2,
    },
    facts: { flex: 1, gap: 4, padding: 12 },
    fact: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    factName: { width: 88, flexShrink: 0 },
  };
});
