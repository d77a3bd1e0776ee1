import type { ErrorUtils } from 'react-native';
import { describeCrash } from '@/rules/crashes';
import type { CrashLogModule } from './crash-log-module';
import type { Diagnostics } from './diagnostics';

export function createDiagnostics(native: CrashLogModule, errorUtils: ErrorUtils): Diagnostics {
  function record(error: unknown): void {
    if (!native.isEnabled()) return;
    const { errorType, frames } = describeCrash(error);
    native.record(errorType, frames);
  }

  const defaultHandler = errorUtils.getGlobalHandler();
  errorUtils.setGlobalHandler((error, isFatal) => {
    try {
      record(error);
    } finally {
      defaultHandler(error, isFatal);
    }
  });

  return {
    setEnabled: (enabled) => native.setEnabled(enabled),
    record,
    reports: () => native.list(),
    clear: () => native.clear(),
  };
}
