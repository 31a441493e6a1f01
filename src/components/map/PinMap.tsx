import { View } from 'react-native';
import { Icon } from '../graphics/Icon';
import { Directed } from '../language/Direction';
import { metrics, themed } from '../theme/theme';
import { MapCanvas } from './MapCanvas';
import type { PinMapProps } from './types';

interface Props extends PinMapProps {
  showCentre?: boolean;
  isTall?: boolean;
  /** It takes the room that its parent has left. */
  fills?: boolean;
}

/** Google's map on a phone, Leaflet in a browser. It is never mirrored. */
export function PinMap({ showCentre, isTall, fills, ...props }: Props) {
  const styles = useStyles();
  const height = isTall ? 380 : props.editing || props.tankers?.length ? 260 : 180;
  return (
    <Directed direction="ltr" style={[styles.frame, fills ? styles.filling : { height }]}>
      <MapCanvas {...props} />
      {showCentre && (
        <View style={styles.centre}>
          <Icon name="crosshair" color="band" size={28} />
        </View>
      )}
    </Directed>
  );
}

const useStyles = themed((colors) => ({
  frame: { overflow: 'hidden', borderRadius: metrics.radius, borderWidth: 1, borderColor: colors.outline },
  filling: { flex: 1 },
  centre: { position: 'absolute', top: '50%', left: '50%', margin: -14, zIndex: 1000, pointerEvents: 'none' },
}));
