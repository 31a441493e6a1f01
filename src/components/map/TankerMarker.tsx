import { StyleSheet, Text, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { Circle, Path, Svg } from '../graphics/svg';
import { tankerPaint, tankerShape } from './tankerShape';
import { mapColors, type TankerMark } from './types';

const CAPTION_HEIGHT = 18;
const { size, disc, path } = tankerShape;

/** A tanker on the phone's map. */
export function TankerMarker({ tanker, onPress }: { tanker: TankerMark; onPress(): void }) {
  const { at, label, caption, isSilent } = tanker;
  const { ground, ink, dashes } = tankerPaint(isSilent);
  return (
    <Marker
      accessibilityLabel={label}
      coordinate={{ latitude: at.lat, longitude: at.lng }}
      anchor={{ x: 0.5, y: size / 2 / (size + CAPTION_HEIGHT) }}
      zIndex={1}
      stopPropagation
      onPress={onPress}
    >
      <View style={styles.marker}>
        <Svg width={size} height={size}>
          <Circle {...disc} fill={ground} stroke={ink} strokeDasharray={dashes} />
          <Path d={path} fill={ink} />
        </Svg>
        {caption !== undefined && (
          <Text allowFontScaling={false} style={styles.caption}>
            {caption}
          </Text>
        )}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  marker: { height: size + CAPTION_HEIGHT, alignItems: 'center' },
  caption: {
    paddingHorizontal: 4,
    fontSize: 12,
    fontWeight: '700',
    color: mapColors.tanker,
    backgroundColor: '#FFFFFF',
  },
});
