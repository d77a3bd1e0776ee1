import { WEEKDAY_NAMES } from '@/constants/labels';
import type { TimeFormats } from '@/hooks/use-calendar';
import { missedCount, overdueFrom } from '@/rules/occurrences';
import type { Occurrence, OpenReminder, RepeatRule } from '@/types/reminder';
import { capitalize } from '@/utils/format';

export function describeState(occurrence: Occurrence, formats: TimeFormats): string {
  if (occurrence.state === 'snoozed')
    return `Snoozed until ${formats.time(overdueFrom(occurrence))}`;
  return capitalize(occurrence.state);
}

/** Null until a second due time has gone by. */
export function describeMissed(open: OpenReminder, now: Date): string | null {
  const count = open.current.state === 'completed' ? 0 : missedCount(open, now);
  return count > 1 ? `Missed ${count} times` : null;
}

export function describeRepeat(rule: RepeatRule): string {
  switch (rule.kind) {
    case 'daily':
      return 'Every day';
    case 'weekdays':
      return 'Every weekday';
    case 'weekly':
      return `Every ${rule.daysOfWeek.map((day) => WEEKDAY_NAMES[day]).join(', ')}`;
    case 'everyN':
      return rule.everyN === 1 ? 'Every day' : `Every ${rule.everyN} days`;
  }
}
