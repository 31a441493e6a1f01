import { useState } from 'react';
import { limits } from '../../../../domain/limits';
import type { ZoneImport } from '../../../../domain/schemas/zones';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { TextField } from '../../../components/forms/TextField';
import { Text } from '../../../components/theme/Text';
import { pickFile, type PickedFile } from '../../../store/device/files';
import { useImportZones } from '../../../store/queries/admin/zones';
import { zonesText } from '../../../utils/strings/zones';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { useAction } from '../../shared/page/useAction';

export function ZoneImportScreen() {
  const text = zonesText;
  const action = useAction();
  const send = useImportZones();
  const [file, setFile] = useState<PickedFile>();
  const [zoneName, setZoneName] = useState('');
  const [result, setResult] = useState<ZoneImport>();
  const isTooLarge = file !== undefined && file.size > limits.zoneFileBytes;

  async function choose(): Promise<void> {
    const picked = await pickFile?.();
    if (!picked) return;
    action.clear();
    setResult(undefined);
    setFile(picked);
  }
  const upload = () => file && action.run(async () => setResult(await send({ text: await file.text(), zoneName })));

  if (!pickFile) {
    return (
      <Page>
        <Notice tone="info" message={text.browserOnly} />
      </Page>
    );
  }
  return (
    <Page
      error={isTooLarge ? text.tooLarge : action.error}
      footer={
        <OnlineButton label={text.importFile} disabled={!file || isTooLarge} busy={action.isBusy} onPress={upload} />
      }
    >
      <Text color="muted">{text.importBody}</Text>
      <Button kind="secondary" label={text.choose} onPress={choose} />
      {file && <Text variant="strong">{file.name}</Text>}
      <TextField
        label={text.nameField}
        hint={text.nameFieldHint}
        value={zoneName}
        onChangeText={setZoneName}
        autoCapitalize="none"
      />
      {result && (
        <Notice
          tone={result.added + result.changed + result.unchanged > 0 ? 'good' : 'waiting'}
          message={text.imported(result.added, result.changed, result.unchanged)}
        />
      )}
      {result?.notes.map((note) => (
        <Notice key={note} tone="waiting" message={note} />
      ))}
    </Page>
  );
}
