import { useEffect, useState } from 'react';
import { showProblem } from '@/actions/messages';
import type { Permission } from '@/types/permission';
import { useApp, useAppState } from './use-app';

/** Read again after every sync, and so on each return from the Settings app. */
export function useCameraAccess(): Permission | null {
  const app = useApp();
  const syncedAt = useAppState((state) => state.now);
  const [access, setAccess] = useState<Permission | null>(null);

  useEffect(() => {
    app.services.photos.cameraPermission().then(setAccess, (error) => showProblem(app, error));
  }, [app, syncedAt]);
  return access;
}
