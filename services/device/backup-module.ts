/** Declared in `modules/BackupModule.swift`. */
export interface BackupModule {
  excludeData(): Promise<void>;
}
