import { Button } from '../../components/controls/Button';
import { useIsWide } from '../../components/layout/SplitView';
import { useHasTrackers } from '../../store/queries/positions';
import { trackingText } from '../../utils/strings/tracking';
import { useOpen } from '../navigation/panels';

/** Opens the map, where the fleet has any tracker. It is in the header, since a phone's tab bar is full. */
export function TankersButton() {
  const open = useOpen();
  const isWide = useIsWide();
  if (!useHasTrackers()) return null;
  return (
    <Button kind="onBand" icon="pin" iconOnly={!isWide} label={trackingText.title} onPress={() => open('Tankers')} />
  );
}
