import { useEffect } from 'react';
import { useAction } from './use-action';
import { useAppState } from './use-app';

/** Reloads the JavaScript after travel, as soon as that would lose nothing. */
export function useZoneReload(): void {
  const run = useAction();
  const shouldReload = useAppState(
    ({ wantsReload, openDrafts }) => wantsReload && openDrafts === 0,
  );

  useEffect(() => {
    if (!shouldReload) return;
    void run(async (app) => {
      await app.synced;
      await app.services.device.reloadJavaScript();
    });
  }, [shouldReload, run]);
}
