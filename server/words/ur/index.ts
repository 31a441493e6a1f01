import type { ResidentWords } from '..';
import { urduFieldWords } from '../../../domain/urdu';
import { pushes } from './pushes';
import { refusals } from './refusals';
import { texts } from './texts';

export const ur: ResidentWords = { ...refusals, text: texts, push: pushes, field: urduFieldWords };
