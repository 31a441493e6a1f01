/** Unique enough to tell one sign-in or one attempt from another, and not secret. Phones have no crypto.randomUUID. */
export const uniqueId = (): string => `${Date.now()}-${Math.random()}`;
