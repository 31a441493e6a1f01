import { CommonActions, useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { uniqueId } from '../../store/api/uniqueId';
import type { StackParams } from './routes';

/** The screens beside which the others open, and the id of the record that the panel opened on. */
export const PanelsContext = createContext<{ sections: string[]; openId?: string }>({ sections: ['Tabs'] });

/** Earlier sections stay in the stack, for Back. The last is the one on show, and what follows it is its panel. */
export const shownSection = (routes: { name: string }[], sections: string[]): number =>
  routes.map(({ name }) => sections.includes(name)).lastIndexOf(true);

/** Closes the panel, which asks first if it holds something unsaved, and then opens a section or another panel. */
export function useOpen() {
  const navigation = useNavigation();
  const { sections } = useContext(PanelsContext);
  return <Name extends keyof StackParams>(name?: Name, params?: StackParams[Name]): void =>
    (navigation.getParent() ?? navigation).dispatch((state) => {
      // City is a form, and a form asks only when it is taken out of the stack.
      const kept = state.routes
        .slice(0, shownSection(state.routes, sections) + 1)
        .filter((route) => route.name !== 'City');
      const routes = [...kept, ...(name ? [{ key: uniqueId(), name, params }] : [])];
      return CommonActions.reset({ ...state, index: routes.length - 1, routes });
    });
}

export const useOpenId = (): string | undefined => useContext(PanelsContext).openId;
