// A browser's keyboard shortcuts. A phone has none.
import type { View } from 'react-native';

export const hasShortcuts: boolean = false;

/** By the key's name in lower case. */
export const useShortcuts: (
  keys: Record<string, (() => unknown) | false | undefined>,
  isOn: boolean,
) => void = () => {};

export const bringIntoView: (view: View | null) => void = () => {};
