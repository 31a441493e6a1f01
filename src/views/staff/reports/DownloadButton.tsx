import { saveCsv } from '../../../store/device/files';
import { OnlineButton } from '../../shared/page/OnlineButton';
import type { useAction } from '../../shared/page/useAction';

interface Props {
  label: string;
  fileName: string;
  /** The screen's, which shows its failure. */
  action: ReturnType<typeof useAction>;
  read(): Promise<string>;
}

/** Only a browser saves files. */
export function DownloadButton({ label, fileName, action, read }: Props) {
  if (!saveCsv) return null;
  const isBusy = action.running === label;
  return (
    <OnlineButton
      kind="secondary"
      label={label}
      busy={isBusy}
      disabled={action.isBusy && !isBusy}
      onPress={() => action.run(async () => saveCsv?.(fileName, await read()), label)}
    />
  );
}
