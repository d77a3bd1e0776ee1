import { router } from 'expo-router';
import { completeOccurrence } from '@/actions/complete';
import { describeTime } from '@/actions/messages';
import { deleteReminder } from '@/actions/reminders';
import { proofRoute } from '@/constants/routes';
import { isDueAfterToday } from '@/rules/occurrences';
import { fromWallTime } from '@/rules/time';
import { countProofsOfReminder } from '@/storage/proofs';
import type { Occurrence, Reminder } from '@/types/reminder';
import { formatCount } from '@/utils/format';
import { useApp } from './use-app';
import { useConfirm } from './use-confirm';

interface ReminderActions {
  complete(occurrence: Occurrence): Promise<void>;
  /** Resolves to whether the user went through with it. */
  remove(reminder: Reminder): Promise<boolean>;
}

/** Complete and Delete with their questions, the same from every screen. */
export function useReminderActions(): ReminderActions {
  const app = useApp();
  const confirm = useConfirm();

  async function complete(occurrence: Occurrence): Promise<void> {
    if (isDueAfterToday(occurrence, app.services.clock.now())) {
      const message = `It isn't due until ${describeTime(app, fromWallTime(occurrence.dueAt))}.`;
      const title = 'Complete it early?';
      if (!(await confirm({ title, message, action: 'Complete early', tone: 'primary' }))) return;
    }
    if (completeOccurrence(app, occurrence.id) === 'needsProof') {
      router.navigate(proofRoute(occurrence.id));
    }
  }

  async function remove({ id, title }: Reminder): Promise<boolean> {
    const message = `“${title}” will stop alerting and blocking.`;
    if (!(await confirm({ title: 'Delete this reminder?', message, action: 'Delete' })))
      return false;

    const photoCount = countProofsOfReminder(app.db, id);
    const withPhotos =
      photoCount > 0 &&
      (await confirm({
        title: `Delete its ${formatCount(photoCount, 'photo')} too?`,
        message: 'Photos that you keep stay in History.',
        action: 'Delete photos',
        decline: 'Keep photos',
      }));
    deleteReminder(app, id, { withPhotos });
    return true;
  }

  return { complete, remove };
}
