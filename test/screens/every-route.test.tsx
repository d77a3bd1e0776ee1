import { readdirSync } from 'node:fs';
import { screen } from 'expo-router/testing-library';
import { startReleaseScene } from '@/test/release-scene';
import { startPhone, type Phone } from '@/test/phone';
import { openScreens } from '@/test/user';

/** Read from disk, so that a new screen is covered without being listed. */
const ROUTES = (readdirSync('app', { recursive: true }) as string[])
  .filter((file) => file.endsWith('.tsx') && !/_layout|native-intent/.test(file))
  .map((file) => `/${file.replace(/\(tabs\)\/|index|\.tsx/g, '')}`);
const OPEN_TO_ALL = ['/settings', '/terms', '/privacy', '/proof/[occurrenceId]'];

function urlOf(route: string, phone: Phone) {
  const { reminder, current } = phone.state().reminders[0];
  return route
    .replace('reminder/[id]', `reminder/${reminder.id}`)
    .replace('reminder-editor', `reminder-editor?id=${reminder.id}`)
    .replace('photo/[id]', `photo/${phone.proofs()[0].id}`)
    .replace('[occurrenceId]', current.id)
    .replace('+not-found', 'no/such/screen');
}

function expectEveryControlToBeNamed() {
  // A slider is reached through the adjustable view around it.
  const handlers = ['onClick', 'onChange', 'onChangeText', 'onAccessibilityAction'];
  // iOS gives its own text fields and date pickers their roles.
  const systemRoles = ['TextInput', 'RNDateTimePicker'];
  const controls = screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      typeof type === 'string' && type !== 'RNCSlider' && handlers.some((name) => props[name]),
  ).map(({ type, props }) => ({
    type,
    role: props.role ?? props.accessibilityRole ?? systemRoles.includes(type),
    name: props.accessibilityLabel,
  }));

  expect(controls).not.toEqual([]);
  expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
}

test.each(ROUTES)(
  'without a subscription, %s is locked unless it is open to all',
  async (route) => {
    const phone = await startReleaseScene();
    await phone.act(() => phone.iphone.billing.switchTo('expired'));

    await openScreens(phone, urlOf(route, phone));

    expect(screen.queryAllByText('Subscribe to Dogged')).toHaveLength(
      OPEN_TO_ALL.includes(route) ? 0 : 1,
    );
  },
);

describe('every control has a role and a name', () => {
  test.each(ROUTES)('on %s', async (route) => {
    const phone = await startReleaseScene();
    await phone.waitMinutes(60);

    await openScreens(phone, urlOf(route, phone));

    expectEveryControlToBeNamed();
  });

  test.each([
    ['/reminder/[id]', ['Custom snooze']],
    ['/reminder/[id]', ['Skip this one']],
    ['/', ['New reminder', 'From template']],
    ['/focus', ['Start']],
    ['/app-sets', ['Options for Games', 'Rename']],
    ['/app-sets', ['Options for Games', 'Delete']],
  ])('on %s after tapping %j', async (route, taps) => {
    const phone = await startReleaseScene();
    await phone.waitMinutes(60);
    const user = await openScreens(phone, urlOf(route, phone));

    for (const name of taps) await user.tap(name);

    expectEveryControlToBeNamed();
  });

  test('from onboarding to the Paywall', async () => {
    const user = await openScreens(await startPhone({ firstLaunch: true }));

    for (const name of ['Continue', 'Skip', 'Skip', 'Restore']) {
      expectEveryControlToBeNamed();
      await user.tap(name);
    }
  });
});
