import { Text } from '../../../components/theme/Text';
import { useCity } from '../../../store/queries/city';
import { nameOfClass } from '../../../utils/format/classes';

/** The name of a class, where the city has several. */
export function useClassName(code: string): string | undefined {
  const { classes } = useCity();
  return classes.length > 1 ? nameOfClass(classes, code) : undefined;
}

/** A request's class, in its row. */
export function ClassLine({ code }: { code: string }) {
  const name = useClassName(code);
  if (!name) return null;
  return (
    <Text variant="small" color="muted">
      {name}
    </Text>
  );
}
