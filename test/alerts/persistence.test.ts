import { startPhone } from '@/test/phone';
import { DAILY, dates, withOverdueReminder, withReminder } from '@/test/scenes';

test.each([5, 10, 15, 30])(
  'left overdue, a reminder rings every %i minutes for a week',
  async (alertIntervalMin) => {
    const { phone, id } = await withOverdueReminder({ alertIntervalMin });

    await phone.leaveClosedUntil('2027-02-08T08:59Z');

    expect(phone.rings(id)).toHaveLength((7 * 24 * 60) / alertIntervalMin);
  },
);

test('a reminder saved hours ahead rings 20 times a day if the app is never opened', async () => {
  const { phone, id } = await withReminder({ dueAt: '2027-02-01T19:00' });

  await phone.leaveClosedUntil('2027-02-04T00:00Z');

  expect(phone.rings(id)).toHaveLength(3 * 20);
});

test.each([null, { kind: 'everyN', everyN: 14 } as const])(
  'due in a month with the repeat %j, it also rings on the six days after',
  async (repeatRule) => {
    const { phone, id } = await withReminder({ dueAt: '2027-03-01T09:00', repeatRule });

    await phone.leaveClosedUntil('2027-03-08T00:00Z');

    expect(
      phone
        .rings(id)
        .slice(14)
        .map((ring) => ring.getDate()),
    ).toEqual([2, 3, 4, 5, 6, 7]);
  },
);

describe('a daily 11:00 at one minute, never opened', () => {
  async function ignoredUntil(time: string) {
    const phone = await startPhone({ zone: 'Europe/Madrid', now: '2027-04-13T08:30Z' });
    await phone.addReminder({ dueAt: '2027-04-13T11:00', repeatRule: DAILY, alertIntervalMin: 1 });
    await phone.leaveClosedUntil(time);
    return phone;
  }

  test('starts on time', async () => {
    const phone = await ignoredUntil('2027-04-13T09:01Z');

    expect(phone.rings()).toEqual(dates('2027-04-13T09:00Z', '2027-04-13T09:01Z'));
  });

  test('rings again after its alerts are swiped away', async () => {
    const phone = await ignoredUntil('2027-04-13T13:00Z');

    phone.iphone.notificationCentre.delivered.clear();

    expect(await phone.nextRing()).toEqual(new Date('2027-04-13T13:01Z'));
  });

  test('rings at its due time on the following days', async () => {
    const phone = await ignoredUntil('2027-04-15T09:00Z');

    expect(phone.rings()).toEqual(
      expect.arrayContaining(dates('2027-04-14T09:00Z', '2027-04-15T09:00Z')),
    );
  });
});

test('an alert one second away survives being planned afresh', async () => {
  const { phone, id } = await withReminder();
  await phone.waitUntil('2027-02-01T08:59:59Z');

  await phone.editReminder(id, { title: 'Renamed' });

  expect(await phone.nextRing(id)).toEqual(new Date('2027-02-01T09:00Z'));
});
