import type { ResidentWords } from '..';

export const ur: Partial<ResidentWords> = {};
