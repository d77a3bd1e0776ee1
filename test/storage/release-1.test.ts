// Every later release must pass this file with fixtures/release-1 unchanged.
import { readFileSync } from 'node:fs';
import { listRecentSessions } from '@/storage/focus-sessions';
import { listHistory } from '@/storage/history';
import { listTemplates } from '@/storage/templates';
import { startPhone } from '@/test/phone';

const fixture = (name: string) => readFileSync(`test/fixtures/release-1/${name}`);
const PHOTO = 'proofs/00000000-0000-4000-8000-000000000016.jpg';

/** A phone that the first release was using until a minute ago, with the store out of reach. */
function updatedPhone() {
  return startPhone({
    zone: 'Europe/Berlin',
    now: '2027-03-27T11:01Z',
    databaseFile: fixture('dogged.db'),
    beforeLaunch({ keyValues, screenTime, widgetKit, camera, billing }) {
      const items: Record<string, string> = JSON.parse(`${fixture('key-values.json')}`);
      for (const [key, value] of Object.entries(items)) keyValues.items.set(key, value);
      screenTime.appGroup.holdsJson = `${fixture('holds.json')}`;
      widgetKit.appGroup.snapshotJson = `${fixture('widget.json')}`;
      camera.disk.files.set(`Documents/${PHOTO}`, { width: 1200, height: 1600 });
      billing.switchTo('offline');
    },
  });
}

test('its reminders open whole', async () => {
  const { reminders, appSets } = (await updatedPhone()).state();
  const [games, social] = appSets.map(({ id }) => id);

  expect(reminders).toMatchObject([
    {
      reminder: {
        title: 'Water the plants 🌱',
        notes: 'The "big" one too\nand the herbs',
        repeatRule: { kind: 'everyN', everyN: 3 },
        alertIntervalMin: 30,
        blockAppSetId: games,
      },
      current: {
        dueAt: '2027-03-27T11:00',
        state: 'snoozed',
        snoozedUntil: '2027-03-27T12:30:00.000Z',
      },
      next: { dueAt: '2027-03-30T11:00' },
    },
    {
      reminder: {
        title: 'Post the parcel',
        repeatRule: null,
        alertIntervalMin: 15,
        liveActivity: true,
      },
      current: { dueAt: '2027-03-27T11:30', state: 'overdue' },
    },
    {
      reminder: { title: 'Night dose', repeatRule: { kind: 'daily' }, blockAppSetId: social },
      current: { dueAt: '2027-03-28T02:30', state: 'scheduled' },
    },
    {
      reminder: {
        title: 'Make the bed',
        repeatRule: { kind: 'weekly', daysOfWeek: [1, 6] },
        requireProof: true,
        allowLibraryProof: true,
      },
      current: { dueAt: '2027-03-29T08:30', state: 'scheduled' },
    },
  ]);
});

test('its History opens whole, with the photo', async () => {
  const phone = await updatedPhone();

  expect(listHistory(phone.app.db, 10)).toMatchObject([
    { title: 'Dropped', state: 'skipped' },
    {
      title: 'Make the bed',
      state: 'completed',
      loggedAt: '2027-03-27T07:42:00.000Z',
      lateMin: 12,
      fileUri: PHOTO,
    },
  ]);
  expect(phone.photoFiles()).toEqual([`Documents/${PHOTO}`]);
});

test('its templates open whole', async () => {
  expect(listTemplates((await updatedPhone()).app.db)).toMatchObject([
    {
      name: 'Evening chores',
      category: 'chore',
      title: 'Take the bins out',
      timeOfDay: '19:00',
      repeatRule: { kind: 'weekdays' },
    },
  ]);
});

test('its app sets open whole', async () => {
  expect((await updatedPhone()).state().appSets).toMatchObject([
    { name: 'Games', appCount: 1, categoryCount: 0, siteCount: 1, needsPick: false },
    { name: 'Social', appCount: 1, categoryCount: 1, siteCount: 0, needsPick: false },
  ]);
});

test('its focus sessions open whole, and the running one still blocks', async () => {
  const phone = await updatedPhone();

  expect(phone.state().focusSession).toMatchObject({
    plannedMin: 50,
    strict: true,
    state: 'running',
  });
  expect(listRecentSessions(phone.app.db)).toMatchObject([{ plannedMin: 25, state: 'completed' }]);
  expect(phone.isBlocked('Chatter')).toBe(true);
});

test('its settings and subscription open whole', async () => {
  expect((await updatedPhone()).state()).toMatchObject({
    settings: {
      defaultSnoozeMin: 30,
      defaultAlertIntervalMin: 5,
      diagnosticsOn: true,
      onboardingDone: true,
    },
    entitlement: { active: true, productId: 'dogged.yearly' },
  });
});

test('its holds file is read, not rebuilt', async () => {
  const phone = await updatedPhone();

  expect(phone.iphone.screenTime.appGroup.holdsJson).toBe(`${fixture('holds.json')}`);
});
