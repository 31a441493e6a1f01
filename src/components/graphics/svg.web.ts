// A browser has these shapes itself, so it downloads no library for them.
export const Circle = 'circle';
export const G = 'g';
export const Path = 'path';
export const Rect = 'rect';
export const Svg = 'svg';
