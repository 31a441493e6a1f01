import type * as phone from './networkState';

export const watchRadio: typeof phone.watchRadio = (tell) => {
  const look = (): void => tell(navigator.onLine);
  const events = ['online', 'offline'];
  for (const event of events) addEventListener(event, look);
  look();
  return () => events.forEach((event) => removeEventListener(event, look));
};
