export interface PickedFile {
  name: string;
  size: number;
  text(): Promise<string>;
}

/** Files are picked only in a browser. */
export const pickFile: (() => Promise<PickedFile | undefined>) | undefined = undefined;
