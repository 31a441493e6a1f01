import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ProblemContext } from '../feedback/besideButton';
import { RepeatedProblems } from '../feedback/Notice';
import { column, metrics, themed } from '../theme/theme';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { RevealContext } from './ScrollStop';
import { useProblemsOutOfSight } from './useProblemsOutOfSight';

export interface ScreenProps {
  /** Stays above the content: filters and the offline banner. */
  top?: ReactNode;
  /** Scrolls with the content, at the window's full width. */
  hero?: ReactNode;
  /** Stays at the foot, above the keyboard: the main action. */
  footer?: ReactNode;
  /** The content is a list, which scrolls by itself. */
  isList?: boolean;
  /** A tab bar below already clears the home indicator. */
  hasTabBar?: boolean;
  /** The content scrolls back to its start whenever this changes. */
  stage?: string;
  children: ReactNode;
}

/** Owns the safe area, the keyboard and scrolling. */
export function Screen({ top, hero, footer, isList, hasTabBar, stage, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = hasTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const scroll = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  useEffect(() => void scroll.current?.scrollTo({ y: 0, animated: false }), [stage]);

  const { problems, report, measuring } = useProblemsOutOfSight(scroll);
  const hasFooter = Boolean(footer) || problems.length > 0;

  const content = useRef<View>(null);
  const { height } = useWindowDimensions();
  function reveal(part: View): void {
    if (!content.current) return;
    part.measureLayout(content.current, (_x, y) => {
      // A part in the upper half is in sight already, with the heading above it.
      if (y > height / 2) scroll.current?.scrollTo({ y: y - 3 * metrics.gutter, animated: false });
    });
  }

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {top}
      {isList ? (
        children
      ) : (
        <KeyboardAwareScrollView
          {...measuring}
          ref={scroll}
          keyboardShouldPersistTaps="handled"
          bottomOffset={footerHeight + 2 * metrics.gutter}
          contentContainerStyle={[styles.scroll, !hasFooter && { paddingBottom: bottom }]}
        >
          {hero}
          <View ref={content} style={styles.content}>
            <ProblemContext value={report}>
              <RevealContext value={reveal}>{children}</RevealContext>
            </ProblemContext>
          </View>
        </KeyboardAwareScrollView>
      )}
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View style={[styles.footer, { paddingBottom: bottom }]}>
            <View style={styles.actions} onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
              <RepeatedProblems problems={problems} />
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  scroll: { flexGrow: 1 },
  content: { ...column, flexGrow: 1, gap: metrics.gutter, padding: metrics.gutter },
  footer: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  actions: { ...column, gap: 8, paddingHorizontal: metrics.gutter, paddingVertical: 10 },
}));
