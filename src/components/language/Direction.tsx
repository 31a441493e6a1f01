import { createContext, useContext, useLayoutEffect, type ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import type { Language } from '../../../domain/words';
import type { Strings } from '../../utils/strings';
import type { Direction } from '../../utils/strings/language';
import { markDocument } from './document';
import { StringsContext } from './useStrings';

const DirectionContext = createContext<Direction>('ltr');

export const useDirection = (): Direction => useContext(DirectionContext);
export const useIsRtl = (): boolean => useDirection() === 'rtl';

/** Turns a picture that points along the line of reading. */
export const useMirror = () => useIsRtl() && { transform: [{ scaleX: -1 }] };

/** Lays its content out in one direction. I18nManager would need a restart, and does nothing in a browser. */
export function Directed({ direction, style, ...props }: ViewProps & { direction: Direction }) {
  const directed = Platform.OS === 'web' ? { dir: direction, style } : { style: [style, { direction }] };
  return <View {...props} {...directed} />;
}

interface Props {
  language: Language;
  direction: Direction;
  strings: Strings;
  children: ReactNode;
}

/** Puts a whole app in a language. A change mounts nothing anew, so what was typed stays. */
export function InLanguage({ language, direction, strings, children }: Props) {
  useLayoutEffect(() => markDocument(language, direction), [language, direction]);
  return (
    <StringsContext value={strings}>
      <DirectionContext value={direction}>
        <Directed direction={direction} style={{ flex: 1 }}>
          {children}
        </Directed>
      </DirectionContext>
    </StringsContext>
  );
}
