import { screen } from 'expo-router/testing-library';
import { startPhone } from '@/test/phone';
import { openScreens } from '@/test/user';

async function started() {
  const phone = await startPhone();
  const user = await openScreens(phone, '/focus');
  await user.tap('Start');
  return { phone, user };
}

test('the clock counts down', async () => {
  const { user } = await started();

  await user.waitSeconds(61);

  expect(screen.getByRole('timer')).toHaveTextContent('23:59');
});

test('the clock stands still between Pause and Resume', async () => {
  const { user } = await started();

  await user.tap('Pause');
  await user.waitMinutes(10);
  await user.tap('Resume');

  expect(screen.getByRole('timer')).toHaveTextContent('25:00');
});

test('End asks, then lists the session as ended early', async () => {
  const { user } = await started();

  await user.tap('End');
  await user.tap('End session');

  expect(screen.getByText('Ended early')).toBeVisible();
});

test('the notification at the end leads back to Focus', async () => {
  const { phone, user } = await started();
  await user.openTab('Today');
  await user.tap('History');
  await user.waitMinutes(25);

  await user.meanwhile(() => phone.tapAlert());

  expect(screen).toHavePathname('/focus');
});
