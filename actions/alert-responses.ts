import { FOCUS_ROUTE, proofRoute, reminderRoute } from '@/constants/routes';
import type { AlertResponse } from '@/types/alert';
import type { App } from './app';
import { completeOccurrence } from './complete';
import { attempt } from './messages';
import { snoozeOccurrence } from './snooze';

export async function respondToAlert(app: App, response: AlertResponse): Promise<void> {
  if (response.action === 'openFocus') {
    app.store.setState({ routeToOpen: FOCUS_ROUTE });
    return;
  }
  const { action, reminderId, occurrenceId } = response;
  let routeToOpen = reminderRoute(reminderId);
  await attempt(app, () => {
    if (action === 'snooze') {
      snoozeOccurrence(app, occurrenceId, app.store.getState().settings.defaultSnoozeMin);
    }
    if (action === 'done' && completeOccurrence(app, occurrenceId) === 'needsProof') {
      routeToOpen = proofRoute(occurrenceId);
    }
  });
  app.store.setState({ routeToOpen });
}
