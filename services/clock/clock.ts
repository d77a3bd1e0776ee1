export interface Clock {
  now(): Date;
  /** Calls back once at `time`, if the app is still running. Returns a function that cancels. */
  at(time: Date, callback: () => unknown): () => void;
}
