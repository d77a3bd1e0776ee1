import { screen } from 'expo-router/testing-library';
import { DAILY, withOverdueReminder, withReminder } from '@/test/scenes';
import { openScreens } from '@/test/user';

async function overdueDetail(fields = {}) {
  const { phone, id } = await withOverdueReminder(fields);
  return { phone, id, user: await openScreens(phone, `/reminder/${id}`) };
}

test('before the due time the clock counts down', async () => {
  const { phone, id } = await withReminder();
  const user = await openScreens(phone, `/reminder/${id}`);

  await user.waitSeconds(1);

  expect(screen.getByRole('timer')).toHaveTextContent('59:59');
});

test('once overdue the clock counts up', async () => {
  const { user } = await overdueDetail();

  await user.waitSeconds(1);

  expect(screen.getByRole('timer')).toHaveTextContent('02:01');
});

test('the next alert moves on as each one rings', async () => {
  const { user } = await overdueDetail();

  await user.waitMinutes(4);

  expect(screen.getByText('Next alert today, 09:10')).toBeVisible();
});

test('no alert is promised when scheduling failed', async () => {
  const { phone, user } = await overdueDetail();
  phone.fail('notificationCentre.createTriggerNotification');

  await user.tap('Snooze 5 minutes');

  expect(screen.getByText('No alert scheduled yet')).toBeVisible();
});

test('a custom snooze can be set to the minute', async () => {
  const { user } = await overdueDetail();

  await user.tap('Custom snooze');
  await user.slide('Snooze length', 46);
  await user.tap('Longer');
  await user.tap('Snooze for 47 min');

  expect(screen.getByText('Snoozed until 09:49')).toBeVisible();
});

test('Snooze is not offered before the due time', async () => {
  const { phone, id } = await withReminder();

  await openScreens(phone, `/reminder/${id}`);

  expect(screen.queryByRole('button', { name: /snooze/i })).toBeNull();
});

test('after Complete it stays done, without actions', async () => {
  const { user } = await overdueDetail({ repeatRule: DAILY });

  await user.tap('Complete');

  expect(screen.getByText('Completed')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Complete|Snooze|Edit|Skip/ })).toBeNull();
});

test('a completed one-time reminder stays viewable', async () => {
  const { user } = await overdueDetail();
  await user.tap('Complete');

  await user.waitMinutes(1);

  expect(screen.getByText('Completed')).toBeVisible();
});

test('"Skip this one" asks, then moves to the next date', async () => {
  const { user } = await overdueDetail({ repeatRule: DAILY });

  await user.tap('Skip this one');
  await user.tap('Skip');

  expect(screen.getByText('Due tomorrow, 09:00')).toBeVisible();
});

test('a link to a deleted reminder says so, and Back leads to Today', async () => {
  const { phone, id } = await withOverdueReminder();
  await phone.deleteReminder(id);

  const user = await openScreens(phone, `/reminder/${id}`);
  expect(screen.getByText('This reminder is gone')).toBeVisible();

  await user.tap('Back');
  expect(screen).toHavePathname('/');
});
