import type { Device } from '@/services/device/device';

export interface FakeDevice extends Device {
  /** The phone's own settings, for a test to change. */
  system: {
    isZoneStale: boolean;
    uses24HourClock: boolean;
    firstWeekday: number;
    sendsShares: boolean;
  };
  /** What the app has asked of the phone, in order. */
  requests: ('reload' | 'settings' | 'rating' | 'excludeFromBackups')[];
  sharedTexts: string[];
  bringToForeground(): void;
  setOnline(online: boolean): void;
}

export function createFakeDevice(): FakeDevice {
  const system = { isZoneStale: false, uses24HourClock: true, firstWeekday: 1, sendsShares: true };
  const requests: FakeDevice['requests'] = [];
  const sharedTexts: string[] = [];
  const foregroundListeners: (() => unknown)[] = [];
  const onlineListeners = new Set<(online: boolean) => void>();
  let isOnline = true;
  let idCount = 0;

  return {
    system,
    requests,
    sharedTexts,
    // Counted, so that a seeded run repeats exactly.
    newId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    isZoneStale: () => system.isZoneStale,
    calendarHabits: () => ({
      uses24HourClock: system.uses24HourClock,
      firstWeekday: system.firstWeekday,
    }),
    onForeground: (listener) => foregroundListeners.push(listener),
    bringToForeground: () => foregroundListeners.forEach((listener) => listener()),
    watchOnline(listener) {
      onlineListeners.add(listener);
      listener(isOnline);
      return () => onlineListeners.delete(listener);
    },
    setOnline(online) {
      isOnline = online;
      onlineListeners.forEach((listener) => listener(online));
    },
    reloadJavaScript: async () => void requests.push('reload'),
    openSettings: async () => void requests.push('settings'),
    requestRating: async () => void requests.push('rating'),
    excludeDataFromBackups: async () => void requests.push('excludeFromBackups'),
    async share(text) {
      if (system.sendsShares) sharedTexts.push(text);
      return system.sendsShares;
    },
  };
}
