import type { Clock } from './clock';

export const systemClock: Clock = {
  now: () => new Date(),
  at(time, callback) {
    const timer = setTimeout(callback, time.getTime() - Date.now());
    return () => clearTimeout(timer);
  },
};
