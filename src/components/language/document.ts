/** A phone has no document to tell of its language. */
export const markDocument: (lang: string, dir: string) => void = () => {};
