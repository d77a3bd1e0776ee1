import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { discardCrashReports, sendCrashReports } from '@/actions/diagnostics';
import { fixNotifications } from '@/actions/permissions';
import { RepickBanner, ScreenTimeBanner } from '@/components/blocking/ScreenTimeBanner';
import { FailedJobBanners } from '@/components/shell/FailedJobBanners';
import { Banner } from '@/components/ui/Banner';
import { SPACE } from '@/constants/layout';
import { useAction } from '@/hooks/use-action';
import { useAppState } from '@/hooks/use-app';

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

const styles = StyleSheet.create({ stack: { gap: SPACE.s } });
