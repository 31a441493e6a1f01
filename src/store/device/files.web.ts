import { MINUTE } from '../../../domain/time';
import type { PickedFile } from './files';

export function pickFile(): Promise<PickedFile | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export function saveCsv(name: string, text: string): void {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari starts a download some time after the click.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
