import { screen } from 'expo-router/testing-library';
import { startPhone } from './phone';
import { withOverdueReminder, withReminder } from './scenes';
import { openScreens } from './user';

/** At 08:00, fills in a reminder that is due at 08:01 and blocks Mail. */
async function createBlockingReminder() {
  const phone = await startPhone({ now: '2027-02-01T08:00Z' });
  phone.iphone.screenTime.picker.choice = ['Mail'];
  const user = await openScreens(phone, '/reminder-editor');
  await user.type('Title', 'Start the essay');
  await user.pick('Time', '2027-02-01T08:01');
  await user.turn('Block apps', true);
  await user.tap('New set');
  await user.type('Name', 'Inbox');
  await user.tap('Save name');
  await user.tap('Save');
  return { phone, user };
}

test('acceptance 1: a fresh install shows the empty state', async () => {
  await openScreens(await startPhone());

  expect(screen.getByText('No reminders yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Create' })).toBeVisible();
});

test('acceptance 2: an overdue reminder alerts again and again', async () => {
  const phone = await startPhone({ now: '2027-02-01T08:00Z' });
  const user = await openScreens(phone);
  await user.tap('Create');
  await user.type('Title', 'Leave for work');
  await user.pick('Time', '2027-02-01T08:02');
  await user.tap('1 min', 'radio');
  await user.tap('Save');

  await user.waitMinutes(4);

  expect(phone.rings()).toHaveLength(3);
  expect(screen.getByText('Overdue 2 min')).toBeVisible();
});

test('acceptance 3: a snooze clears the delivered alerts, and they resume after it', async () => {
  const { phone, id } = await withReminder({ alertIntervalMin: 1 });
  await phone.waitUntil('2027-02-01T09:01:30Z');
  const user = await openScreens(phone, `/reminder/${id}`);
  expect(phone.deliveredAlerts(id)).toHaveLength(2);

  await user.tap('Snooze 5 minutes');
  expect(phone.deliveredAlerts(id)).toEqual([]);

  await user.waitMinutes(5);
  expect(phone.rings(id).slice(2)).toEqual([new Date('2027-02-01T09:06:30Z')]);
});

test('acceptance 4: the chosen app is blocked once the reminder is overdue', async () => {
  const { phone, user } = await createBlockingReminder();
  expect(phone.isBlocked('Mail')).toBe(false);

  await user.waitMinutes(1);

  expect(phone.isBlocked('Mail')).toBe(true);
});

test('acceptance 5: completing the reminder lifts the block', async () => {
  const { phone, user } = await createBlockingReminder();
  await user.waitMinutes(1);

  await user.tap('Complete Start the essay');

  expect(phone.isBlocked('Mail')).toBe(false);
});

test('acceptance 6: with the camera denied, a reminder that needs proof stays overdue', async () => {
  const { phone, id } = await withOverdueReminder({ requireProof: true });
  phone.iphone.camera.permission.status = 'denied';
  const user = await openScreens(phone, `/reminder/${id}`);

  await user.tap('Complete');
  await user.tap('Open Settings');

  expect(screen.getByText("Dogged can't use the camera")).toBeVisible();
  expect(phone.iphone.device.requests).toContain('settings');
  expect(phone.current(id).state).toBe('overdue');
});

test('acceptance 7: a weekday reminder completed on Friday is next due on Monday', async () => {
  const phone = await startPhone({ now: '2027-02-05T07:00Z' });
  await phone.addReminder({
    title: 'Stretch',
    dueAt: '2027-02-05T08:00',
    repeatRule: { kind: 'weekdays' },
  });
  await phone.waitUntil('2027-02-05T08:05Z');
  const user = await openScreens(phone);

  await user.tap('Complete Stretch');
  await user.waitSeconds(2);

  expect(screen.getByText('Upcoming')).toBeVisible();
  expect(screen.getByText('Mon 8 Feb, 08:00')).toBeVisible();
});

test('acceptance 8: a strict session cannot be left, and lifts its block on time', async () => {
  const phone = await startPhone({ now: '2027-02-01T08:00Z' });
  await phone.addAppSet(['Mail']);
  const user = await openScreens(phone, '/focus');
  await user.slide('Focus length', 10);
  await user.turn('Block apps', true);
  await user.turn('Strict', true);

  await user.tap('Start');
  expect(screen.queryByRole('button', { name: /^(Pause|End)$/ })).toBeNull();
  expect(phone.isBlocked('Mail')).toBe(true);
  expect(phone.iphone.activityKit.showing()).toMatchObject([
    { kind: 'focus', staleAt: '2027-02-01T08:10:00.000Z' },
  ]);

  await user.waitMinutes(10);
  expect(phone.isBlocked('Mail')).toBe(false);
  expect(screen.getByText('Completed')).toBeVisible();
});

test('acceptance 9: using a 19:00 template at 20:00 sets it for tomorrow', async () => {
  const phone = await startPhone({ now: '2027-02-01T20:00Z' });
  await phone.addTemplate({ name: 'Evening chores', timeOfDay: '19:00' });
  const user = await openScreens(phone, '/templates');

  await user.tap('Use Evening chores');

  expect(screen.getByText('Set for tomorrow, 19:00')).toBeVisible();
  expect(phone.state().reminders).toMatchObject([{ current: { dueAt: '2027-02-02T19:00' } }]);
});

test('acceptance 10: the small widget shows the older overdue reminder, and opens it', async () => {
  const phone = await startPhone({ now: '2027-02-01T08:00Z' });
  await phone.addReminder({ title: 'Newer', dueAt: '2027-02-01T09:30' });
  const older = await phone.addReminder({ title: 'Older', dueAt: '2027-02-01T09:00' });
  await phone.waitUntil('2027-02-01T10:00Z');

  const [shown] = phone.iphone.widgetKit.showing().rows;
  await openScreens(phone, shown.url.replace('dogged:/', ''));

  expect(shown).toMatchObject({ title: 'Older', url: `dogged://reminder/${older}` });
  expect(screen.getByRole('heading', { name: 'Older' })).toBeVisible();
});

test('acceptance 11: without a subscription, the Templates tab shows the Paywall', async () => {
  const phone = await startPhone();
  await phone.act(() => phone.iphone.billing.switchTo('expired'));
  const user = await openScreens(phone, '/settings');

  await user.openTab('Templates');

  expect(screen.getByText('Subscribe to Dogged')).toBeVisible();
});

test('acceptance 12: a set in use is not deleted, and its reminder is listed', async () => {
  const { phone } = await withReminder({ title: 'Start the essay' });
  const user = await openScreens(phone, '/app-sets');

  await user.tap('Options for Distractions');
  await user.tap('Delete');

  expect(screen.getByText('Start the essay')).toBeVisible();
  expect(phone.state().appSets).toHaveLength(1);
});
