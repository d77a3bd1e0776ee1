import { setImmediate } from 'node:timers/promises';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import initSqlJs from 'sql.js';
import type { App } from '@/actions/app';
import { launch } from '@/actions/launch';
import { DEFAULT_SETTINGS } from '@/constants/defaults';
import { saveSettings } from '@/storage/settings';
import { startProcess } from './app-process';
import { createFakeIphone, type FakeIphone } from './fakes/iphone';
import { alertVerbs } from './verbs/alerts';
import { blockingVerbs } from './verbs/blocking';
import { focusVerbs } from './verbs/focus';
import { proofVerbs } from './verbs/proof';
import { reminderVerbs } from './verbs/reminders';

/** Set by `test/environment.js`. */
declare const setZone: (zone: string) => void;

const sqlJs = initSqlJs();

export type Handset = ReturnType<typeof createHandset>;
export type Phone = Awaited<ReturnType<typeof startPhone>>;

/**
 * A phone with Dogged open: onboarded, subscribed and permitted, unless `firstLaunch` is set.
 * It drives the real actions, SQL and adapters. Ids are reminder ids.
 */
export async function startPhone({
  zone = 'UTC',
  now = '2027-02-01T08:00Z',
  firstLaunch = false,
  databaseFile = undefined as Uint8Array | undefined,
  beforeLaunch = (_iphone: FakeIphone) => {},
} = {}) {
  setZone(zone);
  const sqlite = new (await sqlJs).Database(databaseFile);
  const iphone = createFakeIphone(sqlite, new Date(now));
  if (!firstLaunch) await finishOnboarding(iphone);
  beforeLaunch(iphone);
  const handset = createHandset(iphone);
  await handset.openApp();

  return Object.assign(handset, {
    sqlite,
    ...reminderVerbs(handset),
    ...alertVerbs(handset),
    ...blockingVerbs(handset),
    ...proofVerbs(handset),
    ...focusVerbs(handset),
  });
}

async function finishOnboarding(iphone: FakeIphone) {
  iphone.notificationCentre.permission.status = 'granted';
  iphone.screenTime.permission.status = 'granted';
  iphone.billing.switchTo('active');
  await saveSettings(iphone.keyValues, { ...DEFAULT_SETTINGS, onboardingDone: true });
}

function createHandset(iphone: FakeIphone) {
  let running: ReturnType<typeof startProcess> | null = null;
  let app: App | null = null;
  const failures = new Map<string, string>();

  const handset = {
    iphone,
    get app() {
      if (!app) throw new Error('The app is closed');
      return app;
    },
    isOpen: () => app !== null,
    state: () => handset.app.store.getState(),
    now: () => iphone.clock.now(),

    /** Sees every call that the app makes, such as `database.run`. Replace it to inject faults. */
    beforeCall(call: string, _args: unknown[]) {
      if (failures.has(call)) throw new Error(failures.get(call));
    },
    fail: (call: string, message = `${call} failed`) => failures.set(call, message),
    mend: () => failures.clear(),
    /** Returns a list that fills with the calls made from now on. */
    recordCalls() {
      const calls: string[] = [];
      handset.beforeCall = (call) => void calls.push(call);
      return calls;
    },

    /** No fake waits on real time, so one turn of the event loop finishes all work under way. */
    settle: () => setImmediate(),

    /** Runs an action and its sync. Like a user, it opens the app first if it is closed. */
    async act<Result>(action: (app: App) => Result): Promise<Awaited<Result>> {
      if (!app) await handset.openApp();
      try {
        return await action(handset.app);
      } finally {
        await handset.settle();
      }
    },

    /** A cold start from what was stored. */
    async openApp() {
      await handset.closeApp();
      iphone.device.system.isZoneStale = false;
      running = startProcess(iphone, (call, args) => handset.beforeCall(call, args));
      app = await launch(running.services);
      await handset.settle();
    },
    async closeApp() {
      running?.kill();
      running = null;
      app = null;
    },
    async returnToApp() {
      iphone.device.bringToForeground();
      await handset.settle();
    },

    async waitUntil(time: string | Date) {
      await iphone.clock.advanceTo(new Date(time));
      await handset.settle();
    },
    async leaveClosedUntil(time: string | Date) {
      await handset.closeApp();
      await handset.waitUntil(time);
    },
    waitSeconds: (seconds: number) =>
      handset.waitUntil(addMilliseconds(handset.now(), seconds * 1000)),
    waitMinutes: (minutes: number) => handset.waitSeconds(minutes * 60),
    /** Node's `Date` follows at once. Set the device's `isZoneStale` to lag as Hermes does. */
    async travelTo(zone: string) {
      setZone(zone);
    },
  };
  return handset;
}
