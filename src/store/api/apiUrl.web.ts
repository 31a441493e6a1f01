/** The service that served the page. */
export const apiUrl = (): string => window.location.origin;
