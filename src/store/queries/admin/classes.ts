import { useQuery } from '@tanstack/react-query';
import type { CityInfo, ConsumerClass } from '../../../../domain/schemas/city';
import { cityOptions } from '../city';

export type ListedClass = ConsumerClass & { id: string; isDefault: boolean };

const listed = ({ classes }: CityInfo): ListedClass[] =>
  classes.map((one, index) => ({ ...one, id: one.code, isDefault: index === 0 }));

/** The city's classes as records. They are saved as one list, with the city's details. */
export const useClassList = () => useQuery({ ...cityOptions, select: listed });
