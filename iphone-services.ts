import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch as fetchNetworkState } from '@react-native-community/netinfo';
import { requireNativeModule } from 'expo';
import * as fileSystem from 'expo-file-system';
import * as manipulator from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';
import { createNotifeeScheduler } from '@/services/alerts/notifee-adapter';
import { createStoreKitBilling } from '@/services/billing/store-kit-adapter';
import { systemClock as clock } from '@/services/clock/system-adapter';
import { openSqliteDatabase } from '@/services/database/expo-sqlite-adapter';
import { createIphoneDevice } from '@/services/device/iphone-adapter';
import { createDiagnostics } from '@/services/diagnostics/metric-kit-adapter';
import { createLiveActivities } from '@/services/live-activities/activity-kit-adapter';
import { createPhotos } from '@/services/photos/expo-adapter';
import type { Services } from '@/services/services';
import { createScreenTimeShield } from '@/services/shield/screen-time-adapter';
import { createWidgets } from '@/services/widgets/widget-kit-adapter';

/** Call this as the entry file loads: Notifee drops a tap that finds no handler. */
export function createIphoneServices(): Services {
  return {
    clock,
    device: createIphoneDevice(requireNativeModule('BackupModule')),
    openDatabase: openSqliteDatabase,
    keyValues: AsyncStorage,
    alerts: createNotifeeScheduler(notifee, clock),
    shield: createScreenTimeShield(requireNativeModule('ScreenTimeModule')),
    photos: createPhotos({ picker, manipulator, fileSystem }),
    widgets: createWidgets(requireNativeModule('WidgetSnapshotModule')),
    liveActivities: createLiveActivities(requireNativeModule('LiveActivityModule')),
    billing: createStoreKitBilling(requireNativeModule('BillingModule'), fetchNetworkState),
    diagnostics: createDiagnostics(requireNativeModule('CrashLogModule'), ErrorUtils),
  };
}
