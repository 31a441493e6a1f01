import { formatAge } from '../../utils/format/dates';
import { useStrings } from '../language/useStrings';
import { Banner } from './Banner';

interface Props {
  /** False where the service answers but could not give newer data. */
  isOffline: boolean;
  /** How old the data on screen is, where there is any. */
  age?: number;
}

export function OfflineBanner({ isOffline, age }: Props) {
  const strings = useStrings();
  return (
    <Banner
      icon="offline"
      tone="waiting"
      title={isOffline ? strings.offline.title : strings.offline.stale}
      body={age === undefined ? strings.offline.waiting : strings.offline.savedAgo(formatAge(strings, age))}
    />
  );
}
