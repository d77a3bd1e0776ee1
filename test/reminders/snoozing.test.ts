import { DAILY, withOverdueReminder, withReminder } from '@/test/scenes';

test.each([
  [1, '2027-02-01T09:03Z'],
  [60, '2027-02-01T10:02Z'],
  [240, '2027-02-01T13:02Z'],
])('a %i-minute snooze is silent until it ends', async (minutes, end) => {
  const { phone, id } = await withOverdueReminder();

  await phone.snooze(id, minutes);

  expect(await phone.nextRing(id)).toEqual(new Date(end));
});

test('a snooze ends on a whole second', async () => {
  const { phone, id } = await withOverdueReminder();
  await phone.waitSeconds(7.9);

  await phone.snooze(id, 5);

  expect(phone.current(id).snoozedUntil).toBe('2027-02-01T09:07:07.000Z');
});

test("a repeat's due time inside a snooze does not ring", async () => {
  const { phone, id } = await withOverdueReminder({ repeatRule: DAILY });
  await phone.waitUntil('2027-02-02T08:51Z');

  await phone.snooze(id, 30);

  expect(await phone.nextRing(id)).toEqual(new Date('2027-02-02T09:21Z'));
});

test.each([0, 241, 2.5, NaN])('a snooze of %d minutes is refused', async (minutes) => {
  const { phone, id } = await withOverdueReminder();

  await expect(phone.snooze(id, minutes)).rejects.toThrow('Choose from 1 to 240 minutes');
});

test('a reminder cannot be snoozed before it is due', async () => {
  const { phone, id } = await withReminder();

  await expect(phone.snooze(id, 5)).rejects.toThrow("isn't due yet");
});
