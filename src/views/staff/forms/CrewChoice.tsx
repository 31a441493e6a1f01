import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { compactNumber } from '../../../../domain/numbers';
import { Choices, type Option } from '../../../components/controls/Choices';
import { useShortcuts } from '../../../components/controls/shortcuts';
import { TextField } from '../../../components/forms/TextField';
import { staffText } from '../../../utils/strings/staff';

/** A larger fleet gets a field to narrow it. */
const MOST_SHOWN = 9;
const searchKey = (text: string): string => compactNumber(text).toLowerCase();

interface Props {
  label: string;
  filterLabel: string;
  options: Option<string>[];
  value: string | undefined;
  onChange(id: string): void;
  none?: string;
  add?: ReactNode;
  /** The keys 1 to 9 choose among those shown. */
  hasShortcuts?: boolean;
}

/** A choice of one tanker or driver. */
export function CrewChoice({ filterLabel, options, none, add, hasShortcuts = false, ...choice }: Props) {
  const [typed, setTyped] = useState('');
  const matches = options.filter(({ label, detail = '' }) => searchKey(label + detail).includes(searchKey(typed)));
  const shown = options.filter(
    (option) => option.value === choice.value || matches.slice(0, MOST_SHOWN).includes(option),
  );
  const keys = shown.map(({ value }, index) => [index + 1, () => choice.onChange(value)]);
  useShortcuts(Object.fromEntries(keys), useIsFocused() && hasShortcuts);
  return (
    <>
      <Choices {...choice} options={shown} hint={options.length === 0 ? none : undefined} />
      {options.length === 0 && add}
      {options.length > MOST_SHOWN && (
        <TextField
          label={filterLabel}
          hideLabel
          placeholder={filterLabel}
          hint={staffText.desk.showing(shown.length, options.length)}
          value={typed}
          onChangeText={setTyped}
          autoCorrect={false}
        />
      )}
    </>
  );
}
