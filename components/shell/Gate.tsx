import { useState, type ReactNode } from 'react';
import { Onboarding } from '@/components/onboarding/Onboarding';
import { Paywall } from '@/components/paywall/Paywall';
import { useAppState } from '@/hooks/use-app';
import { useClock } from '@/hooks/use-clock';
import { isUnlocked } from '@/rules/entitlement';

/** The tabs are gated one by one. Proof stays open so that a lapsed user can lift a block. */
const OPEN_ROUTES = ['(tabs)', 'settings', 'terms', 'privacy', 'proof/[occurrenceId]'];

/** Wraps every route, however it is reached. A route is locked unless it is listed as open. */
export function Gate({ route, children }: { route: string; children: ReactNode }): ReactNode {
  const onboardingDone = useAppState((state) => state.settings.onboardingDone);
  const entitlement = useAppState((state) => state.entitlement);
  const unlocked = useClock((now) => isUnlocked(entitlement, now));
  // A lapse does not take an open editor's draft away. Its Save refuses instead.
  const [keepsDraft] = useState(unlocked && route.endsWith('-editor'));

  if (!onboardingDone) return <Onboarding />;
  return unlocked || keepsDraft || OPEN_ROUTES.includes(route) ? children : <Paywall />;
}
