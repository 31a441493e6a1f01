import type { Flag } from '../../../domain/schemas/flags';
import { flagsText } from '../strings/flags';

export const describeFlag = ({ kind, staffName, driverName, passed }: Flag): string =>
  flagsText.happened[kind]({ clerk: staffName, driver: driverName ?? flagsText.theDriver, passed: passed ?? 0 });
