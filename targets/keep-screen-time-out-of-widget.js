const fs = require('node:fs');
const path = require('node:path');
const { IOSConfig, withFinalizedMod } = require('expo/config-plugins');

const SCREEN_TIME_IMPORT = /^import (FamilyControls|ManagedSettings|DeviceActivity)/m;

function sharedScreenTimeFiles() {
  const folder = path.join(__dirname, '_shared');
  return fs
    .readdirSync(folder)
    .filter((file) => SCREEN_TIME_IMPORT.test(fs.readFileSync(path.join(folder, file), 'utf8')));
}

function excludeFromWidget(project, files) {
  const { objects } = project.hash.project;
  const [widgetId] = IOSConfig.Target.findNativeTargetByName(project, 'DoggedWidget');
  const shared = Object.values(objects.PBXFileSystemSynchronizedRootGroup).find(
    (group) => group.path === '_shared',
  );
  const exceptions = shared.exceptions
    .map(({ value }) => objects.PBXFileSystemSynchronizedBuildFileExceptionSet[value])
    .find(({ target }) => target === widgetId);
  exceptions.membershipExceptions = files.map((file) => `"${file}"`);
}

/**
 * App Review refuses a binary that links Screen Time without the Family Controls entitlement, and
 * `@bacons/apple-targets` gives all of `_shared` to every target. Only a finalized mod runs after it.
 */
module.exports = function keepScreenTimeOutOfWidget(config) {
  return withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      const project = IOSConfig.XcodeUtils.getPbxproj(modConfig.modRequest.projectRoot);
      excludeFromWidget(project, sharedScreenTimeFiles());
      fs.writeFileSync(project.filepath, project.writeSync());
      return modConfig;
    },
  ]);
};
