import { useState } from 'react';
import type { IconName } from '../graphics/Icon';
import { Dialog } from '../layout/Dialog';
import { Button } from './Button';
import { Choices, type Option } from './Choices';

interface Props<T> {
  label: string;
  icon?: IconName;
  /** The first is the one that narrows nothing. */
  options: Option<T>[];
  value: T;
  onChange(value: T): void;
}

/** A list's filter: a button that names the choice, and opens the others. */
export function Select<T>({ label, icon, options, value, onChange }: Props<T>) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Button
        kind={chosen === options[0] ? 'secondary' : 'primary'}
        icon={icon}
        label={chosen?.label ?? label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog label={label} onDismiss={() => setIsOpen(false)}>
          <Choices
            label={label}
            options={options}
            value={value}
            onChange={(next) => {
              setIsOpen(false);
              onChange(next);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
