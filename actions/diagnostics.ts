import type { App } from './app';

/** Passes the switch on, once it is known. Turning it off also deletes what was recorded. */
export function syncDiagnostics({ services: { diagnostics }, store }: App): void {
  if ('settings' in store.getState().failedJobs) return;
  const { diagnosticsOn } = store.getState().settings;
  diagnostics.setEnabled(diagnosticsOn);
  if (!diagnosticsOn) diagnostics.clear();
  store.setState({ hasCrashReports: diagnostics.reports().length > 0 });
}

/** Reports leave the phone only through the share sheet, and are kept if it is cancelled. */
export async function sendCrashReports(app: App): Promise<void> {
  const { diagnostics, device } = app.services;
  if (await device.share(diagnostics.reports().join('\n\n'))) discardCrashReports(app);
}

export function discardCrashReports({ services, store }: App): void {
  services.diagnostics.clear();
  store.setState({ hasCrashReports: false });
}
