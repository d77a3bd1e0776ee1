import { useSyncExternalStore } from 'react';
import { useApp } from './use-app';

/** Several times a second, so that a countdown never seems to skip one. */
const TICK_MS = 250;

const listeners = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0)
    ticker = setInterval(() => listeners.forEach((tick) => tick()), TICK_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(ticker);
  };
}

/** A value read off the clock. The caller renders again only when the value changes. */
export function useClock<Value extends string | number | boolean>(
  read: (now: Date) => Value,
): Value {
  const { clock } = useApp().services;
  return useSyncExternalStore(subscribe, () => read(clock.now()));
}
