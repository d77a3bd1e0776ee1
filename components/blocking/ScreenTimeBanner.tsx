import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { askForScreenTime } from '@/actions/permissions';
import { Banner } from '@/components/ui/Banner';
import { useAction } from '@/hooks/use-action';
import { useAppState } from '@/hooks/use-app';

export function ScreenTimeBanner(): ReactNode {
  const run = useAction();
  const access = useAppState((state) => state.screenTimeAccess);
  if (access === null || access === 'granted') return null;
  return (
    <Banner
      tint="warning"
      icon="unlock"
      text="Screen Time is off, so no app gets blocked"
      action={{ title: 'Fix', label: 'Fix Screen Time', onPress: () => run(askForScreenTime) }}
    />
  );
}

/** Once access is back, the sets that it voided still block nothing. */
export function RepickBanner(): ReactNode {
  const isNeeded = useAppState(
    ({ screenTimeAccess, appSets }) =>
      screenTimeAccess === 'granted' && appSets.some(({ needsPick }) => needsPick),
  );
  if (!isNeeded) return null;
  return (
    <Banner
      tint="warning"
      icon="unlock"
      text="Some sets need their apps chosen again"
      action={{ title: 'Fix', label: 'Fix app sets', onPress: () => router.navigate('/app-sets') }}
    />
  );
}
