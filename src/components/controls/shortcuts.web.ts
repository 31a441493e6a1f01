// Someone who believes that a field has the focus types words, and their letters must not act. So a letter or digit acts
// only once no other has followed it, and never in the midst of typing.
import { useEffect, useEffectEvent } from 'react';
import { SECOND } from '../../../domain/time';

type Action = () => unknown;

/** Longer than the gap between two letters of a word. */
const LONE_KEY_WAIT = 0.5 * SECOND;
/** How long keys stay dead after typing, and how long one that has acted stays dead itself. */
const REST = SECOND;

export const hasShortcuts = true;

/** Each gives the action that its screen has for a key now. */
const screens = new Set<(key: string) => Action | undefined>();
let waiting: { key: string; act: Action; timer: ReturnType<typeof setTimeout> } | undefined;
/** With no `key`, every letter and digit rests. */
let resting: { key?: string; until: number } | undefined;

const actionFor = (key: string): Action | undefined => [...screens].map((find) => find(key)).find(Boolean);

function dropWaiting(): void {
  clearTimeout(waiting?.timer);
  waiting = undefined;
}

function runWaiting(): void {
  if (!waiting) return;
  const { key, act } = waiting;
  dropWaiting();
  resting = { key, until: performance.now() + REST };
  act();
}

function onCharacter(key: string, isHeldDown: boolean): void {
  const now = performance.now();
  const isSameAgain = waiting?.key === key;
  const act = isSameAgain ? waiting?.act : actionFor(key);
  const rest = resting && now < resting.until ? resting : undefined;
  const isTyping = !act || (waiting && !isSameAgain) || (rest && rest.key === undefined);
  dropWaiting();
  if (isTyping) resting = { until: now + REST };
  else if (rest?.key === key || (isHeldDown && !isSameAgain)) resting = { key, until: now + REST };
  else waiting = { key, act, timer: setTimeout(runWaiting, LONE_KEY_WAIT) };
}

function onKey(event: KeyboardEvent): void {
  const isTaken = (event.target as Element).matches('input, textarea') || document.querySelector('[aria-modal]');
  if (isTaken || event.ctrlKey || event.metaKey || event.altKey || event.key === 'Backspace') return dropWaiting();
  const key = event.key.toLowerCase();
  if (key.length === 1) return onCharacter(key, event.repeat);

  const act = actionFor(key);
  if (!act) return;
  event.preventDefault();
  // An arrow is no part of a word, so the key before it stood alone.
  runWaiting();
  resting = undefined;
  act();
}

export function useShortcuts(keys: Record<string, Action | false | undefined>, isOn: boolean): void {
  const find = useEffectEvent((key: string) => keys[key] || undefined);
  useEffect(() => {
    if (!isOn) return;
    const screen = (key: string) => find(key);
    screens.add(screen);
    document.addEventListener('keydown', onKey);
    return () => {
      // A key that was meant for this screen must not act once it has gone.
      if (waiting && screen(waiting.key)) dropWaiting();
      screens.delete(screen);
      if (screens.size === 0) document.removeEventListener('keydown', onKey);
    };
  }, [isOn]);
}

export const bringIntoView = (view: unknown): void =>
  void (view as Element | null)?.scrollIntoView({ block: 'nearest' });
