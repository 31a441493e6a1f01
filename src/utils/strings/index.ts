import type { CityInfo } from '../../../domain/schemas/city';
import type { en } from './en';

/** The app's strings in one language. Once the city has loaded they carry its clock, by which times are written. */
export type Strings = typeof en & { cityClock?: Partial<Pick<CityInfo, 'today' | 'utcOffsets'>> };
