const assert = require('node:assert/strict');
const { test } = require('node:test');
const { BUNDLE_ID, prebuild } = require('./prebuild');

const { targets, readPlist } = prebuild();
const app = targets.find(({ name }) => name === 'Dogged');
const info = readPlist(app.setting('INFOPLIST_FILE'));
const privacy = readPlist('Dogged/PrivacyInfo.xcprivacy');

test('the app takes the bundle id that it is given', () => {
  assert.equal(app.setting('PRODUCT_BUNDLE_IDENTIFIER'), BUNDLE_ID);
});

test('the app is for iPhone only', () => {
  assert.equal(app.setting('TARGETED_DEVICE_FAMILY'), '1');
});

test('the app starts from a scene', () => {
  assert.ok(info.UIApplicationSceneManifest);
});

test('the app may start Live Activities', () => {
  assert.equal(info.NSSupportsLiveActivities, true);
});

test("the app opens the widgets' links", () => {
  assert.ok(info.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes('dogged')));
});

test('the camera and library prompts say what the photo is for', () => {
  assert.match(info.NSCameraUsageDescription, /proves a task is done/);
  assert.match(info.NSPhotoLibraryUsageDescription, /proves a task is done/);
});

test('the app never asks for the microphone', () => {
  assert.equal(info.NSMicrophoneUsageDescription, undefined);
});

test('the privacy manifest says that nothing is tracked or collected', () => {
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
});

test("the privacy manifest explains the app's use of user defaults", () => {
  const userDefaults = privacy.NSPrivacyAccessedAPITypes.find(
    (api) => api.NSPrivacyAccessedAPIType === 'NSPrivacyAccessedAPICategoryUserDefaults',
  );

  assert.deepEqual(userDefaults.NSPrivacyAccessedAPITypeReasons, ['CA92.1']);
});
