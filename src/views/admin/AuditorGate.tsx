import type { ReactElement } from 'react';
import { useIsReadOnly } from '../../store/queries/role';
import { isForAuditors } from './routes';
import { NotForAuditors } from './shared/NotForAuditors';

/** Wraps every screen, so that no link or typed address opens an action for an auditor. */
export function AuditorGate({ route, children }: { route: { name: string; params?: object }; children: ReactElement }) {
  return useIsReadOnly() && !isForAuditors(route) ? <NotForAuditors /> : children;
}
