import { addMinutes } from 'date-fns/addMinutes';
import { hasComeDue } from '@/rules/occurrences';
import { validated } from '@/rules/schemas/basics';
import { snoozeMinutesSchema } from '@/rules/schemas/durations';
import { toWholeSecond } from '@/rules/time';
import { saveOccurrence } from '@/storage/occurrences';
import { findByCurrentOccurrence } from '@/storage/open-reminders';
import { Refusal } from '@/utils/errors';
import type { App } from './app';
import { describeTime, showNotice } from './messages';
import { commit } from './sync/sync';

/** Does nothing once the occurrence is closed, as when a notification's action arrives late. */
export function snoozeOccurrence(app: App, occurrenceId: string, minutes: number): void {
  const { db, services } = app;
  const open = findByCurrentOccurrence(db, occurrenceId);
  if (!open) return;
  const now = services.clock.now();
  if (!hasComeDue(open.current, now)) throw new Refusal("This reminder isn't due yet.");
  const until = toWholeSecond(addMinutes(now, validated(snoozeMinutesSchema, minutes)));

  commit(app, () => {
    saveOccurrence(db, { ...open.current, state: 'snoozed', snoozedUntil: until.toISOString() });
  });
  showNotice(app, { text: `Snoozed. Rings again ${describeTime(app, until)}` });
}
