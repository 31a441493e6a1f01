import { limits } from '../../../domain/limits';
import { groupThousands } from '../../../domain/numbers';

/** What staff and programs are told of input that is past a limit. */
export const bounds = {
  tooManyUploads: 'Other files are being imported just now.',
  tooManyZones: (count: number) =>
    `That would make ${groupThousands(count)} zones, and a city has at most ${groupThousands(limits.zones)}. Remove or merge some.`,
  json: {
    depth: 'The body is nested too deeply.',
    items: 'The body has too many values.',
  },
};
