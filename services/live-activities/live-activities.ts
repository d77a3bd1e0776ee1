import type { ActivitySlot, ActivitySupport, PlannedActivity } from '@/types/live-activity';

export interface LiveActivities {
  support(): Promise<ActivitySupport>;
  list(): Promise<ActivitySlot[]>;
  /** False when iOS declines, which is normal. The next sync asks again. */
  start(activity: PlannedActivity): Promise<boolean>;
  update(activity: PlannedActivity): Promise<void>;
  endAllExcept(sourceIds: string[]): Promise<void>;
}
