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

test('VoiceOver can adjust the length', async () => {
  const user = await openScreens(await startPhone(), '/focus');
  const slider = screen.getByRole('adjustable', { name: 'Focus length' });

  await user.fire(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(slider).toHaveAccessibilityValue({ text: '30 minutes' });
});
