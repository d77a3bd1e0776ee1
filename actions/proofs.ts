import { findByCurrentOccurrence } from '@/storage/open-reminders';
import { removeProof } from '@/storage/proofs';
import type { DraftPhoto, ProofSource } from '@/types/proof';
import type { App } from './app';
import { completeOccurrence, requireAllowedSource } from './complete';
import { runJob } from './jobs';
import { discardDraft, removeOrphanPhotos } from './photo-files';
import { commit } from './sync/sync';
import { Refusal } from '@/utils/errors';

const NO_LONGER_OPEN = 'This reminder has been completed, rescheduled or deleted meanwhile.';

export async function takePhoto(
  { db, services }: App,
  occurrenceId: string,
  source: ProofSource,
): Promise<DraftPhoto | 'denied' | 'cancelled'> {
  const open = findByCurrentOccurrence(db, occurrenceId);
  if (!open) throw new Refusal(NO_LONGER_OPEN);
  requireAllowedSource(open.reminder, source);
  if (source === 'camera' && (await services.photos.requestCameraPermission()) !== 'granted') {
    return 'denied';
  }
  const uri = await services.photos.pick(source);
  return uri === null
    ? 'cancelled'
    : { uri, source, capturedAt: services.clock.now().toISOString() };
}

/** Writes the file, then the row and the completion together. After a failure the draft remains. */
export async function submitProof(
  app: App,
  occurrenceId: string,
  draft: DraftPhoto,
): Promise<void> {
  const { photos, device } = app.services;
  const { uri, source, capturedAt } = draft;
  const id = device.newId();
  const stored = await photos.store(uri, id);
  try {
    const proof = { ...stored, id, occurrenceId, source, capturedAt };
    if (completeOccurrence(app, occurrenceId, proof) === 'closed')
      throw new Refusal(NO_LONGER_OPEN);
  } catch (error) {
    await runJob(app, 'photos', () => photos.remove(stored.fileUri));
    throw error;
  }
  discardDraft(app, draft);
}

/** The completion stays in History without its photo. */
export function deleteProof(app: App, id: string): void {
  commit(app, () => removeProof(app.db, id));
  void runJob(app, 'photos', removeOrphanPhotos);
}
