import { planWakeUps } from '@/rules/wake-ups';
import { startPhone } from '@/test/phone';
import { withReminder } from '@/test/scenes';
import type { Hold } from '@/types/blocking';

const now = new Date('2027-02-01T08:00Z');
const hold = (startsAt: string, endsAt: string | null = null) => ({ startsAt, endsAt }) as Hold;
const holdsEachMinute = (count: number) =>
  Array.from({ length: count }, (_, index) => hold(`2027-02-01T09:${10 + index}:00.000Z`));

test('a due time gets a long and a short interval, with no zone', async () => {
  const { phone } = await withReminder();

  expect([...phone.iphone.screenTime.wakeUps.values()]).toEqual([
    ['2027-02-01T09:00', '2027-02-07T09:00'],
    ['2027-02-01T08:44', '2027-02-01T09:00'],
  ]);
});

test("a snooze's end gets intervals between instants", () => {
  expect(planWakeUps([hold('2027-02-01T08:05:30.000Z')], now)).toMatchObject([
    { startsAt: '2027-02-01T08:05:30.000Z', endsAt: '2027-02-07T08:05:30.000Z' },
    { startsAt: '2027-02-01T07:49:30.000Z', endsAt: '2027-02-01T08:05:30.000Z' },
  ]);
});

test('a hold that has started needs no wake-up', () => {
  expect(planWakeUps([hold('2027-02-01T08:00:00.000Z')], now)).toEqual([]);
});

test('the twenty places go to the nearest long intervals', () => {
  const holds = holdsEachMinute(30);

  const starts = planWakeUps(holds.toReversed(), now).map(({ startsAt }) => startsAt);

  expect(starts).toEqual(holds.slice(0, 20).map(({ startsAt }) => startsAt));
});

test("a focus session's end has a place however many blocks start before it", () => {
  const focus = hold('2027-02-01T08:00:00.000Z', '2027-02-01T12:00:00.000Z');

  expect(planWakeUps([...holdsEachMinute(30), focus], now)[0].startsAt).toBe(focus.endsAt);
});

test('a due time in the spring gap wakes the monitor at a time that exists', async () => {
  const phone = await startPhone({ zone: 'Europe/Berlin', now: '2027-03-27T11:00Z' });

  expect(planWakeUps([hold('2027-03-28T02:30')], phone.now())[0].startsAt).toBe('2027-03-28T03:30');
});

test('wake-ups that have not changed are neither stopped nor started', async () => {
  const { phone } = await withReminder();
  const calls = phone.recordCalls();

  await phone.returnToApp();

  expect(calls.filter((call) => /startWakeUp|stopWakeUps/.test(call))).toEqual([]);
});

test('the holds file is written before its wake-ups are registered', async () => {
  const { phone, id } = await withReminder();
  const calls = phone.recordCalls();

  await phone.editReminder(id, { dueAt: '2027-02-01T10:00' });

  expect(calls.lastIndexOf('screenTime.writeHolds')).toBeLessThan(
    calls.indexOf('screenTime.startWakeUp'),
  );
});
