/** A browser has a clipboard only for a page that was served securely. */
export const copyText = navigator.clipboard && ((text: string) => navigator.clipboard.writeText(text));
