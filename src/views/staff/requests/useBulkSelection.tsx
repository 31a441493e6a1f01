import { useEffect, useMemo } from 'react';
import type { BulkInput } from '../../../../domain/schemas/admin';
import { Check } from '../../../components/controls/Check';
import { Notice } from '../../../components/feedback/Notice';
import { Wrap } from '../../../components/layout/containers';
import { useIsWide } from '../../../components/layout/SplitView';
import { Text } from '../../../components/theme/Text';
import { useKnownRequests, type useRequests } from '../../../store/queries/requests';
import { useIsReadOnly } from '../../../store/queries/role';
import { dropTicks, select, useSelection } from '../../../store/ui/selection';
import type { KnownRequest } from '../../../utils/format/timeline';
import { staffText } from '../../../utils/strings/staff';
import { useOpen } from '../../navigation/panels';
import { OnlineButton } from '../../shared/page/OnlineButton';

/** Select all takes this many, and the rest come up once those are moved. */
const MOST_SELECTED = 1000;

/** A table's ticks, and the bar of what can be done with them. With no actions, or for an auditor, it has neither. */
export function useBulkSelection(list: ReturnType<typeof useRequests>, name: string, actions: BulkInput['action'][]) {
  const open = useOpen();
  const isWide = useIsWide();
  const isReadOnly = useIsReadOnly();
  const known = useKnownRequests();
  const text = staffText.queue;
  const { ticked, dropped, isInForm } = useSelection();
  const ids = useMemo(() => new Set(ticked.map(({ id }) => id)), [ticked]);

  // A tick holds for one list and one version of its request, unless a form is showing it.
  useEffect(() => {
    if (!useSelection.getState().isInForm) select([]);
  }, [name]);
  useEffect(() => {
    if (isInForm || !list.data) return;
    const versions = new Map(known(list.data.filter((id) => ids.has(id))).map(({ id, version }) => [id, version]));
    const gone = useSelection.getState().ticked.filter(({ id, version }) => versions.get(id) !== version);
    if (gone.length > 0) dropTicks(gone);
  });
  if (actions.length === 0 || isReadOnly) return {};

  const isAllTicked = ticked.length >= MOST_SELECTED || list.data?.every((id) => ids.has(id)) === true;
  return {
    selection: {
      ids,
      labelOf: ({ requestNo }: KnownRequest) => text.select(requestNo),
      onChange(id: string, isOn: boolean): void {
        const others = useSelection.getState().ticked.filter((other) => other.id !== id);
        select(isOn ? [...others, ...known([id])] : others);
      },
      all: (
        <Check
          hideLabel={isWide}
          label={text.selectAll}
          value={isAllTicked}
          onChange={async (isOn) => select(isOn ? known(await list.upTo(MOST_SELECTED)) : [])}
        />
      ),
    },
    notice: dropped.length > 0 && <Notice tone="waiting" message={text.unticked(dropped)} />,
    bar: ticked.length > 0 && (
      <Wrap spread>
        <Text variant="strong">{text.selected(ticked.length)}</Text>
        <Wrap>
          {actions.map((action) => (
            <OnlineButton
              key={action}
              kind={action === 'close' || action === 'reject' ? 'danger' : 'secondary'}
              label={staffText.desk[action]}
              onPress={() => open('Move', { action })}
            />
          ))}
        </Wrap>
      </Wrap>
    ),
  };
}
