/** So that the next person to sign in starts at their own first screen. */
export function resetAddressBar(): void {
  window.history.replaceState(null, '', import.meta.env.BASE_URL);
}
