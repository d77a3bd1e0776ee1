import type { ErrorUtils } from 'react-native';
import type { CrashLogModule } from '@/services/diagnostics/crash-log-module';

export interface FakeCrashLog extends CrashLogModule {
  errorUtils: ErrorUtils;
  /** The errors that reached React Native's own handler. */
  uncaught: unknown[];
  crash(error: unknown): void;
}

export function createFakeCrashLog(): FakeCrashLog {
  const uncaught: unknown[] = [];
  const defaultHandler = (error: unknown): void => void uncaught.push(error);
  let handler: ReturnType<ErrorUtils['getGlobalHandler']> = defaultHandler;
  let enabled = false;
  let reports: string[] = [];

  return {
    errorUtils: {
      // Each launch starts with React Native's handler.
      getGlobalHandler: () => defaultHandler,
      setGlobalHandler: (callback) => (handler = callback),
    },
    uncaught,
    crash: (error) => handler(error, true),

    isEnabled: () => enabled,
    setEnabled: (value) => (enabled = value),
    record: (errorType, frames) => reports.push(JSON.stringify({ errorType, frames })),
    list: () => reports,
    clear: () => (reports = []),
  };
}
