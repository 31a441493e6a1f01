import { useController, useWatch, type Control } from 'react-hook-form';
import { fields } from '../../../../domain/fields';
import type { AddressInput } from '../../../../domain/schemas/account';
import type { Point } from '../../../../domain/schemas/common';
import { FormField } from '../../../components/forms/FormField';
import { useStrings } from '../../../components/language/useStrings';
import { Text } from '../../../components/theme/Text';
import { OnlineButton } from '../page/OnlineButton';
import { PinPicker } from './PinPicker';

/** The part of a form that these fields fill. */
export interface AddressValues {
  label: string;
  text: string;
  pin: Point | null;
}

interface Props<Values extends AddressValues> {
  control: Control<Values>;
}

// Control is invariant in its form's type, though these fields touch only their own part of it.
const ownPart = <Values extends AddressValues>(control: Control<Values>) =>
  control as unknown as Control<AddressValues>;

export function toAddressInput({ label, text, pin }: AddressValues): AddressInput {
  return { label, text, ...(pin as Point) };
}

type FieldProps<Values extends AddressValues> = Props<Values> & { isCallers?: boolean };

export function AddressTextField<Values extends AddressValues>({ control, isCallers }: FieldProps<Values>) {
  const text = useStrings().address;
  return (
    <FormField
      control={ownPart(control)}
      name="text"
      rule={fields.address}
      label={text.text}
      hint={text.textHint}
      multiline
      autoComplete={isCallers ? 'off' : 'street-address'}
    />
  );
}

export function PinField<Values extends AddressValues>({ control, isCallers }: FieldProps<Values>) {
  const { field } = useController({ control: ownPart(control), name: 'pin' });
  return <PinPicker pin={field.value} onChange={field.onChange} isCallers={isCallers} />;
}

export function AddressFields<Values extends AddressValues>(props: FieldProps<Values>) {
  const text = useStrings().address;
  return (
    <>
      <AddressTextField {...props} />
      <FormField
        control={ownPart(props.control)}
        name="label"
        rule={fields.label}
        label={text.label}
        hint={text.labelHint}
      />
      <PinField {...props} />
    </>
  );
}

/** Blocked, with the reason, until a pin is set. */
export function SaveWithPinButton<Values extends AddressValues>({
  control,
  ...button
}: Props<Values> & { label: string; busy: boolean; onPress(): unknown }) {
  const strings = useStrings();
  const hasPin = useWatch({ control: ownPart(control), name: 'pin' }) !== null;
  return (
    <>
      {!hasPin && (
        <Text variant="small" color="muted" centred>
          {strings.pin.neededToSave}
        </Text>
      )}
      <OnlineButton {...button} disabled={!hasPin} />
    </>
  );
}
