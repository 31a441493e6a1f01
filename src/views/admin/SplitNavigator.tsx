import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import type { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Stack } from '../../components/layout';
import { Layer, SideLink, SplitView, TitleBar, useIsWide } from '../../components/SplitView';
import { useStrings } from '../../components/useStrings';
import { useCity } from '../../store/city';
import { useClaimCount } from '../../store/consumers';
import { admin } from '../../utils/strings/admin';
import { SignOutButton } from '../common/SignOutButton';
import type { StackParams } from '../navigation/routes';
import { sectionNames, sections, shownSection, useOpen, type Section } from './routes';

function Links({ current, onLeave }: { current: Section; onLeave?(): void }) {
  const [strings, open, claims] = [useStrings(), useOpen(), useClaimCount()];
  return (
    <Stack gap={0} role="navigation">
      {sectionNames.map((name) => (
        <SideLink
          key={name}
          label={name === 'Claims' && claims ? strings.claims.counted(claims) : sections[name].title}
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
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const close = (): void => setIsMenuOpen(false);
  if (useIsWide()) return <TitleBar title={sections[section].title} />;
  return (
    <>
      <TitleBar
        title={sections[section].title}
        lead={<Button kind="onBand" icon="menu" iconOnly label={admin.menu} onPress={() => setIsMenuOpen(true)} />}
        trail={<SignOutButton kind="onBand" />}
      />
      {isMenuOpen && (
        <Dialog label={admin.menu} onDismiss={close}>
          <Links current={section} onLeave={close} />
          <Button kind="secondary" label={admin.back} onPress={close} />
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
      <SignOutButton kind="plain" />
    </>
  );
}

function PanelBar({ title, isFirst, onBack }: { title: string; isFirst: boolean; onBack(): void }) {
  return useIsWide() && isFirst ? (
    <TitleBar
      title={title}
      trail={<Button kind="onBand" icon="close" iconOnly label={admin.closePanel} onPress={onBack} />}
    />
  ) : (
    <TitleBar
      title={title}
      lead={<Button kind="onBand" icon="previous" iconOnly label={admin.back} onPress={onBack} />}
    />
  );
}

type State = StackNavigationState<ParamListBase>;

/** A stack whose screens sit side by side where there is room, so that every screen of the app can be a panel. */
function SplitNavigator({ children }: { children: ReactNode }) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder<
    State,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    { title?: string },
    Record<string, never>
  >(StackRouter, { children });
  const [main, ...panels] = state.routes.slice(shownSection(state.routes)) as [State['routes'][0], ...State['routes']];
  const section = main.name as Section;
  const top = panels.at(-1);

  return (
    <NavigationContent>
      <SplitView
        sideBar={<SideBar section={section} />}
        main={
          <Layer key={main.key} isShown>
            <SectionBar section={section} />
            {descriptors[main.key]?.render()}
          </Layer>
        }
        isPanelWide={top?.name === 'Zone'}
        panel={
          top &&
          panels.map(({ key }, index) => (
            <Layer key={key} isShown={key === top.key}>
              <PanelBar
                title={descriptors[key]?.options.title ?? ''}
                isFirst={index === 0}
                onBack={navigation.goBack}
              />
              {descriptors[key]?.render()}
            </Layer>
          ))
        }
      />
    </NavigationContent>
  );
}

/** Typed as the native stack, whose screens it shares. */
export const Split = createNavigatorFactory(SplitNavigator)() as ReturnType<
  typeof createNativeStackNavigator<StackParams>
>;
