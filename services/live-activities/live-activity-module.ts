import type { ActivitySlot, ActivitySupport } from '@/types/live-activity';
import type { Instant } from '@/types/time';

/** Declared in `modules/LiveActivityModule.swift`. Content is an `ActivityContent` as JSON. */
export interface LiveActivityModule {
  support(): Promise<ActivitySupport>;
  /** Those that are showing or waiting to start. */
  list(): Promise<ActivitySlot[]>;
  /** False when iOS declines: too many are running, or the app is not in the foreground. */
  start(sourceId: string, contentJson: string, startsAt: Instant | null): Promise<boolean>;
  update(sourceId: string, contentJson: string): Promise<void>;
  /** Also clears ones that iOS has ended but still shows on the Lock Screen. */
  endAllExcept(sourceIds: string[]): Promise<void>;
}
