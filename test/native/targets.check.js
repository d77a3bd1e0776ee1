const assert = require('node:assert/strict');
const path = require('node:path');
const { describe, test } = require('node:test');
const { BUNDLE_ID, TEAM_ID, listFolder, prebuild, readSource } = require('./prebuild');

const APP_GROUP = { 'com.apple.security.application-groups': [`group.${BUNDLE_ID}`] };
const FAMILY_CONTROLS = 'com.apple.developer.family-controls';
const SCREEN_TIME = { ...APP_GROUP, [FAMILY_CONTROLS]: true };

const importsScreenTime = (file) =>
  /\bimport (FamilyControls|ManagedSettings|DeviceActivity)/.test(readSource(file));

const APP = {
  name: 'Dogged',
  folder: 'modules',
  sources: ['modules', 'targets/widget/_shared'],
  entitlements: { ...SCREEN_TIME, 'com.apple.developer.usernotifications.time-sensitive': true },
};
const WIDGET = {
  name: 'DoggedWidget',
  folder: 'widget',
  entitlements: APP_GROUP,
  leavesOut: importsScreenTime,
  point: 'com.apple.widgetkit-extension',
};
const SCREEN_TIME_EXTENSIONS = [
  {
    name: 'DoggedMonitor',
    folder: 'monitor',
    point: 'com.apple.deviceactivity.monitor-extension',
    superclass: 'DeviceActivityMonitor',
  },
  {
    name: 'DoggedShieldLook',
    folder: 'shield-look',
    point: 'com.apple.ManagedSettingsUI.shield-configuration-service',
    superclass: 'ShieldConfigurationDataSource',
  },
  {
    name: 'DoggedShieldAction',
    folder: 'shield-action',
    point: 'com.apple.ManagedSettings.shield-action-service',
    superclass: 'ShieldActionDelegate',
  },
].map((extension) => ({ ...extension, entitlements: SCREEN_TIME }));
const EXTENSIONS = [WIDGET, ...SCREEN_TIME_EXTENSIONS];

const { root, targets, readPlist } = prebuild();

const targetOf = (name) => targets.find((target) => target.name === name);
const extensionInfo = (name) => readPlist(targetOf(name).setting('INFOPLIST_FILE')).NSExtension;
const swiftFiles = (folder) => listFolder(folder).filter((file) => file.endsWith('.swift'));
const swiftOf = (folder) => swiftFiles(`targets/${folder}`).map(readSource).join('\n');
const repeated = (names) => names.filter((name, index) => names.indexOf(name) !== index);

test('the project is the app and its four extensions', () => {
  assert.equal(targets.length, 5);
});

test('prebuild has no files to add beside the sources', () => {
  assert.deepEqual(listFolder('targets', root), listFolder('targets'));
});

for (const expected of [APP, ...EXTENSIONS]) {
  const { name, folder, entitlements, leavesOut, sources = [`targets/${folder}`] } = expected;

  describe(`the target that builds ${folder}`, () => {
    const target = targetOf(name);
    const { files } = target;

    test('has its entitlements and no others', () => {
      assert.deepEqual({ ...readPlist(target.setting('CODE_SIGN_ENTITLEMENTS')) }, entitlements);
    });

    test('needs iOS 18', () => {
      assert.equal(Number(target.setting('IPHONEOS_DEPLOYMENT_TARGET')), 18);
    });

    test('is signed by the one team', () => {
      assert.equal(target.setting('DEVELOPMENT_TEAM'), TEAM_ID);
    });

    test('takes its own Swift, the shared Swift and no other file', () => {
      const swift = [...sources, 'targets/_shared'].flatMap(swiftFiles);

      assert.deepEqual(files.toSorted(), swift.filter((file) => !leavesOut?.(file)).toSorted());
    });

    test('links Screen Time only with the entitlement for it', () => {
      assert.equal(files.some(importsScreenTime), FAMILY_CONTROLS in entitlements);
    });

    test('has no two Swift files of one name', () => {
      assert.deepEqual(repeated(files.map((file) => path.basename(file))), []);
    });

    test('declares no Swift type twice', () => {
      const typeName = /(?<=^(?:final )?(?:class|struct|enum|actor|protocol) )\w+/gm;

      assert.deepEqual(repeated(files.map(readSource).join('\n').match(typeName)), []);
    });
  });
}

for (const { name, folder, point } of EXTENSIONS) {
  test(`${folder} plugs into its extension point`, () => {
    assert.equal(extensionInfo(name).NSExtensionPointIdentifier, point);
  });

  test(`${folder} finds the app group by dropping the last part of its bundle id`, () => {
    const parts = targetOf(name).setting('PRODUCT_BUNDLE_IDENTIFIER').split('.');

    assert.equal(parts.slice(0, -1).join('.'), BUNDLE_ID);
  });
}

for (const { name, folder, superclass } of SCREEN_TIME_EXTENSIONS) {
  test(`${folder} declares the principal class that its Info.plist names`, () => {
    const declared = swiftOf(folder).match(new RegExp(`class (\\w+): ${superclass}\\b`))?.[1];

    assert.equal(
      extensionInfo(name).NSExtensionPrincipalClass,
      `$(PRODUCT_MODULE_NAME).${declared}`,
    );
  });
}

test('the widget starts from a widget bundle instead of a principal class', () => {
  assert.equal(extensionInfo(WIDGET.name).NSExtensionPrincipalClass, undefined);
  assert.match(swiftOf('widget'), /@main\s+struct \w+: WidgetBundle/);
});
