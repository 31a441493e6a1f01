import { createContext, useContext, useRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

/** How the screen around brings one of its parts into sight. */
export const RevealContext = createContext<((part: View) => void) | undefined>(undefined);

/** The screen scrolls to this, once, when it appears. */
export function ScrollStop({ children }: { children: ReactNode }) {
  const reveal = useContext(RevealContext);
  const view = useRef<View>(null);
  const isDone = useRef(false);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen has no size yet.
    if (isDone.current || layout.height === 0 || !view.current) return;
    isDone.current = true;
    reveal?.(view.current);
  }
  return (
    <View ref={view} onLayout={onLayout}>
      {children}
    </View>
  );
}
