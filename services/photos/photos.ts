import type { Permission } from '@/types/permission';
import type { ProofSource, StoredPhoto } from '@/types/proof';

/** The camera, and the proof files. A `fileUri` is relative to the documents folder. */
export interface Photos {
  cameraPermission(): Promise<Permission>;
  requestCameraPermission(): Promise<Permission>;
  /** Resolves to a draft's full URI, or to null when the user cancels. */
  pick(source: ProofSource): Promise<string | null>;
  /** Keeps an upright, compressed copy with no location data. The draft is left as it is. */
  store(draftUri: string, name: string): Promise<StoredPhoto>;
  discardDraft(draftUri: string): void;
  /** Including those left behind when the app was killed. */
  discardAllDrafts(): void;
  listStored(): string[];
  remove(fileUri: string): void;
  /** The full URI to show, or null when the file is missing. */
  locate(fileUri: string): string | null;
}
