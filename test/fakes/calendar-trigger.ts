import type { TimestampTrigger } from '@notifee/react-native';
import { RepeatFrequency } from '@notifee/react-native/dist/types/Trigger';

/** Every zone is a whole number of quarter hours from UTC, so no match lies between these steps. */
const STEP_MS = 15 * 60 * 1000;

export interface CalendarTrigger {
  repeats: boolean;
  firingsBetween(from: Date, to: Date): Date[];
}

/**
 * What iOS makes of a Notifee timestamp: wall-clock components with no zone and no start date.
 * A doubled time matches twice, and a skipped one never.
 */
export function toCalendarTrigger({
  timestamp,
  repeatFrequency,
}: TimestampTrigger): CalendarTrigger {
  const wanted = componentsOf(new Date(timestamp), repeatFrequency);
  const repeats = repeatFrequency !== RepeatFrequency.NONE;
  return {
    repeats,
    firingsBetween(from, to) {
      const firings: Date[] = [];
      const stepsAhead = Math.floor((from.getTime() - timestamp) / STEP_MS) + 1;
      for (let time = timestamp + stepsAhead * STEP_MS; time <= to.getTime(); time += STEP_MS) {
        const found = componentsOf(new Date(time), repeatFrequency);
        if (found.every((value, index) => value === wanted[index])) firings.push(new Date(time));
      }
      return repeats ? firings : firings.slice(0, 1);
    },
  };
}

function componentsOf(time: Date, frequency?: RepeatFrequency): number[] {
  const [hour, minute, second] = [time.getHours(), time.getMinutes(), time.getSeconds()];
  if (frequency === RepeatFrequency.HOURLY) return [minute, second];
  if (frequency === RepeatFrequency.DAILY) return [hour, minute, second];
  if (frequency === RepeatFrequency.WEEKLY) return [time.getDay(), hour, minute, second];
  return [time.getFullYear(), time.getMonth(), time.getDate(), hour, minute, second];
}
