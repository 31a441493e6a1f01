/** A phone has no address bar. */
export function resetAddressBar(): void {}
