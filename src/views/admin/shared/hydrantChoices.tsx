import type { Hydrant } from '../../../../domain/schemas/admin';
import { Choices } from '../../../components/controls/Choices';
import { Select } from '../../../components/controls/Select';
import { useHydrants } from '../../../store/queries/admin/hydrants';
import { admin } from '../../../utils/strings/admin';

export function HydrantFilter(choice: { value: string | undefined; onChange(id: string | undefined): void }) {
  const options = (useHydrants().data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Select
      {...choice}
      label={admin.hydrant}
      icon="drop"
      options={[{ value: undefined, label: admin.allHydrants }, ...options]}
    />
  );
}

interface ChoiceProps {
  label?: string;
  value: string;
  onChange(id: string): void;
  error?: string;
  /** A first option, whose value is empty. */
  all?: string;
  only?(hydrant: Hydrant): boolean;
  none?: string;
}

export function HydrantChoice({
  label = admin.hydrant,
  all,
  only = () => true,
  none = admin.needsHydrant,
  ...choice
}: ChoiceProps) {
  const hydrants = useHydrants().data?.filter(only);
  const options = [...(all ? [{ id: '', name: all }] : []), ...(hydrants ?? [])].map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  return <Choices {...choice} label={label} options={options} hint={hydrants?.length === 0 ? none : undefined} />;
}
