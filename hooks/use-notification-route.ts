import { router, usePathname, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { FOCUS_ROUTE, proofRoute, reminderRoute } from '@/constants/routes';
import type { OpenReminder } from '@/types/reminder';
import { useApp, useAppState } from './use-app';

/** Opens the screen that a tapped notification leads to. */
export function useNotificationRoute(): void {
  const { store } = useApp();
  const pathname = usePathname();
  const isOverTabs = useSegments()[0] !== '(tabs)';
  const routeToOpen = useAppState((state) => state.routeToOpen);

  useEffect(() => {
    if (!routeToOpen) return;
    store.setState({ routeToOpen: null });
    const { reminders, openDrafts } = store.getState();
    if (isAlreadyThere(routeToOpen, pathname, reminders)) return;

    // Alerts keep coming, so each takes the place of what is open, unless a draft would be lost.
    if (isOverTabs && routeToOpen === FOCUS_ROUTE) {
      if (openDrafts === 0) router.dismissTo(routeToOpen);
    } else {
      if (isOverTabs && openDrafts === 0) router.dismissAll();
      router.navigate(routeToOpen);
    }
  }, [routeToOpen, pathname, isOverTabs, store]);
}

/** A reminder's own Proof Capture counts as being there. */
function isAlreadyThere(route: string, pathname: string, reminders: OpenReminder[]): boolean {
  const beingProved = reminders.find(({ current }) => proofRoute(current.id) === pathname);
  return (
    route === pathname ||
    (beingProved !== undefined && route === reminderRoute(beingProved.reminder.id))
  );
}
