import { findLastLogged } from '@/storage/occurrences';
import { findReminder } from '@/storage/reminders';
import type { OpenReminder } from '@/types/reminder';
import { useAppState } from './use-app';
import { useDatabase } from './use-database';

/** A reminder with the occurrence to show: one just completed, else the current, else its last. */
export function useShownReminder(id: string): OpenReminder | undefined {
  const db = useDatabase();
  const isThis = ({ reminder }: OpenReminder): boolean => reminder.id === id;
  const open = useAppState(
    (state) => state.justCompleted.find(isThis) ?? state.reminders.find(isThis),
  );
  if (open) return open;

  const reminder = findReminder(db, id);
  const last = findLastLogged(db, id);
  return reminder && last && { reminder, current: last, next: null };
}
