import { addMinutes } from 'date-fns/addMinutes';
import { isEqual } from 'date-fns/isEqual';
import { soonestFirst } from '@/rules/urgency';
import type { Alert, AlertRun } from '@/types/alert';

/** Groups alerts into the batches that `AlertScheduler` takes. */
export function toRuns(alerts: Alert[], intervalMin: number): AlertRun[] {
  const runs: AlertRun[] = [];
  for (const { at, period } of soonestFirst(alerts, (alert) => alert.at)) {
    const run = runs.at(-1);
    if (run?.period === period && isEqual(at, addMinutes(run.startAt, run.count * intervalMin))) {
      run.count++;
    } else {
      runs.push({ startAt: at, intervalMin, count: 1, period });
    }
  }
  return runs;
}

export function alertsIn({ startAt, intervalMin, count, period }: AlertRun): Alert[] {
  return Array.from({ length: count }, (_, step) => ({
    at: addMinutes(startAt, step * intervalMin),
    period,
  }));
}
