import { useController, type Control } from 'react-hook-form';
import { isWithin } from '../../../../domain/bounds';
import { fields } from '../../../../domain/fields';
import type { AddressInput } from '../../../../domain/schemas/account';
import type { Point } from '../../../../domain/schemas/common';
import { Button } from '../../../components/controls/Button';
import { FormField } from '../../../components/forms/FormField';
import { useStrings } from '../../../components/language/useStrings';
import { Wrap } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { useCity } from '../../../store/queries/city';
import { ask } from '../../../store/ui/question';
import { OnlineButton } from '../page/OnlineButton';
import { PinPicker, type PinDraft, type PinState } from './PinPicker';

/** The part of a form that these fields fill. */
export interface AddressValues {
  label: string;
  text: string;
  pin: Point | null;
  /** Gone by the time that the form is saved. */
  pinDraft?: PinDraft;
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

/** The map and the screen's foot both work on the pin, so the form holds its state. */
function usePinState<Values extends AddressValues>(control: Control<Values>): PinState {
  const { field: pin } = useController({ control: ownPart(control), name: 'pin' });
  const { field: draft } = useController({ control: ownPart(control), name: 'pinDraft' });
  return {
    pin: pin.value,
    draft: draft.value ?? {},
    onChange(nextPin, nextDraft) {
      pin.onChange(nextPin);
      draft.onChange(nextDraft);
    },
  };
}

export function PinField<Values extends AddressValues>({ control, isCallers }: FieldProps<Values>) {
  return <PinPicker {...usePinState(control)} isCallers={isCallers} />;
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

/** Blocked until a pin is set, beside the reason or the button that sets it. It asks about a search that led nowhere. */
export function SaveWithPinButton<Values extends AddressValues>({
  control,
  onPress,
  ...button
}: Props<Values> & { label: string; busy: boolean; onPress(): unknown }) {
  const text = useStrings().pin;
  const { bounds } = useCity();
  const { pin, draft, onChange } = usePinState(control);
  const { aim, search } = draft;

  function saveAsItIs(): unknown {
    onChange(pin);
    return onPress();
  }
  const save = (): unknown =>
    search
      ? ask({ title: text.notMoved, body: text.notMovedBody(search), confirm: text.keepOld, onConfirm: saveAsItIs })
      : saveAsItIs();

  return (
    <>
      {!pin && !aim && (
        <Text variant="small" color="muted" centred>
          {text.neededToSave}
        </Text>
      )}
      <Wrap>
        {aim && (
          <Button
            grow
            icon="pin"
            label={text.placeHere}
            disabled={!isWithin(bounds, aim)}
            onPress={() => onChange(aim)}
          />
        )}
        <OnlineButton {...button} grow disabled={!pin} onPress={save} />
      </Wrap>
    </>
  );
}
