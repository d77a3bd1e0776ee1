import * as fc from 'fast-check';
import { appsToBlock, currentRows, runningSessions } from './expected';
import { anyStart, anyStory, APPS, seeded, startWithSets } from './steps';

jest.setTimeout(3_600_000);

test('an app is blocked exactly when an overdue reminder or a focus session holds it', () => {
  const property = fc.asyncProperty(anyStart, anyStory, async (start, story) => {
    const phone = await startWithSets(start);
    function check() {
      expect(APPS.filter(phone.isBlocked)).toEqual(appsToBlock(phone));
      expect(phone.iphone.screenTime.wakeUps.size).toBeLessThanOrEqual(20);
    }

    for (const step of story) {
      await step.run(phone);
      check();
    }

    // Then the app is never opened again. Look just before, and at, each change that is left.
    const starts = currentRows(phone).map(({ from }) => from.getTime());
    const ends = runningSessions(phone).map(({ endSec }) => endSec * 1000);
    for (const time of [...starts, ...ends].flatMap((at) => [at - 1, at]).sort((a, b) => a - b)) {
      await phone.leaveClosedUntil(new Date(time));
      check();
    }
    phone.sqlite.close();
  });
  return fc.assert(property, seeded(100));
});
