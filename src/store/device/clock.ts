import { useEffect, useState } from 'react';
import { SECOND } from '../../../domain/time';

/** The phone's time, for showing ages and countdowns. What is allowed is never decided by it. */
export function useNow(every: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), every);
    return () => clearInterval(timer);
  }, [every]);
  return now;
}

/** The seconds left, and a function that starts the count again. */
export function useCountdown(seconds = 0): [number, (seconds: number) => void] {
  const [count, setCount] = useState(() => ({ from: Date.now(), seconds }));
  const passed = Math.max(0, Math.floor((useNow(SECOND / 2) - count.from) / SECOND));
  return [Math.max(0, count.seconds - passed), (next) => setCount({ from: Date.now(), seconds: next })];
}

/** The value, once it has stopped changing. */
export function useDebounced<T>(value: T, wait: number): T {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), wait);
    return () => clearTimeout(timer);
  }, [value, wait]);
  return settled;
}
