// The second tap of a double tap would land on whatever the first one brought up. So for a moment after each tap an
// invisible shield covers that spot, and only that spot.
import { useEffect } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent, type PressableProps } from 'react-native';
import { create } from 'zustand';
import { Directed } from '../language/Direction';

const SHIELD_MILLISECONDS = 450;
const SHIELD_SIZE = 72;

const useLastTap = create<{ x: number; y: number } | undefined>(() => undefined);

/** Everything that the app itself makes pressable. */
export function Tappable({ onPress, ...props }: Omit<PressableProps, 'onPress'> & { onPress(): unknown }) {
  function press(event?: GestureResponderEvent): void {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A key press has no place.
    if (x && y) useLastTap.setState({ x, y }, true);
    onPress();
  }
  return <Pressable {...props} onPress={press} />;
}

/** Goes last in each layer that fills the window: the app's root, and a dialog. */
export function TapShield() {
  const tap = useLastTap();
  useEffect(() => {
    const timer = tap && setTimeout(() => useLastTap.setState(undefined, true), SHIELD_MILLISECONDS);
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
      {' '}
      <View
        aria-hidden
        testID="tap-shield"
        onStartShouldSetResponder={() => true}
        style={[{ position: 'absolute' }, box]}
      />
    </Directed>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
});
