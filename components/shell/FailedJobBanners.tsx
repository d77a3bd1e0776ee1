import type { ReactNode } from 'react';
import { retryJobs } from '@/actions/launch';
import type { Job } from '@/actions/store';
import { Banner } from '@/components/ui/Banner';
import { useAction } from '@/hooks/use-action';
import { useAppState } from '@/hooks/use-app';

const FAILURES: Record<Job, string> = {
  reading: "Your reminders couldn't be read",
  saving: "Changes couldn't be saved",
  settings: "Your settings couldn't be read or saved",
  notificationAccess: "Notification access couldn't be checked",
  alerts: "Alerts couldn't be scheduled",
  alertRecords: "The record of alerts couldn't be saved",
  waitingAlert: "Your answer to an alert couldn't be read",
  screenTimeAccess: "Screen Time access couldn't be checked",
  blocking: "App blocking couldn't be updated",
  liveActivities: "Live Activities couldn't be updated",
  widgets: "Widgets couldn't be updated",
  photos: "Unused photos couldn't be removed",
  backups: "Your data couldn't be kept out of backups",
  subscription: "Your subscription couldn't be checked",
  diagnostics: "Crash reports couldn't be read",
};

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
