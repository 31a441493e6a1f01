import { useMe } from './profile';

/** An auditor sees an administrator's screens, which then offer no action. */
export const useIsReadOnly = (): boolean => useMe().data?.role === 'auditor';
