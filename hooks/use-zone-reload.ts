import { useEffect } from 'react';
import { useAction } from './use-action';
import { useApp, useAppState } from './use-app';

/** Reloads the JavaScript after travel, as soon as that would lose nothing. */
export function useZoneReload(): void {
  const run = useAction();
  const shouldReload = useAppState(
    ({ zoneIsStale, openDrafts, routeToOpen }) => zoneIsStale && openDrafts === 0 && !routeToOpen,
  );

  useEffect(() => {
    if (!shouldReload) return;
    void run(async (app) => {
      await app.synced;
      await app.services.device.reloadJavaScript();
    });
  }, [shouldReload, run]);
}

/** Holds that reload back while the calling screen is open. */
export function useHoldsDraft(): void {
  const { store } = useApp();
  useEffect(() => {
    store.setState(({ openDrafts }) => ({ openDrafts: openDrafts + 1 }));
    return () => store.setState(({ openDrafts }) => ({ openDrafts: openDrafts - 1 }));
  }, [store]);
}
