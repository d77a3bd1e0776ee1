/** The small things that Dogged asks of the phone itself. */
export interface Device {
  newId(): string;
  /** Whether the system's zone has changed while `Date` still uses the old one. */
  isZoneStale(): boolean;
  /** Day 0 is Sunday. */
  calendarHabits(): { uses24HourClock: boolean; firstWeekday: number };
  onForeground(listener: () => unknown): void;
  /** Calls back with the present state, then on each change. Returns a function that stops. */
  watchOnline(listener: (online: boolean) => void): () => void;
  reloadJavaScript(): Promise<void>;
  openSettings(): Promise<void>;
  requestRating(): Promise<void>;
  /** Opens the share sheet, and resolves to whether the text was sent. */
  share(text: string): Promise<boolean>;
  excludeDataFromBackups(): Promise<void>;
}
