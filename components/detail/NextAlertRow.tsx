import type { ReactNode } from 'react';
import { fixNotifications } from '@/actions/permissions';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useAction } from '@/hooks/use-action';
import { useAppState } from '@/hooks/use-app';
import { useTimeFormats } from '@/hooks/use-calendar';
import { useClock } from '@/hooks/use-clock';
import { nextAlertAt } from '@/rules/alerts/ids';
import type { OpenReminder } from '@/types/reminder';
import { formatMinutes } from '@/utils/format';

/** Reads what iOS really holds, so it never promises an alert that will not come. */
export function NextAlertRow({ open: { reminder, current } }: { open: OpenReminder }): ReactNode {
  const run = useAction();
  const formats = useTimeFormats();
  const pendingIds = useAppState((state) => state.pendingAlertIds);
  const access = useAppState((state) => state.notificationAccess);
  const nextAlert = useClock((now) => {
    const at = nextAlertAt(pendingIds, current.id, now);
    return at ? formats.dayAndTime(at) : '';
  });

  if (access !== null && access !== 'granted') {
    return (
      <Row
        icon="bell-off"
        tone="error"
        title="No alert will ring"
        caption="Notifications are off"
        accessory={
          <Button
            variant="raised"
            title="Fix"
            label="Fix notifications"
            onPress={() => run(fixNotifications)}
          />
        }
      />
    );
  }
  if (!nextAlert) {
    return (
      <Row
        icon="bell-off"
        title="No alert scheduled yet"
        caption="Dogged tries again each time you open it"
      />
    );
  }
  return (
    <Row
      icon="bell"
      title={`Next alert ${nextAlert}`}
      caption={`Alert interval ${formatMinutes(reminder.alertIntervalMin)}`}
    />
  );
}
