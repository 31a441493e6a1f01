import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { compactNumber } from '../../../domain/numbers';
import type { CrewInput } from '../../../domain/schemas/request';
import { Button } from '../../components/Button';
import { Choices, type Option } from '../../components/Choices';
import { Card } from '../../components/layout';
import { TextField } from '../../components/TextField';
import { useStrings } from '../../components/useStrings';
import { useFleet } from '../../store/fleet';
import { Waiting } from '../common/Waiting';
import { useSize } from '../common/useSize';

/** A larger fleet gets a field to narrow it. */
const MOST_SHOWN = 9;
const searchKey = (text: string): string => compactNumber(text).toLowerCase();

interface MembersProps {
  label: string;
  filterLabel: string;
  options: Option<string>[];
  value: string | undefined;
  onChange(id: string): void;
  none: string;
  add: ReactNode;
}

function Members({ filterLabel, options, none, add, ...choice }: MembersProps) {
  const strings = useStrings();
  const [typed, setTyped] = useState('');
  const matches = options.filter(({ label, detail = '' }) => searchKey(label + detail).includes(searchKey(typed)));
  const shown = options.filter(
    (option) => option.value === choice.value || matches.slice(0, MOST_SHOWN).includes(option),
  );
  return (
    <>
      <Choices {...choice} options={shown} hint={options.length === 0 ? none : undefined} />
      {options.length === 0 && add}
      {options.length > MOST_SHOWN && (
        <TextField
          label={filterLabel}
          hideLabel
          placeholder={filterLabel}
          hint={strings.desk.showing(shown.length, options.length)}
          value={typed}
          onChangeText={setTyped}
          autoCorrect={false}
        />
      )}
    </>
  );
}

interface Props {
  hydrantId: string;
  size: number;
  crew: CrewInput;
  onChange(crew: CrewInput): void;
  children: ReactNode;
}

/** Offers the active drivers, and the active tankers of the booked size. */
export function CrewPicker({ hydrantId, size, crew, onChange, children }: Props) {
  const strings = useStrings();
  const sizeOf = useSize();
  const text = strings.desk;
  const navigation = useNavigation();
  const fleet = useFleet(hydrantId);
  if (!fleet.data) return <Waiting on={fleet} />;

  const tankers = fleet.data.tankers.filter((tanker) => tanker.active && tanker.size === size);
  const drivers = fleet.data.drivers.filter(({ active }) => active);
  const hasNamesake = (name: string): boolean => drivers.filter((driver) => driver.name === name).length > 1;

  return (
    <Card>
      <Members
        label={text.tankerOf(sizeOf(size))}
        filterLabel={text.findTanker}
        options={tankers.map(({ id, plateNo }) => ({ value: id, label: plateNo }))}
        value={crew.tankerId}
        onChange={(tankerId) => onChange({ tankerId })}
        none={text.noTankers}
        add={
          <Button
            kind="secondary"
            icon="add"
            label={strings.fleet.addTanker}
            onPress={() => navigation.navigate('Tanker', { hydrantId })}
          />
        }
      />
      <Members
        label={strings.request.driver}
        filterLabel={text.findDriver}
        options={drivers.map(({ id, name, phone }) => ({
          value: id,
          label: name,
          detail: hasNamesake(name) ? phone : undefined,
        }))}
        value={crew.driverId}
        onChange={(driverId) => onChange({ driverId })}
        none={text.noDrivers}
        add={
          <Button
            kind="secondary"
            icon="add"
            label={strings.fleet.addDriver}
            onPress={() => navigation.navigate('Driver', { hydrantId })}
          />
        }
      />
      {children}
    </Card>
  );
}
