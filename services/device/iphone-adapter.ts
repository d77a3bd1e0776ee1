import { addEventListener as watchNetwork } from '@react-native-community/netinfo';
import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { requestReview } from 'expo-store-review';
import { AppState, Linking, Share } from 'react-native';
import type { BackupModule } from './backup-module';
import type { Device } from './device';

export function createIphoneDevice(backup: BackupModule): Device {
  return {
    newId: randomUUID,
    zone: () => getCalendars()[0].timeZone ?? '',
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
    reloadJavaScript: () => reloadAppAsync(),
    openSettings: () => Linking.openSettings(),
    requestRating: requestReview,
    async share(text) {
      const { action } = await Share.share({ message: text });
      return action === Share.sharedAction;
    },
    excludeDataFromBackups: () => backup.excludeData(),
  };
}
