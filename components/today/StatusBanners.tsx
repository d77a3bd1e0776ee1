import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { discardCrashReports, sendCrashReports } from '@/actions/diagnostics';
import { retryJobs } from '@/actions/launch';
import { fixNotifications } from '@/actions/permissions';
import type { Job } from '@/actions/store';
import { RepickBanner, ScreenTimeBanner } from '@/components/blocking/ScreenTimeBanner';
import { Banner } from '@/components/ui/Banner';
import { SPACE } from '@/constants/layout';
import { useAction } from '@/hooks/use-action';
import { useAppState } from '@/hooks/use-app';

const FAILURES: Record<Job, string> = {
  reading: "Your reminders couldn't be read",
  saving: "Changes couldn't be saved",
  notificationAccess: "Notification access couldn't be checked",
  alerts: "Alerts couldn't be scheduled",
  screenTimeAccess: "Screen Time access couldn't be checked",
  blocking: "App blocking couldn't be updated",
  liveActivities: "Live Activities couldn't be updated",
  widgets: "Widgets couldn't be updated",
  photos: "Unused photos couldn't be removed",
  backups: "Your data couldn't be kept out of backups",
  subscription: "Your subscription couldn't be checked",
  diagnostics: "Crash reports couldn't be read",
};

/** Whatever is keeping Dogged from doing its job, each with its remedy. */
export function StatusBanners(): ReactNode {
  const run = useAction();
  const notificationAccess = useAppState((state) => state.notificationAccess);
  const hasCrashReports = useAppState((state) => state.hasCrashReports);
  return (
    <View style={styles.stack}>
      {notificationAccess !== null && notificationAccess !== 'granted' && (
        <Banner
          tint="error"
          icon="bell-off"
          text="Notifications are off, so nothing will ring"
          action={{
            title: 'Fix',
            label: 'Fix notifications',
            onPress: () => run(fixNotifications),
          }}
        />
      )}
      <ScreenTimeBanner />
      <RepickBanner />
      <FailedJobBanners />
      {hasCrashReports && (
        <Banner
          tint="primary"
          text="Dogged crashed earlier. Send the report?"
          action={{ title: 'Send', onPress: () => run(sendCrashReports) }}
          onDismiss={() => run(discardCrashReports)}
        />
      )}
    </View>
  );
}

export function FailedJobBanners(): ReactNode {
  const run = useAction();
  const failedJobs = useAppState((state) => state.failedJobs);
  return Object.entries(failedJobs).map(([job, error]) => (
    <Banner
      key={job}
      tint="error"
      text={`${FAILURES[job as Job]}: ${error}`}
      action={{ title: 'Retry', onPress: () => run(retryJobs) }}
    />
  ));
}

const styles = StyleSheet.create({ stack: { gap: SPACE.s } });
