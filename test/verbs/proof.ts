import { submitProof, takePhoto } from '@/actions/proofs';
import { findOpenReminder } from '@/storage/open-reminders';
import type { Handset } from '@/test/phone';
import type { DraftPhoto, Proof, ProofSource } from '@/types/proof';

export function proofVerbs({ act, iphone }: Handset) {
  /** Takes a photo for the current occurrence, and returns the Submit button. */
  async function photograph(id: string, source: ProofSource = 'camera') {
    const occurrenceId = findOpenReminder(iphone.database, id)!.current.id;
    const draft = (await act((app) => takePhoto(app, occurrenceId, source))) as DraftPhoto;
    return () => act((app) => submitProof(app, occurrenceId, draft));
  }

  return {
    photograph,
    async completeWithPhoto(id: string, source: ProofSource = 'camera') {
      const submit = await photograph(id, source);
      await submit();
    },
    proofs: () => iphone.database.all<Proof>('SELECT * FROM proofs'),
    /** Every image in the app's container, drafts included. */
    photoFiles: () => [...iphone.camera.disk.files.keys()],
  };
}
