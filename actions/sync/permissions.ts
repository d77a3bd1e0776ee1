import type { App } from '@/actions/app';
import { listAppSets, markAllNeedPick } from '@/storage/app-sets';

export async function syncNotificationAccess({ services, store }: App): Promise<void> {
  store.setState({ notificationAccess: await services.alerts.permission() });
}

export async function syncScreenTimeAccess({ db, services, store }: App): Promise<void> {
  const screenTimeAccess = await services.shield.authorization();
  store.setState({ screenTimeAccess });
  if (screenTimeAccess === 'denied') {
    markAllNeedPick(db);
    store.setState({ appSets: listAppSets(db) });
  }
}
