import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { min } from 'date-fns/min';
import { toWholeSecond } from '@/rules/time';
import type { Alert, AlertPeriod, AlertText } from '@/types/alert';
import { wallClockMs } from './triggers';

/**
 * An id spells out its trigger, so comparing ids is enough to tell whether iOS holds the right
 * alerts. The offset makes a change of zone replace them all. The widget's top-up reads this format.
 */
export function alertId(occurrenceId: string, alert: Alert, text: AlertText): string {
  const utcOffsetMin = -alert.at.getTimezoneOffset();
  const revision = text.marksIcon ? `${text.revision}+badge` : text.revision;
  return [occurrenceId, alert.period, clockTimeOf(alert), utcOffsetMin, revision].join('|');
}

export function occurrenceIdOf(id: string): string {
  return id.split('|')[0];
}

export function idsByOccurrence(ids: string[]): Map<string, string[]> {
  const groups = new Map<string, string[]>();
  for (const id of ids) {
    const occurrenceId = occurrenceIdOf(id);
    groups.set(occurrenceId, [...(groups.get(occurrenceId) ?? []), id]);
  }
  return groups;
}

export function sameIds(some: string[], others: string[]): boolean {
  return some.length === others.length && some.every((id) => others.includes(id));
}

/** When the occurrence next rings, going by the ids of what is pending. */
export function nextAlertAt(pendingIds: string[], occurrenceId: string, now: Date): Date | null {
  const times = pendingIds
    .filter((id) => occurrenceIdOf(id) === occurrenceId)
    .map((id) => nextMatch(id, now))
    .filter((time) => time > now);
  return times.length > 0 ? min(times) : null;
}

/** The parts of the wall clock that iOS matches. */
function clockTimeOf({ at, period }: Alert): string {
  const [date, time] = new Date(wallClockMs(at)).toISOString().split(/[T.]/);
  switch (period) {
    case 'hour':
      return time.slice('HH:'.length);
    case 'day':
      return time;
    case 'week':
      return `${at.getDay()}T${time}`;
    case 'once':
      return `${date}T${time}`;
  }
}

function nextMatch(id: string, now: Date): Date {
  const [, period, clockTime] = id.split('|') as [string, AlertPeriod, string];
  if (period === 'once') return new Date(clockTime);

  const [minute, second] = clockTime.split(':').slice(-2).map(Number);
  const withinThisHour = (minute - now.getMinutes()) * 60 + second - now.getSeconds();
  let at = addSeconds(toWholeSecond(now), withinThisHour);
  // Half hours, because that is the smallest step by which any zone changes its clocks.
  while (at <= now || clockTimeOf({ at, period }) !== clockTime) at = addMinutes(at, 30);
  return at;
}
