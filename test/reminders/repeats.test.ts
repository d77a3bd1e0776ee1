import { nextDueTime } from '@/rules/repeats';
import { startPhone } from '@/test/phone';
import { DAILY } from '@/test/scenes';

test('a weekday repeat passes over the weekend', () => {
  const friday = new Date('2027-02-05T08:00');

  expect(nextDueTime({ kind: 'weekdays' }, '2027-02-01T08:00', friday)).toBe('2027-02-08T08:00');
});

test('day 0 of a weekly repeat is Sunday', () => {
  const monday = new Date('2027-02-01T07:00');

  expect(nextDueTime({ kind: 'weekly', daysOfWeek: [0] }, '2027-02-01T08:00', monday)).toBe(
    '2027-02-07T08:00',
  );
});

test('every-N counts from the due date, however late it is done', () => {
  const fourDaysLate = new Date('2027-02-05T12:00');

  expect(nextDueTime({ kind: 'everyN', everyN: 3 }, '2027-02-01T08:00', fourDaysLate)).toBe(
    '2027-02-07T08:00',
  );
});

test('every 365 days counts a leap day', () => {
  const due = new Date('2027-06-01T08:00');

  expect(nextDueTime({ kind: 'everyN', everyN: 365 }, '2027-06-01T08:00', due)).toBe(
    '2028-05-31T08:00',
  );
});

test('a repeat does not begin before its chosen date', () => {
  expect(nextDueTime(DAILY, '2027-03-01T08:00', new Date('2027-02-01T07:00'))).toBe(
    '2027-03-01T08:00',
  );
});

test('a new repeat whose time has passed starts at its next one', async () => {
  const phone = await startPhone({ now: '2027-02-01T10:00Z' });

  const id = await phone.addReminder({ dueAt: '2027-02-01T08:00', repeatRule: DAILY });

  expect(phone.current(id)).toMatchObject({ dueAt: '2027-02-02T08:00', state: 'scheduled' });
});

test.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])(
  'an every-N reminder in %s starts on the chosen day',
  async (zone) => {
    const phone = await startPhone({ zone, now: '2027-02-01T08:00Z' });

    const id = await phone.addReminder({
      dueAt: '2027-02-10T00:30',
      repeatRule: { kind: 'everyN', everyN: 4 },
    });

    expect(phone.current(id).dueAt).toBe('2027-02-10T00:30');
  },
);
