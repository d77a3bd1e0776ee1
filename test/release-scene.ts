import { changeSettings } from '@/actions/settings';
import { startPhone } from './phone';

/** A phone with one of everything. `fixtures/release-1` is what the first release stored for it. */
export async function startReleaseScene() {
  const phone = await startPhone({ zone: 'Europe/Berlin', now: '2027-03-27T07:00Z' });
  await phone.act((app) => changeSettings(app, { defaultSnoozeMin: 30, diagnosticsOn: true }));
  const social = await phone.addAppSet(['Chatter', 'category:Social'], 'Social');
  const games = await phone.addAppSet(['Gems', 'site:games.example'], 'Games');
  await phone.addTemplate({ repeatRule: { kind: 'weekdays' }, blockAppSetId: games });

  const bed = await phone.addReminder({
    title: 'Make the bed',
    dueAt: '2027-03-27T08:30',
    repeatRule: { kind: 'weekly', daysOfWeek: [1, 6] },
    requireProof: true,
    allowLibraryProof: true,
  });
  const plants = await phone.addReminder({
    title: 'Water the plants 🌱',
    notes: 'The "big" one too\nand the herbs',
    dueAt: '2027-03-27T11:00',
    repeatRule: { kind: 'everyN', everyN: 3 },
    alertIntervalMin: 30,
    blockAppSetId: games,
  });
  await phone.addReminder({
    title: 'Post the parcel',
    dueAt: '2027-03-27T11:30',
    alertIntervalMin: 15,
    liveActivity: true,
  });
  await phone.addReminder({
    title: 'Night dose',
    dueAt: '2027-03-28T02:30',
    repeatRule: { kind: 'daily' },
    blockAppSetId: social,
  });
  const dropped = await phone.addReminder({ title: 'Dropped', dueAt: '2027-03-27T09:00' });

  await phone.startFocus({ plannedMin: 25 });
  await phone.waitUntil('2027-03-27T07:42Z');
  await phone.completeWithPhoto(bed);
  await phone.waitUntil('2027-03-27T11:00Z');
  await phone.deleteReminder(dropped);
  await phone.snooze(plants, 90);
  await phone.startFocus({ plannedMin: 50, appSetId: social, strict: true });
  return phone;
}
