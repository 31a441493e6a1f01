import type { Tanker } from '../../../../domain/schemas/fleet';
import { Choices } from '../../../components/controls/Choices';
import { staffText } from '../../../utils/strings/staff';

const MOST_SHOWN = 6;
const wordsOf = (name: string): string[] =>
  name
    .toLowerCase()
    .split(/[\s.,&-]+/)
    .filter(Boolean);

interface Props {
  tankers: Tanker[];
  value: string;
  onChange(owner: string): void;
}

/** Reports add up a contractor's trips by name, so the names in use are a tap away: of many, those like what is typed. */
export function OwnerChoices({ tankers, value, onChange }: Props) {
  const owners = [...new Set(tankers.flatMap(({ owner }) => owner ?? []))].sort();
  if (owners.length === 0) return null;
  const likeness = (owner: string): number =>
    wordsOf(value).filter((word) => owner.toLowerCase().includes(word)).length;
  const likest = [...owners].sort((a, b) => likeness(b) - likeness(a)).slice(0, MOST_SHOWN);
  // They keep their order, so that none moves from under the finger that taps it.
  const options = owners.filter((owner) => likest.includes(owner)).map((owner) => ({ value: owner, label: owner }));
  const hint = owners.length > MOST_SHOWN ? staffText.fleet.moreOwners(owners.length) : undefined;
  return (
    <Choices label={staffText.fleet.ownersInUse} options={options} value={value} onChange={onChange} hint={hint} />
  );
}
