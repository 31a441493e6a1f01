import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { hasShortcuts } from '../../../components/controls/shortcuts';
import { TextField } from '../../../components/forms/TextField';
import { useDebounced } from '../../../store/device/clock';
import { staffText } from '../../../utils/strings/staff';

const TYPING_PAUSE = 250;

/** What is typed, and `q`, what to search for once the typing pauses. */
export function useSearch() {
  const [typed, setTyped] = useState('');
  const settled = useDebounced(typed.trim(), TYPING_PAUSE);
  return { typed, setTyped, q: (typed && settled) || undefined };
}

interface SearchProps {
  label: string;
  search: ReturnType<typeof useSearch>;
  placeholder?: string;
  /** A bill's number can hold letters. */
  inputMode?: 'tel' | 'text';
  autoFocus?: boolean;
}

export function SearchField({
  label,
  search: { typed, setTyped },
  placeholder,
  inputMode = 'tel',
  autoFocus,
}: SearchProps) {
  const text = staffText.queue;
  const field = useRef<TextInput>(null);
  function clear(): void {
    setTyped('');
    // What is typed next is a new search, and no shortcut.
    if (hasShortcuts) field.current?.focus();
  }
  return (
    <TextField
      ref={field}
      label={label}
      hideLabel
      placeholder={placeholder ?? text.searchPlaceholder}
      value={typed}
      onChangeText={setTyped}
      inputMode={inputMode}
      autoFocus={autoFocus}
      autoComplete="off"
      action={typed !== '' && <Button kind="secondary" icon="close" iconOnly label={text.clear} onPress={clear} />}
    />
  );
}

/** Among a table's tools. */
export function SearchTool(props: SearchProps) {
  return (
    <View style={{ flexGrow: 1, flexBasis: 220, maxWidth: 360 }}>
      <SearchField {...props} />
    </View>
  );
}
