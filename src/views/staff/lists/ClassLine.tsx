import { Text } from '../../../components/theme/Text';
import { useCity } from '../../../store/queries/city';

/** The name of a class, where the city has several. One that has since been removed is known by its code. */
export function useClassName(code: string): string | undefined {
  const { classes } = useCity();
  return classes.length > 1 ? (classes.find((one) => one.code === code)?.name ?? code) : undefined;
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
