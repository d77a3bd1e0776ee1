import { router } from 'expo-router';
import { deepLinkTo, FOCUS_ROUTE } from '@/constants/routes';

/** Left to the router, a link to a tab would stack a second copy of the tabs on any open screen. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (initial || path !== deepLinkTo(FOCUS_ROUTE) || !router.canDismiss()) return path;
  router.dismissTo(FOCUS_ROUTE);
  return null;
}
