// A browser has these shapes itself, so it downloads no library for them.
export const [Circle, G, Path, Rect, Svg] = ['circle', 'g', 'path', 'rect', 'svg'] as const;
