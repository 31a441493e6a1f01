import { View } from 'react-native';
import { encode } from 'uqr';
import { Path, Rect, Svg } from './svg';

const SIZE = 240;

/** Dark on white in both colour schemes, as scanners expect. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { data, size } = encode(text, { border: 4 });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View role="img" aria-label={label} style={{ alignSelf: 'center' }}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="#FFFFFF" />
        <Path d={squares.join('')} fill="#000000" />
      </Svg>
    </View>
  );
}
