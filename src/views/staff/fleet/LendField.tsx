import type { Driver, Tanker } from '../../../../domain/schemas/fleet';
import { Choices } from '../../../components/controls/Choices';
import { Notice } from '../../../components/feedback/Notice';
import { useHydrants } from '../../../store/queries/admin/hydrants';
import { staffText } from '../../../utils/strings/staff';

interface Props {
  member: Tanker | Driver;
  value: string;
  onChange(hydrantId: string): void;
  error?: string;
}

/** An admin's choice of the hydrant that a tanker or driver works for, with what a move would undo. */
export function LendField({ member, ...field }: Props) {
  const text = staffText.fleet.lend;
  const hydrants = useHydrants().data ?? [];
  const { hydrantId, outOn, assignedTo } = member;
  if (hydrants.length < 2) return null;

  const options = hydrants.map(({ id, name }) => ({
    value: id,
    label: name,
    disabled: outOn !== null && id !== hydrantId,
  }));
  const target = hydrants.find(({ id }) => id === field.value && id !== hydrantId);
  const effects = target && [
    'plateNo' in member ? text.tankerMoves(target.name) : text.driverMoves(target.name),
    assignedTo.length > 0 && text.leaves(assignedTo),
  ];
  return (
    <>
      <Choices {...field} label={text.hydrant} hint={outOn ? text.isOut(outOn) : text.hint} options={options} />
      <Notice isWarning message={effects?.filter(Boolean).join(' ')} />
    </>
  );
}
