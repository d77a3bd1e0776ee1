import type { LiveActivityModule } from '@/services/live-activities/live-activity-module';
import type { ActivityContent, ActivitySupport, PlannedActivity } from '@/types/live-activity';
import type { FakeClock } from './clock';

export interface FakeActivityKit extends LiveActivityModule {
  system: { support: ActivitySupport; limit: number };
  /** What is on the Lock Screen, which leaves out any that are waiting to start. */
  showing(): ActivityContent[];
}

export function createFakeActivityKit(clock: FakeClock): FakeActivityKit {
  const system: FakeActivityKit['system'] = { support: 'immediate', limit: 5 };
  let activities: PlannedActivity[] = [];

  clock.onAdvance((_, to) => {
    for (const activity of activities) {
      if (activity.startsAt && new Date(activity.startsAt) <= to) activity.startsAt = null;
    }
  });

  return {
    system,
    showing: () => activities.filter(({ startsAt }) => !startsAt).map(({ content }) => content),
    support: async () => system.support,
    list: async () => activities.map(({ sourceId, startsAt }) => ({ sourceId, startsAt })),
    async start(sourceId, contentJson, startsAt) {
      if (activities.length >= system.limit) return false;
      activities.push({ sourceId, startsAt, content: JSON.parse(contentJson) });
      return true;
    },
    async update(sourceId, contentJson) {
      for (const activity of activities) {
        if (activity.sourceId === sourceId) activity.content = JSON.parse(contentJson);
      }
    },
    async endAllExcept(sourceIds) {
      activities = activities.filter(({ sourceId }) => sourceIds.includes(sourceId));
    },
  };
}
