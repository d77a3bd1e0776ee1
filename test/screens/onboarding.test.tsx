import { screen } from 'expo-router/testing-library';
import { startPhone } from '@/test/phone';
import { openScreens } from '@/test/user';

async function atNotificationsStep() {
  const phone = await startPhone({ firstLaunch: true });
  const user = await openScreens(phone);
  await user.tap('Continue');
  return { phone, user };
}

test('it asks for both permissions, then shows the Paywall', async () => {
  const { phone, user } = await atNotificationsStep();

  await user.tap('Allow notifications');
  await user.tap('Allow Screen Time');

  expect(phone.state()).toMatchObject({
    notificationAccess: 'granted',
    screenTimeAccess: 'granted',
  });
  expect(screen.getByText('Subscribe to Dogged')).toBeVisible();
});

test('it says that Silent Mode mutes alerts', async () => {
  await atNotificationsStep();

  expect(screen.getByText(/Silent Mode mutes alerts/)).toBeVisible();
});

test('skipped permissions show as banners on Today', async () => {
  const { user } = await atNotificationsStep();

  await user.tap('Skip');
  await user.tap('Skip');
  await user.tap('Buy');

  expect(screen.getByRole('button', { name: 'Fix notifications' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Fix Screen Time' })).toBeVisible();
});

test('a refusal says what is lost and moves on', async () => {
  const { phone, user } = await atNotificationsStep();
  phone.iphone.notificationCentre.permission.answer = 'denied';

  await user.tap('Allow notifications');

  expect(screen.getByText(/Without notifications nothing will ring/)).toBeVisible();
  expect(screen.getByText('Let Dogged block apps')).toBeVisible();
});
