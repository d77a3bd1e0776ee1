import type { AlertPeriod, AlertResponse, AlertText } from '@/types/alert';
import type { Permission } from '@/types/permission';

/** Local notifications. The alert that ends a focus session is filed under the session's id. */
export interface AlertScheduler {
  scheduleBatch(
    occurrenceId: string,
    startAt: Date,
    intervalMin: number,
    count: number,
    details: AlertText & { period: AlertPeriod },
  ): Promise<'scheduled' | 'denied'>;
  /** Removes the occurrence's pending alerts, and leaves its delivered ones. */
  cancel(occurrenceId: string): Promise<void>;
  clearDelivered(occurrenceId: string): Promise<void>;
  pendingCount(): Promise<number>;

  pendingIds(): Promise<string[]>;
  deliveredIds(): Promise<string[]>;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  setBadge(count: number): Promise<void>;
  sendTestAlert(): Promise<void>;
  /** Responses that came before there was a listener, as on a cold start, are passed on at once. */
  onResponse(listener: (response: AlertResponse) => unknown): void;
}
