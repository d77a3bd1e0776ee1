const { expect, test } = require('@playwright/test');

const tap = (page, name, role = 'button') => page.getByRole(role, { name, exact: true }).click();
const deliveredAlerts = (page) => page.getByLabel('Alerts delivered').getByRole('listitem');

/** Starts a reminder that is due at 08:30. */
async function draftReminder(page, title) {
  await tap(page, 'Create');
  await page.getByLabel('Title').fill(title);
}

test.beforeEach('first launch and a purchase', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-02-01T08:00Z') });
  await page.goto('/');
  await tap(page, 'Continue');
  await tap(page, 'Allow notifications');
  await tap(page, 'Allow Screen Time');
  await tap(page, 'Buy');
});

test('a new user gets a reminder that rings until it is snoozed, then completed', async ({
  page,
}) => {
  await draftReminder(page, 'Leave for work');
  await tap(page, 'Save');

  await tap(page, '+30 min');
  await tap(page, '+5 min');
  await expect(deliveredAlerts(page)).toHaveCount(2);

  await tap(page, '08:35 Leave for work');
  await tap(page, 'Snooze 5 minutes');
  await expect(deliveredAlerts(page)).toHaveCount(0);

  await tap(page, '+5 min');
  await expect(deliveredAlerts(page)).toHaveCount(1);

  await tap(page, 'Complete');
  await tap(page, '+1 h');
  await expect(deliveredAlerts(page)).toHaveCount(0);
});

test('a chore blocks apps until its photo is submitted', async ({ page }) => {
  await draftReminder(page, 'Water the plants');
  await tap(page, 'Require proof', 'switch');
  await tap(page, 'Block apps', 'switch');
  await tap(page, 'New set');
  await page.getByRole('textbox', { name: 'Name' }).fill('Social');
  await tap(page, 'Save name');
  await tap(page, 'Save');

  await tap(page, '+30 min');
  await expect(page.getByText('Chatter: blocked')).toBeVisible();

  await tap(page, 'done');
  await tap(page, 'Submit');
  await expect(page.getByText('Chatter: free')).toBeVisible();
});

test('dragging a row to the right completes it', async ({ page }) => {
  await draftReminder(page, 'Post the parcel');
  await tap(page, 'Save');
  const row = await page.getByRole('button', { name: /^Post the parcel/ }).boundingBox();

  await page.mouse.move(row.x + 20, row.y + 20);
  await page.mouse.down();
  await page.mouse.move(row.x + 160, row.y + 20, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('No reminders yet')).toBeVisible();
});
