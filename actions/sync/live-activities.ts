import type { App } from '@/actions/app';
import { canBlock } from '@/actions/store';
import { planLiveActivities } from '@/rules/live-activities';

export async function syncLiveActivities({
  services: { liveActivities },
  store,
}: App): Promise<void> {
  const support = await liveActivities.support();
  const existing = await liveActivities.list();
  const state = store.getState();
  const planned = planLiveActivities(state, support, (appSetId) => canBlock(state, appSetId));

  // A start time cannot be changed, so an activity with the wrong one is ended and started again.
  const kept = planned.filter(({ sourceId, startsAt }) =>
    existing.some((slot) => slot.sourceId === sourceId && slot.startsAt === startsAt),
  );
  await liveActivities.endAllExcept(kept.map(({ sourceId }) => sourceId));
  for (const activity of planned) {
    if (kept.includes(activity)) await liveActivities.update(activity);
    else await liveActivities.start(activity);
  }
}
