import { addSeconds } from 'date-fns/addSeconds';
import type { App } from './app';

/** Notifee reports the tap that brought the app forward a second late, and a reload would lose it. */
const TAP_ARRIVAL_SECONDS = 2;

/**
 * After travel Hermes keeps the zone that it started in, and would misread every due time. When that
 * is so, this asks for the JavaScript to be reloaded and returns true.
 */
export function awaitsReload({ services: { clock, device }, store }: App): boolean {
  if (!device.isZoneStale()) return false;
  if (store.getState().openDrafts > 0) {
    const text =
      'Your time zone has changed. Finish or cancel this, so that alerts and blocks can catch up.';
    store.setState({ problem: { text } });
  }
  clock.at(addSeconds(clock.now(), TAP_ARRIVAL_SECONDS), () =>
    store.setState({ wantsReload: true }),
  );
  return true;
}
