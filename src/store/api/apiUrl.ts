declare const process: { env: { TANKER_API_URL?: string } };

/** Written in at build time. A debug build with none calls a service on the developer's computer. */
export const apiUrl = (): string => (process.env.TANKER_API_URL ?? 'http://localhost:3000').replace(/\/+$/, '');
