// The tests in test/swift decode these same files. When the output has to change, give it a new
// release's folder: after an update, the extensions read the old files until the app has run.
import { readFileSync } from 'node:fs';
import { startReleaseScene } from '@/test/release-scene';

test.each([
  ['holds.json', ({ screenTime }) => JSON.parse(screenTime.appGroup.holdsJson)],
  ['widget.json', ({ widgetKit }) => JSON.parse(widgetKit.appGroup.snapshotJson)],
  ['live-activities.json', ({ activityKit }) => activityKit.showing()],
  [
    'alerts.json',
    ({ notificationCentre: { pending } }) =>
      [...pending.keys()].sort().map((id) => ({ id, data: pending.get(id).notification.data })),
  ],
])('TypeScript hands Swift what %s holds', async (name, handedOver) => {
  const { iphone } = await startReleaseScene();

  expect(handedOver(iphone)).toEqual(
    JSON.parse(readFileSync(`test/fixtures/release-1/${name}`, 'utf8')),
  );
});
