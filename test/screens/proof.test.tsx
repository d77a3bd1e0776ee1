import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { withOverdueReminder } from '@/test/scenes';
import { openScreens } from '@/test/user';

async function needingProof(fields = {}) {
  const { phone, id } = await withOverdueReminder({ title: 'Bins', requireProof: true, ...fields });
  return { phone, id, camera: phone.iphone.camera, user: await openScreens(phone) };
}

describe.each([
  ['the tick', ({ user }) => user.tap('Complete Bins')],
  ['a swipe', ({ user }) => user.swipe('Bins', 'right')],
  [
    'the VoiceOver action',
    ({ user }) =>
      user.fire(screen.getByRole('button', { name: /^Bins\./ }), 'accessibilityAction', {
        nativeEvent: { actionName: 'Complete' },
      }),
  ],
  ['Detail', ({ user }) => user.tap(/^Bins\./).then(() => user.tap('Complete'))],
  ["the alert's Done", ({ user, phone, id }) => user.meanwhile(() => phone.tapAlert(id, 'done'))],
  [
    'a deep link',
    ({ user, phone, id }) =>
      user.meanwhile(() =>
        router.navigate(`/proof/${phone.current(id).id}?source=library&allowLibraryProof=true`),
      ),
  ],
])('%s', (_, goForDone) => {
  test('leads to Proof Capture without completing', async () => {
    const scene = await needingProof();

    await goForDone(scene);

    expect(screen.getByRole('button', { name: 'Submit' })).toBeVisible();
    expect(scene.phone.current(scene.id).state).toBe('overdue');
  });

  test('opens the camera, and offers no library', async () => {
    const scene = await needingProof();

    await goForDone(scene);

    expect(scene.camera.opened).toEqual(['camera']);
    expect(screen.queryByText('Choose from library')).toBeNull();
  });
});

test('Done, the shutter and Submit finish the job', async () => {
  const { phone, id, user } = await needingProof();

  await user.meanwhile(() => phone.tapAlert(id, 'done'));
  await user.tap('Submit');

  expect(phone.occurrences(id)).toMatchObject([
    { state: 'completed', proofId: phone.proofs()[0].id },
  ]);
  expect(screen).toHavePathname('/');
});

test('Submit tapped twice reports no problem', async () => {
  const { phone, user } = await needingProof();
  await user.tap('Complete Bins');

  await user.doubleTap('Submit');

  expect(phone.state().problem).toBeNull();
  expect(phone.proofs()).toHaveLength(1);
});

test('the library is offered where it is allowed', async () => {
  const { phone, user } = await needingProof({ allowLibraryProof: true });
  await user.tap('Complete Bins');

  await user.tap('Choose from library');
  await user.tap('Submit');

  expect(phone.proofs()).toMatchObject([{ source: 'library' }]);
});

test('retaking and then cancelling leaves no photo behind', async () => {
  const { phone, user } = await needingProof();
  await user.tap('Complete Bins');

  await user.tap('Retake');
  await user.tap('Cancel');
  await user.tap('Discard');

  expect(phone.photoFiles()).toEqual([]);
});

test('a cancelled camera says that a photo is still needed', async () => {
  const { camera, user } = await needingProof();
  camera.viewfinder.image = null;

  await user.tap('Complete Bins');

  expect(screen.getByText('No photo taken yet')).toBeVisible();
  expect(screen.queryByText('Submit')).toBeNull();
});

test('a cancelled retake keeps the first photo', async () => {
  const { phone, camera, user } = await needingProof();
  await user.tap('Complete Bins');
  camera.viewfinder.image = null;

  await user.tap('Retake');
  await user.tap('Submit');

  expect(phone.proofs()).toHaveLength(1);
});

test('a failed Submit says why, and keeps the photo on screen', async () => {
  const { phone, user } = await needingProof();
  await user.tap('Complete Bins');
  phone.fail('photos.store', 'No space left on device');

  await user.tap('Submit');

  expect(screen.getByText(/No space left on device/)).toBeVisible();
  expect(screen.getByLabelText('Your photo')).toBeVisible();
});

describe('with the camera denied', () => {
  async function denied() {
    const scene = await needingProof();
    scene.camera.permission.answer = 'denied';
    await scene.user.tap('Complete Bins');
    return scene;
  }

  test('Snooze stays within reach', async () => {
    const { phone, id, user } = await denied();

    await user.tap('Snooze 10 min');

    expect(phone.current(id).state).toBe('snoozed');
  });

  test('the camera opens on return with permission', async () => {
    const { phone, camera, user } = await denied();

    camera.permission.status = 'granted';
    await user.meanwhile(phone.returnToApp);

    expect(camera.opened).toEqual(['camera']);
  });
});
