import { router } from 'expo-router';
import { useEffect } from 'react';
import { useApp, useAppState } from './use-app';

/** Opens the screen that a tapped notification leads to. */
export function useNotificationRoute(): void {
  const { store } = useApp();
  const routeToOpen = useAppState((state) => state.routeToOpen);

  useEffect(() => {
    if (!routeToOpen) return;
    router.navigate(routeToOpen);
    store.setState({ routeToOpen: null });
  }, [routeToOpen, store]);
}
