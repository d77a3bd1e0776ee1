import type { OpenReminder, ReminderFields, Schedule } from '@/types/reminder';
import { hasComeDue } from './occurrences';
import { timeOfDayOf } from './time';

export type Escape = 'reschedule' | 'proofOff' | 'libraryOn' | 'blockOff';

/** A new due time or repeat skips the open occurrences and starts afresh. */
export function changesSchedule({ reminder, current }: OpenReminder, edit: Schedule): boolean {
  return edit.dueAt !== current.dueAt || !hasSameRepeat(edit, reminder);
}

/** Whether a new reminder would only double one that is open. */
export function isTwin({ reminder, current }: OpenReminder, fields: ReminderFields): boolean {
  if (reminder.title !== fields.title || !hasSameRepeat(reminder, fields)) return false;
  if (fields.repeatRule) return timeOfDayOf(current.dueAt) === timeOfDayOf(fields.dueAt);
  return current.dueAt === fields.dueAt;
}

/** The ways in which an edit would let the user off a reminder that has come due. */
export function escapesIn(open: OpenReminder, edit: ReminderFields, now: Date): Escape[] {
  if (!hasComeDue(open.current, now)) return [];
  const { requireProof, allowLibraryProof, blockAppSetId } = open.reminder;
  const escapes: Escape[] = [];
  if (changesSchedule(open, edit)) escapes.push('reschedule');
  if (requireProof && !edit.requireProof) escapes.push('proofOff');
  else if (requireProof && !allowLibraryProof && edit.allowLibraryProof) escapes.push('libraryOn');
  if (blockAppSetId && edit.blockAppSetId !== blockAppSetId) escapes.push('blockOff');
  return escapes;
}

function hasSameRepeat(one: Schedule, other: Schedule): boolean {
  return JSON.stringify(one.repeatRule) === JSON.stringify(other.repeatRule);
}
