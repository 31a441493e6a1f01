import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { TapShield } from '../controls/Tappable';
import { ProblemContext } from '../feedback/besideButton';
import { Directed, useDirection } from '../language/Direction';
import { metrics, themed } from '../theme/theme';

/** Used in place of Alert.alert, which does nothing in a browser. */
export function Dialog({ label, onDismiss, children }: { label: string; onDismiss(): void; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Directed direction={useDirection()} style={styles.room}>
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.box} contentContainerStyle={styles.content}>
            {/* Its errors are its own, and not those of the screen behind it. */}
            <ProblemContext value={undefined}>{children}</ProblemContext>
          </ScrollView>
        </Directed>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const useStyles = themed((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  room: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: metrics.gutter,
    paddingVertical: 56,
  },
  box: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    borderRadius: metrics.radius,
    backgroundColor: colors.surface,
  },
  content: { gap: metrics.gutter, padding: 20 },
}));
