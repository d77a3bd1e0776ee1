import type { LiveActivities } from './live-activities';
import type { LiveActivityModule } from './live-activity-module';

export function createLiveActivities(native: LiveActivityModule): LiveActivities {
  return {
    support: () => native.support(),
    list: () => native.list(),
    start: ({ sourceId, content, startsAt }) =>
      native.start(sourceId, JSON.stringify(content), startsAt),
    update: ({ sourceId, content }) => native.update(sourceId, JSON.stringify(content)),
    endAllExcept: (sourceIds) => native.endAllExcept(sourceIds),
  };
}
