import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { useStrings } from '../../components/language/useStrings';
import { Rule, Stack } from '../../components/layout/containers';
import { Dialog } from '../../components/layout/Dialog';
import { SideLink, TitleBar, useIsWide } from '../../components/layout/SplitView';
import { Text } from '../../components/theme/Text';
import { metrics } from '../../components/theme/theme';
import { useCity } from '../../store/queries/city';
import { useClaimCount } from '../../store/queries/consumers';
import { useHasTrackers } from '../../store/queries/positions';
import { useIsReadOnly } from '../../store/queries/role';
import { admin } from '../../utils/strings/admin';
import { staffText } from '../../utils/strings/staff';
import { useOpen } from '../navigation/panels';
import { createSplit } from '../navigation/SplitNavigator';
import { SignOutButton } from '../shared/account/SignOutButton';
import { firstOfSetUp, isForAuditors, sectionNames, sections, type Section } from './routes';

/** In a shorter window the whole bar scrolls, so that the set-up's links keep some room. */
const LEAST_HEIGHT = 700;

const daily = sectionNames.slice(0, sectionNames.indexOf(firstOfSetUp));
const setUp = sectionNames.slice(daily.length);

function Links({ names, current, onLeave }: { names: Section[]; current: Section; onLeave?(): void }) {
  const open = useOpen();
  const claims = useClaimCount();
  const isReadOnly = useIsReadOnly();
  const hasTrackers = useHasTrackers();
  const offered = names.filter(
    (name) => (name !== 'AllTankers' || hasTrackers) && (!isReadOnly || isForAuditors({ name })),
  );
  return offered.map((name) => (
    <SideLink
      key={name}
      label={name === 'Claims' && claims ? staffText.claims.counted(claims) : sections[name].title}
      icon={sections[name].icon}
      isCurrent={name === current}
      onPress={() => (onLeave?.(), open(name))}
    />
  ));
}

function SetUpHeading() {
  return (
    <>
      <Rule />
      <Text variant="small" color="muted" style={styles.heading}>
        {admin.setUp}
      </Text>
    </>
  );
}

/** In a narrow window the side bar is a menu. */
function SectionBar({ section }: { section: Section }) {
  const strings = useStrings();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const close = (): void => setIsMenuOpen(false);
  const { title } = sections[section];
  const signOut = <SignOutButton kind="onBand" />;
  if (useIsWide()) return <TitleBar title={title} trail={signOut} />;
  return (
    <>
      <TitleBar
        title={title}
        lead={<Button kind="onBand" icon="menu" iconOnly label={admin.menu} onPress={() => setIsMenuOpen(true)} />}
        trail={signOut}
      />
      {isMenuOpen && (
        <Dialog label={admin.menu} onDismiss={close}>
          <Stack gap={0} role="navigation">
            <Links names={daily} current={section} onLeave={close} />
            <SetUpHeading />
            <Links names={setUp} current={section} onLeave={close} />
          </Stack>
          <Button kind="secondary" label={strings.panel.back} onPress={close} />
        </Dialog>
      )}
    </>
  );
}

/** A link that is cut in half shows that more follow, where scroll bars are hidden. */
const endingMidLink = (room: number): number => room - ((room + metrics.target / 2) % metrics.target);

function SideBar({ section }: { section: Section }) {
  const height = Math.max(useWindowDimensions().height, LEAST_HEIGHT);
  const [room, setRoom] = useState(height);
  return (
    <View style={{ height }}>
      <TitleBar title={useCity().name} />
      <View role="navigation" style={styles.fill}>
        <Links names={daily} current={section} />
        <SetUpHeading />
        <View style={styles.fill} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
          <ScrollView style={{ maxHeight: endingMidLink(room) }}>
            <Links names={setUp} current={section} />
          </ScrollView>
        </View>
      </View>
    </View>
  );
}

export const Split = createSplit({
  sections: sectionNames,
  sideBar: (section) => <SideBar section={section as Section} />,
  titleBar: (section) => <SectionBar section={section as Section} />,
  isPanelWide: (_section, panel) => panel.name === 'Zone',
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { paddingHorizontal: metrics.gutter, paddingTop: 8 },
});
