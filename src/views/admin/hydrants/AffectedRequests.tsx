import { useEffect, useEffectEvent } from 'react';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { useRequests } from '../../../store/queries/requests';
import { admin } from '../../../utils/strings/admin';
import { useOpen } from '../../navigation/panels';

const MOST_COUNTED = 1000;

/** The open requests that a pause or a closure leaves waiting, and the way to move them. */
export function AffectedRequests(filter: { hydrantId?: string; from?: string; to?: string }) {
  const text = admin.affected;
  const open = useOpen();
  const { data, more, upTo } = useRequests({ state: 'open', ...filter });
  const count = useEffectEvent(() => upTo(MOST_COUNTED));
  const isLoaded = data !== undefined;
  useEffect(() => void (isLoaded && count()), [isLoaded]);

  if (!data) return null;
  if (data.length === 0) return <Notice tone="good" message={text.none} />;
  return (
    <Card title={text.title(data.length, more !== undefined)}>
      <Text color="muted">{text.body}</Text>
      <Button label={text.move} onPress={() => open('AllRequests', filter)} />
    </Card>
  );
}
