import { screen } from 'expo-router/testing-library';
import { startPhone } from '@/test/phone';
import { numbered, withOverdueReminder } from '@/test/scenes';
import { openScreens } from '@/test/user';

test('Create opens the picker, then asks for a name', async () => {
  const phone = await startPhone();
  phone.iphone.screenTime.picker.choice = ['Mail', 'Maps', 'News', 'category:Games'];
  const user = await openScreens(phone, '/app-sets');

  await user.tap('Create');
  await user.type('Name', ' Evening ');
  await user.tap('Save name');

  expect(screen.getByText('Evening')).toBeVisible();
  expect(screen.getByText('3 apps, 1 category')).toBeVisible();
});

test('too large a pick is refused with the limit', async () => {
  const phone = await startPhone();
  phone.iphone.screenTime.picker.choice = numbered('App ', 51);
  const user = await openScreens(phone, '/app-sets');

  await user.tap('Create');

  expect(
    screen.getByText(/up to 50 apps over all your sets, and this would make 51/),
  ).toBeVisible();
});

describe("an unused set's menu", () => {
  async function openMenu() {
    const phone = await startPhone();
    await phone.addAppSet(['Mail'], 'Inbox');
    const user = await openScreens(phone, '/app-sets');
    await user.tap('Options for Inbox');
    return user;
  }

  test('renames it', async () => {
    const user = await openMenu();

    await user.tap('Rename');
    await user.type('Name', 'Post');
    await user.tap('Save name');

    expect(screen.getByText('Post')).toBeVisible();
  });

  test('deletes it after asking', async () => {
    const user = await openMenu();

    await user.tap('Delete');
    await user.tap('Delete');

    expect(screen.getByText('No app sets yet')).toBeVisible();
  });
});

test('Detail follows the block through a snooze', async () => {
  const { phone, id } = await withOverdueReminder();
  const user = await openScreens(phone, `/reminder/${id}`);
  expect(screen.getByText('Blocking Distractions')).toBeVisible();

  await user.tap('Snooze 5 minutes');

  expect(screen.getByText('Will block Distractions')).toBeVisible();
});

describe('with Screen Time revoked', () => {
  async function revoked() {
    const scene = await withOverdueReminder();
    scene.phone.iphone.screenTime.revoke();
    await scene.phone.openApp();
    return scene;
  }

  test('the block switch is disabled, and says why', async () => {
    const { phone, id } = await revoked();

    await openScreens(phone, `/reminder-editor?id=${id}`);

    expect(screen.getByRole('switch', { name: 'Block apps' })).toBeDisabled();
    expect(screen.getByText('Allow Screen Time to block apps')).toBeVisible();
  });

  test('Today claims no block', async () => {
    await openScreens((await revoked()).phone);

    expect(screen.queryByText(/Blocking/)).toBeNull();
  });

  test('Detail says that nothing is blocked', async () => {
    const { phone, id } = await revoked();

    await openScreens(phone, `/reminder/${id}`);

    expect(screen.getByText('Not blocking')).toBeVisible();
  });

  test('the fixes in Settings and on Today bring the block back', async () => {
    const { phone } = await revoked();
    const user = await openScreens(phone, '/settings');

    await user.tap('Fix Screen Time');
    await user.openTab('Today');
    await user.tap('Fix app sets');
    await user.tap('Choose apps');

    expect(phone.isBlocked('Mail')).toBe(true);
  });
});
