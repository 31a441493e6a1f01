import { createContext, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Tappable } from '../controls/Tappable';
import { Icon, type IconName } from '../graphics/Icon';
import { Heading, Text } from '../theme/Text';
import { metrics, pressed, themed } from '../theme/theme';
import { outOfSight } from './KeptPanes';

const WIDE_FROM = 1000;

export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;

/** True inside a panel while the main part shows beside it. */
export const IsBesideContext = createContext(false);

interface Props {
  /** Shown only in a wide window. */
  sideBar?: ReactNode;
  main: ReactNode;
  /** Beside the main part in a wide window, and in its place in a narrow one. */
  panel?: ReactNode;
  /** The panel needs the main part's room too. */
  isPanelWide?: boolean;
}

export function SplitView({ sideBar, main, panel, isPanelWide }: Props) {
  const styles = useStyles();
  const isWide = useIsWide();
  const isBeside = isWide && !isPanelWide;
  return (
    <View style={styles.split}>
      {isWide && sideBar && <ScrollView style={styles.sideBar}>{sideBar}</ScrollView>}
      <Layer isShown={!panel || isBeside}>{main}</Layer>
      {panel && (
        <View style={isBeside ? styles.panel : styles.fill}>
          <IsBesideContext value={isBeside}>{panel}</IsBesideContext>
        </View>
      )}
    </View>
  );
}

/** Stays mounted while it is covered, so that it keeps what was typed and where it was scrolled. */
export function Layer({ isShown, children }: { isShown: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View aria-hidden={!isShown} style={isShown ? styles.fill : outOfSight}>
      {children}
    </View>
  );
}

export function TitleBar({ title, lead, trail }: { title: string; lead?: ReactNode; trail?: ReactNode }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top, minHeight: 56 + top }]}>
      {lead}
      <Heading variant="title" color="onBand" style={[styles.fill, !lead && styles.inset]}>
        {title}
      </Heading>
      {trail}
    </View>
  );
}

interface LinkProps {
  label: string;
  icon: IconName;
  isCurrent: boolean;
  onPress(): void;
}

export function SideLink({ label, icon, isCurrent, onPress }: LinkProps) {
  const styles = useStyles();
  return (
    <Tappable
      role="link"
      aria-current={isCurrent ? 'page' : undefined}
      onPress={onPress}
      style={(state) => [styles.link, isCurrent && styles.current, state.pressed && pressed]}
    >
      <Icon name={icon} size={20} color={isCurrent ? 'primary' : 'muted'} />
      <Text variant="label" color={isCurrent ? 'primary' : 'ink'}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  sideBar: {
    flexGrow: 0,
    flexShrink: 0,
    width: 208,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1, minWidth: 0 },
  panel: { width: 420, borderLeftWidth: 1, borderColor: colors.outline },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 4, backgroundColor: colors.band },
  inset: { paddingLeft: 12 },
  link: {
    minHeight: metrics.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderLeftWidth: 4,
    borderColor: 'transparent',
  },
  current: { borderColor: colors.primary, backgroundColor: colors.infoGround },
}));
