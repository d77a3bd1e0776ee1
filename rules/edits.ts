import type { OpenReminder, ReminderFields, Schedule } from '@/types/reminder';
import { hasComeDue } from './occurrences';

export type Escape = 'reschedule' | 'proofOff' | 'libraryOn' | 'blockOff';

/** A new due time or repeat skips the open occurrences and starts afresh. */
export function changesSchedule({ reminder, current }: OpenReminder, edit: Schedule): boolean {
  const sameRepeat = JSON.stringify(edit.repeatRule) === JSON.stringify(reminder.repeatRule);
  return edit.dueAt !== current.dueAt || !sameRepeat;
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
