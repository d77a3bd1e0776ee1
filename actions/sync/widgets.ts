import type { App } from '@/actions/app';
import { widgetSnapshot } from '@/rules/widget-snapshot';

export async function syncWidgets({ services, store }: App): Promise<void> {
  const { reminders, now } = store.getState();
  await services.widgets.publish(widgetSnapshot(reminders, now));
}
