// A browser moves the page for its own keyboard, so these stand-ins keep the animation libraries out of its bundle.
import type { PropsWithChildren, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';

export function KeyboardProvider({ children }: PropsWithChildren) {
  return children;
}

export function KeyboardAwareScrollView({
  ref,
  contentContainerStyle,
  onLayout,
  onContentSizeChange,
  onScroll,
  scrollEventThrottle,
  children,
}: ScrollViewProps & { ref: Ref<ScrollView> }) {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      contentContainerStyle={contentContainerStyle}
      onLayout={onLayout}
      onContentSizeChange={onContentSizeChange}
      onScroll={onScroll}
      scrollEventThrottle={scrollEventThrottle}
    >
      {children}
    </ScrollView>
  );
}

export function KeyboardStickyView({ children }: ViewProps) {
  return <View>{children}</View>;
}

export const listKeyboardProps = {};
