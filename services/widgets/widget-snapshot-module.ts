/** Declared in `modules/WidgetSnapshotModule.swift`. */
export interface WidgetSnapshotModule {
  /** Writes the snapshot to the app group and reloads every widget's timeline. */
  publish(json: string): Promise<void>;
}
