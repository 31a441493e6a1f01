import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { useStrings } from '../../components/language/useStrings';
import { Layer, SplitView, TitleBar, useIsWide } from '../../components/layout/SplitView';
import type { Stack } from './Navigators';
import { PanelsContext, shownSection } from './panels';

type State = StackNavigationState<ParamListBase>;
type Route = State['routes'][number];

interface Frame {
  sections: string[];
  sideBar?(section: string): ReactNode;
  titleBar?(section: string): ReactNode;
  isPanelWide(section: Route, panel: Route): boolean;
}

function PanelBar({ title, isFirst, onBack }: { title: string; isFirst: boolean; onBack(): void }) {
  const text = useStrings().panel;
  return useIsWide() && isFirst ? (
    <TitleBar
      title={title}
      trail={<Button kind="onBand" icon="close" iconOnly label={text.closePanel} onPress={onBack} />}
    />
  ) : (
    <TitleBar
      title={title}
      lead={<Button kind="onBand" icon="previous" iconOnly label={text.back} onPress={onBack} />}
    />
  );
}

function SplitNavigator({ sections, sideBar, titleBar, isPanelWide, children }: Frame & { children: ReactNode }) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder<
    State,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    { title?: string },
    Record<string, never>
  >(StackRouter, { children });
  const [main, ...panels] = state.routes.slice(shownSection(state.routes, sections)) as [Route, ...Route[]];
  const top = panels.at(-1);
  const openId = (panels[0]?.params as { id?: string } | undefined)?.id;

  return (
    <NavigationContent>
      <PanelsContext value={{ sections, openId }}>
        <SplitView
          sideBar={sideBar?.(main.name)}
          main={
            <Layer key={main.key} isShown>
              {titleBar?.(main.name)}
              {descriptors[main.key]?.render()}
            </Layer>
          }
          isPanelWide={top && isPanelWide(main, top)}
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
      </PanelsContext>
    </NavigationContent>
  );
}

/**
 * A stack whose screens sit side by side where there is room, so that every screen of the app can be a panel. It is
 * typed as the native stack, whose screens it shares.
 */
export function createSplit(frame: Frame) {
  const Navigator = ({ children }: { children: ReactNode }) => <SplitNavigator {...frame}>{children}</SplitNavigator>;
  return createNavigatorFactory(Navigator)() as typeof Stack;
}
