import { useMe } from './profile';

/** An auditor sees an administrator's screens, which then offer no action. */
export const useIsReadOnly = (): boolean => useMe().data?.role === 'auditor';

export const useIsAdmin = (): boolean => useMe().data?.role === 'admin';
export const useIsAgent = (): boolean => useMe().data?.role === 'agent';
