import { listProofFiles } from '@/storage/proofs';
import type { DraftPhoto } from '@/types/proof';
import type { App } from './app';
import { runJob } from './jobs';

/** A draft is the camera's original, at full size and perhaps with a location. */
export function discardDraft(app: App, draft: DraftPhoto): void {
  void runJob(app, 'photos', () => app.services.photos.discardDraft(draft.uri));
}

/** Removes each stored photo that has no row. */
export function removeOrphanPhotos({ db, services: { photos } }: App): void {
  const kept = new Set(listProofFiles(db));
  for (const fileUri of photos.listStored()) {
    if (!kept.has(fileUri)) photos.remove(fileUri);
  }
}

/** Only for when Proof Capture cannot be open, as its draft would go too. */
export function removeStrayPhotos(app: App): void {
  app.services.photos.discardAllDrafts();
  removeOrphanPhotos(app);
}

/** Waits for the first sync, so that listing thousands of files does not hold up the first screen. */
export async function tidyPhotos(app: App): Promise<void> {
  await app.synced;
  if (app.store.getState().openDrafts === 0) removeStrayPhotos(app);
}
