import { Platform, StyleSheet, useColorScheme } from 'react-native';

const light = {
  band: '#0A3D6B',
  onBand: '#FFFFFF',
  onBandMuted: '#C4DFF6',
  water: '#3D9BE9',
  primary: '#0B5CAD',
  onPrimary: '#FFFFFF',
  ground: '#EAF3FA',
  surface: '#FFFFFF',
  ink: '#0C2135',
  muted: '#465E76',
  line: '#CDDDEA',
  outline: '#71899F',
  scrim: 'rgba(4, 16, 28, 0.6)',
  // Each status tone is a text colour and the ground that it sits on.
  info: '#0A4F96',
  infoGround: '#DCECFB',
  waiting: '#6B4300',
  waitingGround: '#FDEBC3',
  good: '#0D5C39',
  goodGround: '#D6F1E2',
  bad: '#A8201A',
  badGround: '#FCE3E0',
  neutral: '#3D5266',
  neutralGround: '#E2E9F0',
};

const dark: Colors = {
  ...light,
  band: '#0D2F50',
  primary: '#85C4FF',
  onPrimary: '#04213D',
  ground: '#07131F',
  surface: '#112538',
  ink: '#EAF3FA',
  muted: '#A7BDD1',
  line: '#27415A',
  info: '#B5DAFF',
  infoGround: '#153E66',
  waiting: '#FFD98A',
  waitingGround: '#45300A',
  good: '#9BE5BE',
  goodGround: '#0F3E2A',
  bad: '#FFB4AC',
  badGround: '#521A17',
  neutral: '#C5D4E2',
  neutralGround: '#24384B',
};

export type Colors = typeof light;
export type Tone = 'info' | 'waiting' | 'good' | 'bad' | 'neutral';

export const metrics = { gutter: 16, gap: 12, radius: 10, target: 48, row: 44, column: 680 };

/** Phones have an Urdu font, and swap left for right by themselves. A browser is given both. */
export const urduType = Platform.select({
  web: { fontFamily: 'Naskh,System', textAlign: 'right' } as const,
  default: { fontFamily: 'System', textAlign: 'left' } as const,
});

/** Centres content in a wide window. */
export const column = { width: '100%', maxWidth: metrics.column, alignSelf: 'center' } as const;
export const pressed = { opacity: 0.7 };

export const useIsDark = (): boolean => useColorScheme() === 'dark';
export const useColors = (): Colors => (useIsDark() ? dark : light);

/** Gives a hook for a style sheet, which is built once for each colour scheme, when it is first drawn. */
export function themed<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets = new Map<Colors, T>();
  return function useStyles() {
    const colors = useColors();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(build(colors)));
    return sheets.get(colors) as T;
  };
}
