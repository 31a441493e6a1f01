import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { useStrings } from '../../components/language/useStrings';
import { Stack } from '../../components/layout/containers';
import { Dialog } from '../../components/layout/Dialog';
import { SideLink, TitleBar, useIsWide } from '../../components/layout/SplitView';
import { useCity } from '../../store/queries/city';
import { useClaimCount } from '../../store/queries/consumers';
import { useIsReadOnly } from '../../store/queries/role';
import { admin } from '../../utils/strings/admin';
import { staffText } from '../../utils/strings/staff';
import { useOpen } from '../navigation/panels';
import { createSplit } from '../navigation/SplitNavigator';
import { SignOutButton } from '../shared/account/SignOutButton';
import { isForAuditors, sectionNames, sections, type Section } from './routes';

function Links({ current, onLeave }: { current: Section; onLeave?(): void }) {
  const open = useOpen();
  const claims = useClaimCount();
  const isReadOnly = useIsReadOnly();
  const offered = sectionNames.filter((name) => !isReadOnly || isForAuditors({ name }));
  return (
    <Stack gap={0} role="navigation">
      {offered.map((name) => (
        <SideLink
          key={name}
          label={name === 'Claims' && claims ? staffText.claims.counted(claims) : sections[name].title}
          icon={sections[name].icon}
          isCurrent={name === current}
          onPress={() => (onLeave?.(), open(name))}
        />
      ))}
    </Stack>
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
          <Links current={section} onLeave={close} />
          <Button kind="secondary" label={strings.panel.back} onPress={close} />
        </Dialog>
      )}
    </>
  );
}

function SideBar({ section }: { section: Section }) {
  return (
    <>
      <TitleBar title={useCity().name} />
      <Links current={section} />
    </>
  );
}

export const Split = createSplit({
  sections: sectionNames,
  sideBar: (section) => <SideBar section={section as Section} />,
  titleBar: (section) => <SectionBar section={section as Section} />,
  isPanelWide: (_section, panel) => panel.name === 'Zone',
});
