import { createFromTemplate, deleteTemplate, editTemplate } from '@/actions/templates';
import { findTemplate } from '@/storage/templates';
import { startPhone } from '@/test/phone';
import { numbered } from '@/test/scenes';
import type { TemplateFields } from '@/types/template';

async function usedOnFridayAt2000(fields: Partial<TemplateFields>) {
  const phone = await startPhone({ now: '2027-02-05T20:00Z' });
  const templateId = await phone.addTemplate(fields);
  await phone.act((app) => createFromTemplate(app, templateId));
  return { phone, templateId };
}

test.each<[Partial<TemplateFields>, string]>([
  [{ timeOfDay: '21:00' }, '2027-02-05T21:00'],
  [{ timeOfDay: '20:00' }, '2027-02-06T20:00'],
  [{ timeOfDay: '19:00', repeatRule: { kind: 'weekdays' } }, '2027-02-08T19:00'],
  [{ timeOfDay: '21:00', repeatRule: { kind: 'weekly', daysOfWeek: [3] } }, '2027-02-10T21:00'],
  [{ timeOfDay: '19:00', repeatRule: { kind: 'everyN', everyN: 30 } }, '2027-02-06T19:00'],
])('on Friday at 20:00, the template %j is first due %s', async (fields, dueAt) => {
  const { phone } = await usedOnFridayAt2000(fields);

  expect(phone.state().reminders[0].current.dueAt).toBe(dueAt);
});

test("the reminder takes the template's options", async () => {
  const options = {
    title: 'Dishes',
    notes: 'And pans',
    alertIntervalMin: 15,
    requireProof: true,
    liveActivity: true,
  };

  const { phone, templateId } = await usedOnFridayAt2000(options);

  expect(phone.state().reminders[0].reminder).toMatchObject({ ...options, templateId });
});

test('Use tapped twice sets one reminder', async () => {
  const { phone, templateId } = await usedOnFridayAt2000({});

  await phone.act((app) => createFromTemplate(app, templateId));

  expect(phone.state().reminders).toHaveLength(1);
});

test('deleting a template keeps its reminders', async () => {
  const { phone, templateId } = await usedOnFridayAt2000({});

  await phone.act((app) => deleteTemplate(app, templateId));

  expect(phone.state().reminders).toMatchObject([{ reminder: { templateId: null } }]);
});

test('a time of day that does not exist is refused', async () => {
  await expect(usedOnFridayAt2000({ timeOfDay: '24:00' })).rejects.toThrow('Choose a time of day');
});

test('the 501st template is refused', async () => {
  const phone = await startPhone();
  for (const name of numbered('Template ', 500)) await phone.addTemplate({ name });

  await expect(phone.addTemplate()).rejects.toThrow('up to 500 templates');
});

test('Use adds no twin of a repeat that is overdue', async () => {
  const { phone, templateId } = await usedOnFridayAt2000({ repeatRule: { kind: 'daily' } });
  await phone.waitUntil('2027-02-06T20:00Z');

  await phone.act((app) => createFromTemplate(app, templateId));

  expect(phone.state().reminders).toHaveLength(1);
});

test('Use sets a template again once its days have been changed', async () => {
  const { phone, templateId } = await usedOnFridayAt2000({ repeatRule: { kind: 'weekdays' } });
  const template = findTemplate(phone.app.db, templateId)!;

  await phone.act((app) =>
    editTemplate(app, templateId, { ...template, repeatRule: { kind: 'weekly', daysOfWeek: [0] } }),
  );
  await phone.act((app) => createFromTemplate(app, templateId));

  expect(phone.state().reminders).toHaveLength(2);
});
