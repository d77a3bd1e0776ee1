import { screen } from 'expo-router/testing-library';
import { listTemplates } from '@/storage/templates';
import { startPhone } from '@/test/phone';
import { openScreens } from '@/test/user';

async function withTemplate(url: string) {
  const phone = await startPhone();
  const templateId = await phone.addTemplate({
    name: 'Evening chores',
    title: 'Dishes',
    requireProof: true,
  });
  return { phone, templateId, user: await openScreens(phone, url) };
}

test('a template is created from the empty state', async () => {
  const user = await openScreens(await startPhone(), '/templates');

  await user.tap('Create');
  await user.type('Template name', 'Revision');
  await user.type('Title', 'Read a chapter');
  await user.tap('Study', 'radio');
  await user.pick('Time', '2026-01-15T16:30');
  await user.tap('Save');

  expect(screen.getByRole('button', { name: 'Revision. Study. 16:30' })).toBeVisible();
});

test('a name alone saves a template, and is its title too', async () => {
  const phone = await startPhone();
  const user = await openScreens(phone, '/template-editor');

  await user.type('Template name', 'Revision');
  await user.tap('Save');

  expect(listTemplates(phone.app.db)).toMatchObject([{ name: 'Revision', title: 'Revision' }]);
});

test('Template Editor checks a title as Reminder Editor does', async () => {
  const user = await openScreens(await startPhone(), '/template-editor');
  await user.type('Template name', 'Revision');
  await user.type('Title', ' ');

  await user.tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a title');
});

test('the list shows an edit', async () => {
  const { user } = await withTemplate('/templates');

  await user.tap(/^Evening chores\./);
  await user.type('Template name', 'Night chores');
  await user.tap('Save');

  expect(screen.getByText('Night chores')).toBeVisible();
});

test('a template is deleted after asking', async () => {
  const { user } = await withTemplate('/templates');

  await user.tap(/^Evening chores\./);
  await user.tap('Delete template');
  await user.tap('Delete');

  expect(screen.getByText('No templates yet')).toBeVisible();
});

test('"From template" fills in the editor', async () => {
  const { phone, templateId, user } = await withTemplate('/reminder-editor');

  await user.tap('From template');
  await user.tap(/^Evening chores\./);
  await user.tap('Save');

  expect(phone.state().reminders).toMatchObject([
    { reminder: { title: 'Dishes', dueAt: '2027-02-01T19:00', requireProof: true, templateId } },
  ]);
});

test('"From template" asks before replacing typed text', async () => {
  const { user } = await withTemplate('/reminder-editor');
  await user.type('Title', 'Mine');

  await user.tap('From template');
  await user.tap(/^Evening chores\./);
  await user.tap('Cancel');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mine');
});

test('"Save as template" carries the draft over as typed, and returns to it', async () => {
  const phone = await startPhone();
  const title = '100% done? a/b & c%20d';
  const user = await openScreens(phone, '/reminder-editor');
  await user.type('Title', title);

  await user.tap('Save as template');
  await user.tap('Save');

  expect(listTemplates(phone.app.db)).toMatchObject([{ title, timeOfDay: '08:30' }]);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(title);
});
