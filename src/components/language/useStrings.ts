import { createContext, useContext } from 'react';
import type { Strings } from '../../utils/strings';
import { en } from '../../utils/strings/en';

export const StringsContext = createContext<Strings>(en);

/** Read these while rendering. A copy kept in a module or in state would outlast a change of language. */
export const useStrings = (): Strings => useContext(StringsContext);
