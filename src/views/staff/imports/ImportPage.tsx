import { useState } from 'react';
import { limits } from '../../../../domain/limits';
import type { ImportReport } from '../../../../domain/schemas/imports';
import { Notice } from '../../../components/feedback/Notice';
import { Heading, Text } from '../../../components/theme/Text';
import { pickFile } from '../../../store/device/files';
import type { FileChoice, SendFile } from '../../../store/queries/imports';
import { imports as text } from '../../../utils/strings/imports';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { useAction } from '../../shared/page/useAction';
import { ImportReportView } from './ImportReportView';
import { ReadingChoices } from './ReadingChoices';

/** The bytes are kept, so that what is imported is what was previewed, even if the file is saved again meanwhile. */
type Chosen = { name: string; bytes: ArrayBuffer; choice: FileChoice };
type Shown = Chosen & { report: ImportReport; isDone: boolean };

/** Picks a table file, previews it and imports it. */
export function ImportPage({ heading, body, send }: { heading: string; body: string; send: SendFile }) {
  const action = useAction();
  const [shown, setShown] = useState<Shown>();
  const [fault, setFault] = useState<string>();

  const show = async (file: Chosen, isDone: boolean): Promise<void> =>
    setShown({ ...file, report: await send(file.bytes, file.choice, !isDone), isDone });

  async function choose(): Promise<void> {
    const file = await pickFile?.();
    if (!file) return;
    setShown(undefined);
    setFault(undefined);
    await action.run(async () => {
      if (file.size > limits.uploadBytes) return setFault(text.tooLarge);
      const bytes = await file.arrayBuffer().catch(() => setFault(text.unreadable));
      if (bytes) await show({ name: file.name, bytes, choice: {} }, false);
    }, 'preview');
  }

  if (!pickFile) {
    return (
      <Page>
        <Notice tone="info" message={text.browserOnly} />
      </Page>
    );
  }
  const question = shown?.report.question;
  const canImport = shown && !shown.isDone && shown.report.added + shown.report.changed + shown.report.unchanged > 0;
  const footer = (
    <>
      {canImport && (
        <OnlineButton
          label={text.import(shown.report)}
          busy={action.running === 'import'}
          disabled={action.running === 'preview'}
          onPress={() => action.run(() => show(shown, true), 'import')}
        />
      )}
      <OnlineButton
        kind={canImport || question ? 'secondary' : 'primary'}
        label={shown ? text.chooseAnother : text.choose}
        busy={action.running === 'preview'}
        disabled={action.running === 'import'}
        onPress={choose}
      />
    </>
  );
  const error = fault ?? (!shown && action.failure?.code === 'offline' ? text.noPreview : action.error);
  if (!shown) {
    return (
      <Page error={error} footer={footer}>
        <Heading>{heading}</Heading>
        <Text color="muted">{body}</Text>
      </Page>
    );
  }

  const choices = !shown.isDone && (
    <ReadingChoices
      {...shown}
      disabled={action.isBusy}
      onChange={(choice) => action.run(() => show({ ...shown, choice }, false), 'preview')}
    />
  );
  return (
    <Page error={error} footer={footer} isList={!question}>
      {question ? (
        <>
          <Heading>{shown.name}</Heading>
          <Notice tone="waiting" message={question.message} />
          {choices}
        </>
      ) : (
        <ImportReportView {...shown} choices={choices} />
      )}
    </Page>
  );
}
