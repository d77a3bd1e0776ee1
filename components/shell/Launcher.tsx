import Feather from '@expo/vector-icons/Feather';
import { loadAsync as loadFont } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import type { App } from '@/actions/app';
import { launch } from '@/actions/launch';
import { MessageAnnouncer } from '@/components/ui/Messages';
import { AppContext } from '@/hooks/use-app';
import type { Services } from '@/services/services';
import { ErrorScreen } from './ErrorScreen';

type Outcome = { app: App } | { error: unknown };

/** iOS can mount a new root in the same JavaScript, and two apps would run overlapping syncs. */
const launched = new WeakMap<Services, App>();

async function launchOnce(services: Services): Promise<App> {
  await loadFont(Feather.font);
  const app = launched.get(services) ?? (await launch(services));
  launched.set(services, app);
  return app;
}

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
    launchOnce(services).then(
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
  return (
    <AppContext value={outcome.app}>
      <MessageAnnouncer />
      {children}
    </AppContext>
  );
}
