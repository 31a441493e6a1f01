import { useEffect, useMemo } from 'react';
import type { BulkInput } from '../../../../domain/schemas/admin';
import { Check } from '../../../components/controls/Check';
import { useStrings } from '../../../components/language/useStrings';
import { Wrap } from '../../../components/layout/containers';
import { useIsWide } from '../../../components/layout/SplitView';
import { Text } from '../../../components/theme/Text';
import { select, useSelection } from '../../../store/queries/bulk';
import type { useRequests } from '../../../store/queries/requests';
import type { KnownRequest } from '../../../utils/format/timeline';
import { useOpen } from '../../navigation/panels';
import { OnlineButton } from '../../shared/page/OnlineButton';

/** Select all takes this many, and the rest come up once those are moved. */
const MOST_SELECTED = 1000;

/** A table's ticks, and the bar of what can be done with them. With no actions, it has neither. */
export function useBulkSelection(list: ReturnType<typeof useRequests>, name: string, actions: BulkInput['action'][]) {
  const strings = useStrings();
  const open = useOpen();
  const isWide = useIsWide();
  const text = strings.queue;
  const ticked = useSelection(({ ids }) => ids);
  const ids = useMemo(() => new Set(ticked), [ticked]);

  // A request that leaves the list, or a list that is left, takes its ticks with it.
  useEffect(() => () => select([]), [name]);
  useEffect(() => {
    const listed = new Set(list.data);
    if (ticked.some((id) => !listed.has(id))) select(ticked.filter((id) => listed.has(id)));
  }, [list.data, ticked]);
  if (actions.length === 0) return {};

  return {
    selection: {
      ids,
      labelOf: ({ requestNo }: KnownRequest) => text.select(requestNo),
      onChange: (id: string, isOn: boolean) => select(isOn ? [...ticked, id] : ticked.filter((other) => other !== id)),
      all: (
        <Check
          hideLabel={isWide}
          label={text.selectAll}
          value={ticked.length > 0 && ticked.length >= Math.min(MOST_SELECTED, list.data?.length ?? 0)}
          onChange={async (isOn) => select(isOn ? await list.upTo(MOST_SELECTED) : [])}
        />
      ),
    },
    bar: ticked.length > 0 && (
      <Wrap spread>
        <Text variant="strong">{text.selected(ticked.length)}</Text>
        <Wrap>
          {actions.map((action) => (
            <OnlineButton
              key={action}
              kind={action === 'close' || action === 'reject' ? 'danger' : 'secondary'}
              label={strings.desk[action]}
              onPress={() => open('Move', { action })}
            />
          ))}
        </Wrap>
      </Wrap>
    ),
  };
}
