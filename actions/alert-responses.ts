import { FOCUS_ROUTE, proofRoute, reminderRoute } from '@/constants/routes';
import { addWaitingResponse, takeWaitingResponses } from '@/storage/waiting-responses';
import type { AlertResponse } from '@/types/alert';
import type { App } from './app';
import { completeOccurrence } from './complete';
import { attempt } from './messages';
import { snoozeOccurrence } from './snooze';
import { awaitsReload } from './zone';

/** After travel, the response waits in storage until the app has reloaded in the new zone. */
export function respondToAlert(app: App, response: AlertResponse): Promise<void> {
  return attempt(app, async () => {
    if (awaitsReload(app)) await addWaitingResponse(app.services.keyValues, response);
    else app.store.setState({ routeToOpen: actOn(app, response) });
  });
}

export async function respondToWaitingAlerts(app: App): Promise<void> {
  for (const response of await takeWaitingResponses(app.services.keyValues)) {
    await respondToAlert(app, response);
  }
}

/** Returns the route to show next. */
function actOn(app: App, response: AlertResponse): string {
  if (response.action === 'openFocus') return FOCUS_ROUTE;
  const { action, reminderId, occurrenceId } = response;
  if (action === 'snooze') {
    snoozeOccurrence(app, occurrenceId, app.store.getState().settings.defaultSnoozeMin);
  }
  if (action === 'done' && completeOccurrence(app, occurrenceId) === 'needsProof') {
    return proofRoute(occurrenceId);
  }
  return reminderRoute(reminderId);
}
