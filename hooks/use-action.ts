import { useCallback, useRef, useState } from 'react';
import type { App } from '@/actions/app';
import { attempt } from '@/actions/messages';
import { useApp } from './use-app';

type Run = (action: (app: App) => unknown) => Promise<void>;

/** Runs an action for the user. A failure shows in the screen's banner. */
export function useAction(): Run {
  const app = useApp();
  return useCallback((action) => attempt(app, () => action(app)), [app]);
}

/** The same for actions that take a while: further taps are ignored until this one is over. */
export function useSlowAction(): [run: Run, isBusy: boolean] {
  const run = useAction();
  const [isBusy, setBusy] = useState(false);
  // Two taps can come before one render, so the state alone would let both through.
  const isRunning = useRef(false);

  const runAlone = useCallback<Run>(
    async (action) => {
      if (isRunning.current) return;
      isRunning.current = true;
      setBusy(true);
      await run(action);
      isRunning.current = false;
      setBusy(false);
    },
    [run],
  );
  return [runAlone, isBusy];
}
