import { MAX_ALERTS_PER_OCCURRENCE } from '@/constants/limits';
import type { Alert } from '@/types/alert';
import { covers } from './triggers';

export interface Candidate {
  occurrenceId: string;
  alert: Alert;
}

/** The pending notifications that iOS allows, as they are handed out. */
export class Places {
  readonly byOccurrence = new Map<string, Alert[]>();
  used = 0;

  /** Takes the alert unless its repeat is already covered, or more than `limit` would be used. */
  offer({ occurrenceId, alert }: Candidate, limit: number): void {
    const placed = this.byOccurrence.get(occurrenceId) ?? [];
    if (placed.some((other) => covers(other, alert))) return;

    const alerts = [...placed.filter((other) => !covers(alert, other)), alert];
    const used = this.used - placed.length + alerts.length;
    if (used > limit || alerts.length > MAX_ALERTS_PER_OCCURRENCE) return;
    this.byOccurrence.set(occurrenceId, alerts);
    this.used = used;
  }
}
