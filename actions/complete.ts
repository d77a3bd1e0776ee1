import { addSeconds } from 'date-fns/addSeconds';
import { completed, nextOccurrence, reopened } from '@/rules/occurrences';
import { fromWallTime } from '@/rules/time';
import { removeOccurrence, findLastLogged, saveOccurrence } from '@/storage/occurrences';
import { findByCurrentOccurrence, findOpenReminder } from '@/storage/open-reminders';
import { saveProof } from '@/storage/proofs';
import { findReminder } from '@/storage/reminders';
import type { Proof, ProofSource } from '@/types/proof';
import type { OpenReminder, Reminder } from '@/types/reminder';
import { Refusal } from '@/utils/errors';
import type { App } from './app';
import { describeTime, showNotice } from './messages';
import { commit } from './sync/sync';

const IN_PLACE_SECONDS = 2;

/** `closed` means that the occurrence had already been completed, skipped or deleted. */
type Completion = 'completed' | 'needsProof' | 'closed';

/** The only way to "done", so no route can get round a reminder's demand for proof. */
export function completeOccurrence(app: App, occurrenceId: string, proof?: Proof): Completion {
  const { db, services } = app;
  const open = findByCurrentOccurrence(db, occurrenceId);
  if (!open) return 'closed';
  const { reminder } = open;
  if (reminder.requireProof && !proof) return 'needsProof';
  if (proof) requireAllowedSource(reminder, proof.source);
  const now = services.clock.now();
  const done = completed(open.current, proof?.id ?? null, now);
  const next = nextOccurrence(open, now, services.device.newId);

  commit(app, () => {
    if (proof) saveProof(db, proof);
    saveOccurrence(db, done);
    if (next) saveOccurrence(db, next);
  });
  keepInPlace(app, { reminder, current: done, next });
  showNotice(app, {
    text: next ? `Done. Next due ${describeTime(app, fromWallTime(next.dueAt))}` : 'Done',
    undo: proof ? undefined : () => undoCompletion(app, reminder, occurrenceId),
  });
  return 'completed';
}

export function requireAllowedSource(reminder: Reminder, source: ProofSource): void {
  if (source === 'library' && !reminder.allowLibraryProof) {
    throw new Refusal('This reminder needs a new photo from the camera.');
  }
}

function undoCompletion(app: App, reminder: Reminder, occurrenceId: string): void {
  const { db, services, store } = app;
  const last = findLastLogged(db, reminder.id);
  const isUnedited = findReminder(db, reminder.id)?.revision === reminder.revision;
  if (last?.id !== occurrenceId || !isUnedited) {
    throw new Refusal("The reminder has changed since, so this can't be undone.");
  }
  const following = findOpenReminder(db, reminder.id);

  commit(app, () => {
    if (following) removeOccurrence(db, following.current.id);
    if (following?.next) removeOccurrence(db, following.next.id);
    saveOccurrence(db, reopened(last, services.clock.now()));
  });
  releasePlace(app, occurrenceId);
  store.setState({ notice: null });
}

function keepInPlace(app: App, done: OpenReminder): void {
  const { clock } = app.services;
  app.store.setState(({ justCompleted }) => ({ justCompleted: [...justCompleted, done] }));
  clock.at(addSeconds(clock.now(), IN_PLACE_SECONDS), () => releasePlace(app, done.current.id));
}

function releasePlace({ store }: App, occurrenceId: string): void {
  store.setState(({ justCompleted }) => ({
    justCompleted: justCompleted.filter(({ current }) => current.id !== occurrenceId),
  }));
}
