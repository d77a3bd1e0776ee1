import { formatDayAndTime, formatTime } from '@/utils/format';
import { useAppState } from './use-app';

export interface TimeFormats {
  time(at: Date): string;
  dayAndTime(at: Date): string;
}

export function useTimeFormats(): TimeFormats {
  const now = useAppState((state) => state.now);
  const uses24HourClock = useAppState((state) => state.uses24HourClock);
  return {
    time: (at) => formatTime(at, uses24HourClock),
    dayAndTime: (at) => formatDayAndTime(at, now, uses24HourClock),
  };
}

/** The seven day numbers, from the one that starts the user's week. */
export function useWeek(): number[] {
  const firstWeekday = useAppState((state) => state.firstWeekday);
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}
