import type { WidgetSnapshotModule } from '@/services/widgets/widget-snapshot-module';
import type { WidgetReminder, WidgetRow, WidgetSnapshot } from '@/types/widget';
import type { FakeClock } from './clock';

export interface FakeWidgetKit extends WidgetSnapshotModule {
  appGroup: { snapshotJson: string | null };
  /** What the medium widget shows now. The small one shows its first row. */
  showing(): { overdueBadge: string | null; rows: (WidgetReminder & WidgetRow)[] };
}

export function createFakeWidgetKit(clock: FakeClock): FakeWidgetKit {
  const appGroup: FakeWidgetKit['appGroup'] = { snapshotJson: null };
  return {
    appGroup,
    async publish(json) {
      appGroup.snapshotJson = json;
    },
    showing() {
      if (!appGroup.snapshotJson) return { overdueBadge: null, rows: [] };
      const { reminders, entries }: WidgetSnapshot = JSON.parse(appGroup.snapshotJson);
      const started = entries.filter(({ startsAt }) => new Date(startsAt) <= clock.now());
      const { overdueBadge, rows } = started.at(-1) ?? entries[0];
      return { overdueBadge, rows: rows.map((row) => ({ ...reminders[row.index], ...row })) };
    },
  };
}
