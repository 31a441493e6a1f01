import { useStrings } from '../../components/useStrings';
import { useCity } from '../../store/city';
import { formatSize } from '../../utils/sizes';

/** Words a tanker's size in the city's unit. */
export function useSize(): (size: number) => string {
  const [strings, { unit }] = [useStrings(), useCity()];
  return (size) => formatSize(strings, size, unit);
}
