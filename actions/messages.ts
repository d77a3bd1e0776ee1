import { addSeconds } from 'date-fns/addSeconds';
import { messageOf, Refusal } from '@/utils/errors';
import { formatDayAndTime } from '@/utils/format';
import type { App } from './app';
import type { Notice } from './store';

const NOTICE_SECONDS = 6;

/** Runs something that the user asked for. If it throws, the screen says why. */
export async function attempt(app: App, work: () => unknown): Promise<void> {
  dismissProblem(app);
  try {
    await work();
  } catch (error) {
    showProblem(app, error, () => attempt(app, work));
  }
}

export function showProblem({ store }: App, error: unknown, retry?: () => void): void {
  const problem =
    error instanceof Refusal
      ? { text: error.message }
      : { text: `That didn't work: ${messageOf(error)}`, retry };
  store.setState({ problem });
}

export function dismissProblem(app: App): void {
  app.store.setState({ problem: null });
}

export function showNotice({ services, store }: App, notice: Notice): void {
  store.setState({ notice });
  services.clock.at(addSeconds(services.clock.now(), NOTICE_SECONDS), () => {
    if (store.getState().notice === notice) store.setState({ notice: null });
  });
}

/** "tomorrow, 19:00", on the phone's 12- or 24-hour clock. */
export function describeTime({ services, store }: App, time: Date): string {
  return formatDayAndTime(time, services.clock.now(), store.getState().uses24HourClock);
}
