import type { Clock } from '@/services/clock/clock';

export interface FakeClock extends Clock {
  /** Tells a fake that time ran on from `from` (exclusive) to `to` (inclusive). */
  onAdvance(listener: (from: Date, to: Date) => void): void;
  /** Lets time pass. At each moment the other fakes act first, and then the app's timers. */
  advanceTo(time: Date): Promise<void>;
}

interface Timer {
  time: number;
  callback(): unknown;
}

export function createFakeClock(start: Date): FakeClock {
  let now = start.getTime();
  const timers = new Set<Timer>();
  const listeners: ((from: Date, to: Date) => void)[] = [];

  function runOnTo(time: number): void {
    if (time <= now) return;
    const from = new Date(now);
    now = time;
    for (const listener of listeners) listener(from, new Date(time));
  }

  function firstTimerBy(time: number): Timer | undefined {
    return [...timers].filter((timer) => timer.time <= time).sort((a, b) => a.time - b.time)[0];
  }

  return {
    now: () => new Date(now),
    at(time, callback) {
      const timer = { time: time.getTime(), callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    onAdvance(listener) {
      listeners.push(listener);
    },
    async advanceTo(time) {
      const end = time.getTime();
      for (let timer = firstTimerBy(end); timer; timer = firstTimerBy(end)) {
        timers.delete(timer);
        runOnTo(timer.time);
        await timer.callback();
      }
      runOnTo(end);
    },
  };
}
