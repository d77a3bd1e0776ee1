/**
 * Declared in `modules/CrashLogModule.swift`, which also records MetricKit's crashes. The calls are
 * synchronous, because a fatal error leaves no time to wait.
 */
export interface CrashLogModule {
  /** Remembered across launches. It starts off. */
  isEnabled(): boolean;
  setEnabled(enabled: boolean): void;
  /** Saves a report, adding the app and iOS versions. */
  record(errorType: string, frames: string[]): void;
  /** Each saved report as JSON, oldest first. Only the latest 20 are kept. */
  list(): string[];
  clear(): void;
}
