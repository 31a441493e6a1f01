/** On a phone, selectable text is copied with a long press. */
export const copyText: ((text: string) => Promise<void>) | undefined = undefined;
