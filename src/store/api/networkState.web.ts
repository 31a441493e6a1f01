import type * as phone from './networkState';

export const watchNetworkState: typeof phone.watchNetworkState = (onChange) => {
  const report = (): void => onChange(navigator.onLine);
  const events = ['online', 'offline'];
  for (const event of events) addEventListener(event, report);
  report();
  return () => events.forEach((event) => removeEventListener(event, report));
};
