import { useEffect, useEffectEvent } from 'react';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { useCity } from '../../../store/queries/city';
import { useListedRequests, useRequests, type RequestFilter } from '../../../store/queries/requests';
import { addDays } from '../../../utils/format/dates';
import { admin } from '../../../utils/strings/admin';
import { useOpen } from '../../navigation/panels';
import { WriteButton } from '../../shared/page/WriteButton';

const text = admin.affected;
const MOST_COUNTED = 1000;

type Days = { hydrantId?: string; from: string; to: string };

/** A list, loaded far enough to be counted. */
function useCounted(filter: RequestFilter) {
  const { data, more, upTo } = useRequests(filter);
  const count = useEffectEvent(() => upTo(MOST_COUNTED));
  const loaded = data && JSON.stringify(filter);
  useEffect(() => void (loaded && count()), [loaded]);
  return data && { ids: data, count: data.length, isMore: more !== undefined };
}

/** A closure holds up the requests for its days, and the late ones too, which would have gone out on those days. */
function useHeldUp({ hydrantId, from, to }: Days) {
  const { today } = useCity();
  const days = { hydrantId, from: from < today ? today : from, to };
  const booked = useCounted({ state: 'open', ...days });
  const late = useCounted({ hydrantId, late: true, order: 'due' });
  const [oldest] = useListedRequests(late?.ids.slice(0, 1) ?? []);
  const lateDays = { hydrantId, from: oldest?.preferredDate, to: addDays(today, -1) };
  return booked && late && { booked, days, late, lateDays };
}

function Group({
  title,
  body,
  action,
  filter,
}: Record<'title' | 'body' | 'action', string> & { filter: Partial<Days> }) {
  const open = useOpen();
  return (
    <Card title={title}>
      <Text color="muted">{body}</Text>
      <WriteButton label={action} onPress={() => open('AllRequests', filter)} />
    </Card>
  );
}

/** The open requests that a pause leaves waiting, and the way to move them. */
export function AffectedByPause({ hydrantId }: { hydrantId: string }) {
  const open = useCounted({ state: 'open', hydrantId });
  if (!open) return null;
  if (open.count === 0) return <Notice tone="good" message={text.none} />;
  return (
    <Group title={text.title(open.count, open.isMore)} body={text.body} action={text.move} filter={{ hydrantId }} />
  );
}

/** Whom a closure would hold up, before it is saved. */
export function ClosureWarning(closure: Days) {
  const heldUp = useHeldUp(closure);
  if (!heldUp) return null;
  const { booked, late } = heldUp;
  const counts = [
    booked.count > 0 && `${text.title(booked.count, booked.isMore)}.`,
    late.count > 0 && `${text.late(late.count, late.isMore)}.`,
  ];
  return <Notice isWarning message={counts.filter(Boolean).join(' ')} />;
}

/** Whom a closure holds up, and the way to move them. */
export function AffectedByClosure(closure: Days) {
  const heldUp = useHeldUp(closure);
  if (!heldUp) return null;
  const { booked, days, late, lateDays } = heldUp;
  if (booked.count + late.count === 0) return <Notice tone="good" message={text.none} />;
  return (
    <>
      {booked.count > 0 && (
        <Group title={text.title(booked.count, booked.isMore)} body={text.body} action={text.move} filter={days} />
      )}
      {late.count > 0 && (
        <Group
          title={text.late(late.count, late.isMore)}
          body={text.lateBody}
          action={text.moveLate}
          filter={lateDays}
        />
      )}
    </>
  );
}
