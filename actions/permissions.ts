import type { Permission } from '@/types/permission';
import { Refusal } from '@/utils/errors';
import type { App } from './app';
import { sync } from './sync/sync';

export async function askForNotifications(app: App): Promise<Permission> {
  const permission = await app.services.alerts.requestPermission();
  await sync(app);
  return permission;
}

/** Screen Time is the one permission that iOS asks about again after a refusal. */
export async function askForScreenTime(app: App): Promise<Permission> {
  const permission = await app.services.shield.requestAuthorization();
  await sync(app);
  return permission;
}

export async function fixNotifications(app: App): Promise<void> {
  const { alerts, device } = app.services;
  if ((await alerts.permission()) === 'denied') await device.openSettings();
  else await askForNotifications(app);
}

export async function fixCamera(app: App): Promise<void> {
  const { photos, device } = app.services;
  if ((await photos.cameraPermission()) === 'denied') await device.openSettings();
  else await photos.requestCameraPermission();
  await sync(app);
}

export async function sendTestAlert({ services: { alerts } }: App): Promise<void> {
  if ((await alerts.permission()) !== 'granted') throw new Refusal('Allow notifications first.');
  await alerts.sendTestAlert();
}
