import { useState } from 'react';
import type { ImportReport } from '../../../../domain/schemas/imports';
import { Button } from '../../../components/controls/Button';
import { Choices, type Option } from '../../../components/controls/Choices';
import { Stack, Wrap } from '../../../components/layout/containers';
import { Dialog } from '../../../components/layout/Dialog';
import { Text } from '../../../components/theme/Text';
import type { FileChoice } from '../../../store/queries/imports';
import { imports } from '../../../utils/strings/imports';

const text = imports.reading;

/** One thing that can be chosen. */
interface Setting {
  title: string;
  shown: string;
  isUndecided: boolean;
  options: Option<string>[];
  value: string | undefined;
  choiceWith(value: string): FileChoice;
}

function settingsOf({ reading, question }: ImportReport, choice: FileChoice): Setting[] {
  const encoding: Setting = {
    title: text.encoding,
    shown: reading.encoding ?? '',
    isUndecided: question?.field === 'encoding',
    options: text.encodings,
    value: reading.encoding,
    // Headers are other words in another encoding.
    choiceWith: (value) => ({ encoding: value }),
  };
  const headerRow: Setting = {
    title: text.headerRow,
    shown: imports.lineNo({ line: reading.headerRow ?? 0 }),
    isUndecided: reading.headerRow === undefined,
    options: reading.firstRows.map((row) => ({
      value: String(row.line),
      label: imports.lineNo(row),
      detail: row.text,
    })),
    value: String(reading.headerRow),
    choiceWith: (value) => ({ encoding: choice.encoding, headerRow: Number(value) }),
  };
  const offered = reading.headers.map(({ name, example }) => ({ value: name, label: name, detail: example }));
  const columns = reading.columns.map(({ title, isRequired, isUndecided, headers }): Setting => ({
    title,
    shown: headers.join(', ') || text.notRead,
    isUndecided,
    options: isRequired ? offered : [...offered, { value: '', label: text.doNotRead }],
    value: isUndecided ? undefined : (headers[0] ?? ''),
    choiceWith: (value) => ({ ...choice, columns: { ...choice.columns, [title]: value } }),
  }));
  return [
    ...(offered.length > 0 ? columns : []),
    ...(reading.firstRows.length > 0 ? [headerRow] : []),
    ...(encoding.isUndecided || reading.encoding ? [encoding] : []),
  ];
}

interface Props {
  report: ImportReport;
  choice: FileChoice;
  disabled: boolean;
  onChange(choice: FileChoice): void;
}

/** Shows which of a file's columns is read as what, and lets the user change it. */
export function ReadingChoices({ report, choice, disabled, onChange }: Props) {
  const [open, setOpen] = useState<Setting>();
  const settings = settingsOf(report, choice);
  if (settings.length === 0) return null;
  return (
    <Stack gap={6}>
      <Text variant="label" color="muted">
        {text.heading}
      </Text>
      <Wrap>
        {settings.map((setting) => (
          <Button
            key={setting.title}
            kind={setting.isUndecided ? 'primary' : 'secondary'}
            label={text.setting(setting.title, setting.isUndecided ? text.undecided : setting.shown)}
            disabled={disabled}
            onPress={() => setOpen(setting)}
          />
        ))}
      </Wrap>
      {open && (
        <Dialog label={open.title} onDismiss={() => setOpen(undefined)}>
          <Choices
            layout="list"
            label={open.title}
            options={open.options}
            value={open.value}
            onChange={(value) => {
              setOpen(undefined);
              onChange(open.choiceWith(value));
            }}
          />
          <Button kind="plain" label={text.cancel} onPress={() => setOpen(undefined)} />
        </Dialog>
      )}
    </Stack>
  );
}
