import { messageOf } from '@/utils/errors';
import type { App } from './app';
import type { Job } from './store';

/** Runs work that nobody is waiting for. A failure stops nothing else, and shows as a banner. */
export async function runJob(app: App, job: Job, work: (app: App) => unknown): Promise<void> {
  try {
    await work(app);
    markJobDone(app, job);
  } catch (error) {
    markJobFailed(app, job, error);
  }
}

export function markJobFailed({ store }: App, job: Job, error: unknown): void {
  store.setState({ failedJobs: { ...store.getState().failedJobs, [job]: messageOf(error) } });
}

export function markJobDone({ store }: App, job: Job): void {
  const { [job]: lastError, ...others } = store.getState().failedJobs;
  if (lastError !== undefined) store.setState({ failedJobs: others });
}
