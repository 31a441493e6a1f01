import { useState } from 'react';
import { limits } from '../../../../domain/limits';
import { Notice } from '../../../components/feedback/Notice';
import { Heading, Text } from '../../../components/theme/Text';
import type { ApiError } from '../../../store/api/apiError';
import { pickFile } from '../../../store/device/files';
import { previewZones, useImportZones, type PreviewedFile } from '../../../store/queries/admin/zones';
import { imports } from '../../../utils/strings/imports';
import { zonesText as text } from '../../../utils/strings/zones';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { useAction } from '../../shared/page/useAction';
import { changesIn, ZonePreviewView } from './ZonePreviewView';

/** The bytes are kept, so that what is imported is what was previewed, even if the file is saved again meanwhile. */
type Shown = PreviewedFile & { name: string; isDone: boolean };

export function ZoneImportScreen() {
  const action = useAction();
  const importZones = useImportZones();
  const [shown, setShown] = useState<Shown>();
  const [fault, setFault] = useState<string>();

  async function show({ name, bytes }: Pick<Shown, 'name' | 'bytes'>, zoneName?: string): Promise<void> {
    setShown({ name, bytes, zoneName, preview: await previewZones(bytes, zoneName), isDone: false });
  }

  async function choose(): Promise<void> {
    const file = await pickFile?.();
    if (!file) return;
    setShown(undefined);
    setFault(undefined);
    await action.run(async () => {
      if (file.size > limits.zoneFileBytes) return setFault(text.tooLarge);
      const bytes = await file.arrayBuffer().catch(() => setFault(imports.unreadable));
      if (bytes) await show({ name: file.name, bytes });
    }, 'preview');
  }

  async function save(file: Shown): Promise<void> {
    try {
      await importZones(file);
      setShown({ ...file, isDone: true });
    } catch (error) {
      // The refusal asks the admin to look again, so there must be something new to look at.
      if ((error as ApiError).code === 'changed') await show(file, file.zoneName);
      throw error;
    }
  }

  if (!pickFile) {
    return (
      <Page>
        <Notice tone="info" message={text.browserOnly} />
      </Page>
    );
  }
  const changes = shown && !shown.isDone ? changesIn(shown.preview) : 0;
  const footer = (
    <>
      {shown && changes > 0 && (
        <OnlineButton
          label={text.importZones(changes)}
          busy={action.running === 'import'}
          disabled={action.running === 'preview'}
          onPress={() => action.run(() => save(shown), 'import')}
        />
      )}
      <OnlineButton
        kind={changes > 0 ? 'secondary' : 'primary'}
        label={shown ? imports.chooseAnother : imports.choose}
        busy={action.running === 'preview'}
        disabled={action.running === 'import'}
        onPress={choose}
      />
    </>
  );
  const error = fault ?? (!shown && action.failure?.code === 'offline' ? imports.noPreview : action.error);
  return (
    <Page error={error} footer={footer} isList={shown !== undefined}>
      {shown ? (
        <ZonePreviewView {...shown} onChooseField={(field) => action.run(() => show(shown, field), 'preview')} />
      ) : (
        <>
          <Heading>{text.importHeading}</Heading>
          <Text color="muted">{text.importBody}</Text>
        </>
      )}
    </Page>
  );
}
