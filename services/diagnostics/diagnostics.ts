/** Crash reports, kept on the phone. They hold an error's type and stack, and never its message. */
export interface Diagnostics {
  setEnabled(enabled: boolean): void;
  /** Does nothing while diagnostics are off. Uncaught errors are recorded without being passed in. */
  record(error: unknown): void;
  reports(): string[];
  clear(): void;
}
