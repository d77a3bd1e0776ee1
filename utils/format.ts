import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { SelectionCounts } from '@/types/app-set';

const NEARBY_DAYS: Partial<Record<number, string>> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

/** "19:00" or "7:00 PM". */
export function formatTime(time: Date, uses24HourClock: boolean): string {
  return format(time, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** "today", "tomorrow", "Mon 8 Feb", and the year too when it is not this one. */
export function formatDay(day: Date, now: Date): string {
  const pattern = day.getFullYear() === now.getFullYear() ? 'EEE d MMM' : 'EEE d MMM yyyy';
  return NEARBY_DAYS[differenceInCalendarDays(day, now)] ?? format(day, pattern);
}

/** "tomorrow, 19:00". */
export function formatDayAndTime(time: Date, now: Date, uses24HourClock: boolean): string {
  return `${formatDay(time, now)}, ${formatTime(time, uses24HourClock)}`;
}

/** "12 min", "1 h 30 min", "3 days". */
export function formatMinutes(total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours >= 24) return formatCount(Math.floor(hours / 24), 'day');
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "04:59", "1:04:59", and "3d 4h" from a day up. */
export function formatTimer(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  if (hours >= 24) return `${Math.floor(hours / 24)}d ${hours % 24}h`;
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${minutes}:${seconds}`;
}

/** "1 app", "5,000 reminders". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "3 apps, 1 category". */
export function formatSelection({ appCount, categoryCount, siteCount }: SelectionCounts): string {
  const parts = [
    appCount > 0 && formatCount(appCount, 'app'),
    categoryCount > 0 && formatCount(categoryCount, 'category', 'categories'),
    siteCount > 0 && formatCount(siteCount, 'website'),
  ];
  return parts.filter(Boolean).join(', ');
}
