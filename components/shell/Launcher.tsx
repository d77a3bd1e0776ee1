import Feather from '@expo/vector-icons/Feather';
import { loadAsync as loadFont } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import type { App } from '@/actions/app';
import { launch } from '@/actions/launch';
import { AppContext } from '@/hooks/use-app';
import type { Services } from '@/services/services';
import { ErrorScreen } from './ErrorScreen';

type Outcome = { app: App } | { error: unknown };

/** Launches the app behind the splash screen, then shows its children or what went wrong. */
export function Launcher({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  const start = useCallback(() => {
    loadFont(Feather.font)
      .then(() => launch(services))
      .then(
        (app) => setOutcome({ app }),
        (error) => setOutcome({ error }),
      );
  }, [services]);
  useEffect(start, [start]);
  useEffect(() => {
    if (outcome) hideSplash();
  }, [outcome]);

  if (!outcome) return null;
  if ('error' in outcome) {
    return (
      <ErrorScreen heading="Dogged can't open your data" error={outcome.error} onRetry={start} />
    );
  }
  return <AppContext value={outcome.app}>{children}</AppContext>;
}
