import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMirror } from '../language/Direction';
import { column, metrics, themed, useColors } from '../theme/theme';
import { Circle, G, Path, Rect, Svg } from './svg';

/** `share` is its capacity beside the largest tanker's. A smaller one has a shorter tank, and then fewer wheels. */
export function TankerArt({ width = 200, share = 1 }: { width?: number; share?: number }) {
  const cut = 90 * (1 - Math.max(share, 0.25));
  const wheels = [42 + cut * 0.8, ...(share > 0.5 ? [72 + cut * 0.8] : []), 166];
  const { water } = useColors();
  // The tanker keeps its colours on every ground.
  const steel = '#8FB0CC';
  const navy = '#12304D';
  return (
    <View aria-hidden style={[{ width }, useMirror()]}>
      <Svg width={width} height={width / 2} viewBox={`${cut / 2} 0 200 100`}>
        <Rect x={58 + cut / 2} y={8} width={24} height={10} rx={3} fill={steel} />
        <Rect x={6 + cut} y={15} width={128 - cut} height={54} rx={25} fill={water} />
        {share > 0.5 && <Path d={`M${34 + cut} 15v54M106 15v54`} stroke="#1F78C8" strokeWidth={4} />}
        <Path d={`M${70 + cut / 2} 26c-5 7-11 13-11 20a11 11 0 0 0 22 0c0-7-6-13-11-20Z`} fill="#FFFFFF" />
        <Path d="M140 32a6 6 0 0 1 6-6h24a8 8 0 0 1 7 4l13 22a12 12 0 0 1 2 6v20h-52Z" fill="#F5B83D" />
        <Path d="M149 34h20l11 19h-31Z" fill={navy} />
        <Rect x={10 + cut} y={70} width={186 - cut} height={9} rx={4} fill={steel} />
        {wheels.map((x) => (
          <G key={x}>
            <Circle cx={x} cy={83} r={13} fill={navy} stroke={steel} strokeWidth={2} />
            <Circle cx={x} cy={83} r={5} fill="#FFFFFF" />
          </G>
        ))}
      </Svg>
    </View>
  );
}

/** The band of deep water at the top of a screen, ending in a wave. */
export function WaveBand({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { water, ground } = useColors();
  return (
    <View style={styles.band}>
      <View style={styles.content}>{children}</View>
      <View aria-hidden style={styles.wave}>
        <Svg width="100%" height={28} viewBox="0 0 360 28" preserveAspectRatio="none">
          <Path d="M0 8C50 22 95 20 150 10S280-4 360 14V28H0Z" fill={water} />
          <Path d="M0 22C60 10 110 12 175 20S300 26 360 16V29H0Z" fill={ground} />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  band: { backgroundColor: colors.band },
  content: { ...column, gap: 4, paddingHorizontal: metrics.gutter, paddingBottom: 8 },
  wave: { marginBottom: -1 },
}));
