import * as fc from 'fast-check';
import { fromWallTime, toWallTime } from '@/rules/time';
import { currentRows } from './expected';
import { anyStart, anyStory, seeded, startWithSets } from './steps';

jest.setTimeout(3_600_000);

/** Runs `check` after every step, with what rang during it and the occurrences open before it. */
function afterEveryStep(check) {
  const property = fc.asyncProperty(anyStart, anyStory, async (start, story) => {
    const phone = await startWithSets(start);
    for (const step of story) {
      const [open, since] = [currentRows(phone), phone.now()];
      await step.run(phone);
      const rings = phone.iphone.notificationCentre.rings
        .splice(0)
        .map(({ at, notification }) => ({ at, occurrenceId: notification.data?.occurrenceId }))
        .filter(({ occurrenceId }) => occurrenceId);
      check({ phone, open, since, rings });
    }
    phone.sqlite.close();
  });
  return fc.assert(property, seeded(40));
}

// The fake notification centre throws the moment that either limit is passed, which fails the job.
test('there are never more than 60 alerts pending, or 20 for one occurrence', () =>
  afterEveryStep(({ phone }) => {
    expect(phone.isOpen() ? phone.state().failedJobs : {}).toEqual({});
  }));

test('nothing rings before its due time, during a snooze or after completion', () =>
  afterEveryStep(({ open, rings }) => {
    const isDue = ({ at, occurrenceId }) =>
      open.some(({ id, from }) => id === occurrenceId && from <= at);

    expect(rings.filter((ring) => !isDue(ring))).toEqual([]);
  }));

test('nothing rings twice at once', () =>
  afterEveryStep(({ rings }) => {
    expect(new Set(rings.map((ring) => JSON.stringify(ring))).size).toBe(rings.length);
  }));

test("every due time and snooze end rings, except in a doubled hour's second pass", () =>
  afterEveryStep(({ phone, open, since, rings }) => {
    const inSecondPass = (time) => time - +fromWallTime(toWallTime(time)) >= 60_000;
    const cameDue = open.filter(
      ({ from }) => from - since >= 2000 && from <= phone.now() && !inSecondPass(from),
    );

    for (const { id, from } of cameDue)
      expect(rings).toContainEqual({ at: from, occurrenceId: id });
  }));
