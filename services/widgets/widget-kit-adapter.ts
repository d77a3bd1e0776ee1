import type { WidgetSnapshotModule } from './widget-snapshot-module';
import type { Widgets } from './widgets';

export function createWidgets(native: WidgetSnapshotModule): Widgets {
  return { publish: (snapshot) => native.publish(JSON.stringify(snapshot)) };
}
