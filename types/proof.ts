import type { Instant } from './time';

export type ProofSource = 'camera' | 'library';

export interface Proof {
  id: string;
  occurrenceId: string;
  /** Relative to the documents folder, whose own path changes with app updates. */
  fileUri: string;
  width: number;
  height: number;
  capturedAt: Instant;
  source: ProofSource;
}

/** A photo that has been taken or picked, and not yet submitted. */
export interface DraftPhoto {
  uri: string;
  source: ProofSource;
  capturedAt: Instant;
}

export type StoredPhoto = Pick<Proof, 'fileUri' | 'width' | 'height'>;
