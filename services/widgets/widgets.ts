import type { WidgetSnapshot } from '@/types/widget';

export interface Widgets {
  publish(snapshot: WidgetSnapshot): Promise<void>;
}
