import { useEffect, useEffectEvent } from 'react';

export const hasShortcuts = true;

export function useShortcuts(keys: Record<string, (() => unknown) | false | undefined>, isOn: boolean): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const act = keys[event.key.toLowerCase()];
    const isTaken = (event.target as Element).matches('input, textarea') || document.querySelector('[aria-modal]');
    if (!isOn || !act || isTaken || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    // A key held down must not act on one request after another.
    if (!event.repeat || event.key.startsWith('Arrow')) act();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}

export const bringIntoView = (view: unknown): void =>
  void (view as Element | null)?.scrollIntoView({ block: 'nearest' });
