// Each role's screens are a file of their own, so that a browser fetches only those that its user can open.
import type { ComponentType } from 'react';
import { onDemand } from '../components/feedback/onDemand.web';
import { Screen } from '../components/layout/Screen';

function screenOnDemand<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  const Content = onDemand(load, { failure: (strings) => strings.failedToLoad, mayReload: true });
  return function LazyScreen(props: Props) {
    return (
      <Screen isList>
        <Content {...props} />
      </Screen>
    );
  };
}

export const AdminRoot = screenOnDemand(async () => (await import('./admin/AdminRoot')).AdminRoot);
export const AgentRoot = screenOnDemand(async () => (await import('./agent/AgentRoot')).AgentRoot);
export const DeskRoot = screenOnDemand(async () => (await import('./desk/DeskRoot')).DeskRoot);
export const ResidentScreen = screenOnDemand(async () => (await import('./resident/residentScreens')).ResidentScreen);
