// The second tap of a double tap would land on whatever the first one brought up. So for a moment after each tap an
// invisible shield covers that spot, and only that spot.
import { useEffect } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type PressableProps,
  type ViewStyle,
} from 'react-native';
import { create } from 'zustand';
import { Directed } from '../language/Direction';

const SHIELD_MILLISECONDS = 450;
/** A hand that is unsure whether a button took taps it again more slowly, and often just as its answer comes. */
const BUTTON_SHIELD_MILLISECONDS = 900;
const SHIELD_SIZE = 72;

const useLastTap = create<{ x: number; y: number; lasts: number } | undefined>(() => undefined);
let taps = 0;
const countTap = (): number => ++taps;

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress(): unknown;
  /** It saves or leads on, and is not tapped in quick succession as a tick or a calendar's arrow is. */
  isAction?: boolean;
}

/** Everything that the app itself makes pressable. Where `onPress` gives a promise, the shield returns when that ends. */
export function Tappable({ onPress, isAction, ...props }: Props) {
  function press(event?: GestureResponderEvent): void {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    const tap = countTap();
    function shield(): void {
      const lasts = isAction ? BUTTON_SHIELD_MILLISECONDS : SHIELD_MILLISECONDS;
      // A key press has no place, and after another tap the user has moved on.
      if (x && y && tap === taps) useLastTap.setState({ x, y, lasts }, true);
    }
    shield();
    const work = onPress();
    if (work instanceof Promise) void work.finally(shield);
  }
  return <Pressable {...props} onPress={press} />;
}

/** Goes last in each layer that fills the window: the app's root, and a dialog. */
export function TapShield() {
  const tap = useLastTap();
  useEffect(() => {
    const timer = tap && setTimeout(() => useLastTap.setState(undefined, true), tap.lasts);
    return () => clearTimeout(timer);
  }, [tap]);
  if (!tap) return null;

  const box = {
    left: tap.x - SHIELD_SIZE / 2,
    top: tap.y - SHIELD_SIZE / 2,
    width: SHIELD_SIZE,
    height: SHIELD_SIZE,
  };
  // A phone that is set to Urdu would take `left` to mean right.
  return (
    <Directed direction="ltr" style={styles.layer}>
      <View aria-hidden testID="tap-shield" onStartShouldSetResponder={() => true} style={[styles.shield, box]} />
    </Directed>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  // Or a mouse's second click would select the text around it.
  shield: { position: 'absolute', userSelect: 'none' } as ViewStyle,
});
