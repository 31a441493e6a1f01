import { useState } from 'react';
import { limits } from '../../../../domain/limits';
import type { ImportReport } from '../../../../domain/schemas/imports';
import { Notice } from '../../../components/feedback/Notice';
import { Heading, Text } from '../../../components/theme/Text';
import { pickFile, saveCsv } from '../../../store/device/files';
import type { SendFile } from '../../../store/queries/imports';
import { imports as text } from '../../../utils/strings/imports';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { useAction } from '../../shared/page/useAction';
import { ImportReportView } from './ImportReportView';

/** The bytes are kept, so that what is imported is what was previewed, even if the file is saved again meanwhile. */
type Shown = { name: string; bytes: ArrayBuffer; report: ImportReport; isDone: boolean };

/** Picks a table file, previews it and imports it. */
export function ImportPage({ heading, body, send }: { heading: string; body: string; send: SendFile }) {
  const action = useAction();
  const [shown, setShown] = useState<Shown>();
  const [fault, setFault] = useState<string>();

  async function choose(): Promise<void> {
    const file = await pickFile?.();
    if (!file) return;
    setShown(undefined);
    setFault(undefined);
    await action.run(async () => {
      if (file.size > limits.uploadBytes) return setFault(text.tooLarge);
      const bytes = await file.arrayBuffer().catch(() => setFault(text.unreadable));
      if (bytes) setShown({ name: file.name, bytes, report: await send(bytes, true), isDone: false });
    }, 'preview');
  }
  const save = (file: Shown) =>
    action.run(async () => setShown({ ...file, report: await send(file.bytes, false), isDone: true }), 'import');

  if (!pickFile) {
    return (
      <Page>
        <Notice tone="info" message={text.browserOnly} />
      </Page>
    );
  }
  const canImport = shown && !shown.isDone && shown.report.added + shown.report.changed + shown.report.unchanged > 0;
  const footer = (
    <>
      {canImport && (
        <OnlineButton
          label={text.import(shown.report)}
          busy={action.running === 'import'}
          onPress={() => save(shown)}
        />
      )}
      <OnlineButton
        kind={canImport ? 'secondary' : 'primary'}
        label={shown ? text.chooseAnother : text.choose}
        busy={action.running === 'preview'}
        disabled={action.running === 'import'}
        onPress={choose}
      />
    </>
  );
  const error = fault ?? (!shown && action.failure?.code === 'offline' ? text.noPreview : action.error);
  return (
    <Page error={error} footer={footer} isList={shown !== undefined}>
      {shown ? (
        <ImportReportView
          {...shown}
          onDownload={() => saveCsv?.(text.skippedFile(shown.name), shown.report.skippedCsv)}
        />
      ) : (
        <>
          <Heading>{heading}</Heading>
          <Text color="muted">{body}</Text>
        </>
      )}
    </Page>
  );
}
