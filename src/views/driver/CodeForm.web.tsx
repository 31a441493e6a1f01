import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { fields } from '../../../domain/fields';
import { limits } from '../../../domain/limits';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/forms/TextField';
import { useStrings } from '../../components/language/useStrings';
import { findPosition } from '../../store/device/gatePosition.web';
import { useEndTrip } from '../../store/queries/trip.web';
import { useAction } from '../shared/page/useAction';

const rule = fields.deliveryCode;

export function CodeForm({ triesLeft }: { triesLeft: number }) {
  const strings = useStrings();
  const text = strings.trip;
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const endTrip = useEndTrip();
  const action = useAction();
  // Sending the same wrong code again would only use up a try.
  const isRefused = action.failure?.code === 'wrong_code';

  function change(value: string): void {
    setTyped(value);
    setProblem(undefined);
    action.clear();
  }

  function send(): void {
    const code = rule.clean(typed);
    const found = rule.problem(code)?.(strings.field);
    setProblem(found);
    if (found || isRefused) return;
    void action.run(() => endTrip({ deliveryCode: code }));
  }

  return (
    <TextField
      label={text.code}
      hint={triesLeft < limits.wrongGuesses ? text.triesLeft(triesLeft) : `${text.codeHint} ${text.whyLocation}`}
      error={problem ?? action.error}
      value={typed}
      readOnly={action.isBusy}
      inputMode="numeric"
      autoComplete="off"
      style={styles.input}
      onFocus={() => void findPosition()}
      onChangeText={change}
      onSubmitEditing={send}
      action={
        <Button grow icon="check" label={text.confirm} disabled={isRefused} busy={action.isBusy} onPress={send} />
      }
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 6,
    minWidth: 104,
    minHeight: 64,
    paddingHorizontal: 4,
    fontSize: 28,
    fontWeight: '700',
    letterSpacing: 6,
    textAlign: 'center',
  },
});
