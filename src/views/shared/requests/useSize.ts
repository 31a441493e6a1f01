import { useStrings } from '../../../components/language/useStrings';
import { useCity } from '../../../store/queries/city';
import { formatSize } from '../../../utils/format/sizes';

/** Words a tanker's size in the city's unit. */
export function useSize(): (size: number) => string {
  const strings = useStrings();
  const { unit } = useCity();
  return (size) => formatSize(strings, size, unit);
}
