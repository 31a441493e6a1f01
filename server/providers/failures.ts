// How often each provider has failed this process since it started.
const counts = { texts: 0, pushes: 0, routing: 0, places: 0 };

export const providerFailures: Readonly<typeof counts> = counts;

export function countFailure(provider: keyof typeof counts): void {
  counts[provider] += 1;
}
