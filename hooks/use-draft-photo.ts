import { useCallback, useEffect, useState } from 'react';
import { discardDraft } from '@/actions/photo-files';
import { takePhoto } from '@/actions/proofs';
import type { DraftPhoto, ProofSource } from '@/types/proof';
import { useSlowAction } from './use-action';
import { useApp } from './use-app';
import { useCameraAccess } from './use-camera-access';

interface DraftPhotoState {
  draft: DraftPhoto | null;
  isCameraDenied: boolean;
  take(source: ProofSource): Promise<void>;
}

/** Opens the camera at once, and again when a refused permission has been granted in Settings. */
export function useDraftPhoto(occurrenceId: string): DraftPhotoState {
  const app = useApp();
  const [run] = useSlowAction();
  const [draft, setDraft] = useState<DraftPhoto | null>(null);
  const [isCameraDenied, setCameraDenied] = useState(false);
  const isNowAllowed = useCameraAccess() === 'granted' && isCameraDenied;

  const take = useCallback(
    (source: ProofSource) =>
      run(async () => {
        const outcome = await takePhoto(app, occurrenceId, source);
        if (typeof outcome !== 'string') setDraft(outcome);
        if (source === 'camera') setCameraDenied(outcome === 'denied');
      }),
    [app, occurrenceId, run],
  );

  useEffect(() => {
    void take('camera');
  }, [take]);
  useEffect(() => {
    if (isNowAllowed) void take('camera');
  }, [isNowAllowed, take]);
  useEffect(() => {
    if (draft) return () => discardDraft(app, draft);
  }, [app, draft]);

  return { draft, isCameraDenied, take };
}
