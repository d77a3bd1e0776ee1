import {
  addEventListener as watchNetwork,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { clearInitialURL } from 'expo-linking';
import { getCalendars } from 'expo-localization';
import { requestReview } from 'expo-store-review';
import { AppState, Linking, Share } from 'react-native';
import type { BackupModule } from './backup-module';
import type { Device } from './device';

export function createIphoneDevice(backup: BackupModule): Device {
  const launchZone = getCalendars()[0].timeZone;
  // Left on, NetInfo polls a Google address to test the connection.
  configureNetInfo({ reachabilityShouldRun: () => false });

  return {
    newId: randomUUID,
    isZoneStale: () => getCalendars()[0].timeZone !== launchZone,
    calendarHabits() {
      const [{ uses24hourClock, firstWeekday }] = getCalendars();
      // expo-localization counts from Sunday as 1.
      return { uses24HourClock: uses24hourClock === true, firstWeekday: (firstWeekday ?? 1) - 1 };
    },
    onForeground(listener) {
      AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
    },
    watchOnline: (listener) => watchNetwork(({ isConnected }) => listener(isConnected !== false)),
    reloadJavaScript() {
      // Otherwise the router would open the last link again, however old.
      clearInitialURL();
      return reloadAppAsync();
    },
    openSettings: () => Linking.openSettings(),
    requestRating: requestReview,
    async share(text) {
      const { action } = await Share.share({ message: text });
      return action === Share.sharedAction;
    },
    excludeDataFromBackups: () => backup.excludeData(),
  };
}
