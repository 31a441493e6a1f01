export interface PickedFile {
  name: string;
  size: number;
  text(): Promise<string>;
  arrayBuffer(): Promise<ArrayBuffer>;
}

/** Files are picked only in a browser. */
export const pickFile: (() => Promise<PickedFile | undefined>) | undefined = undefined;

/** Hands a CSV file to the browser's downloads. */
export const saveCsv: ((name: string, text: string) => void) | undefined = undefined;
