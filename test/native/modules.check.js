const assert = require('node:assert/strict');
const path = require('node:path');
const { describe, test } = require('node:test');
const { declaredInSwift, declaredInTypeScript } = require('./declarations');
const { listFolder, prebuild, readSource, runTool } = require('./prebuild');

const contracts = listFolder('services')
  .filter((file) => file.endsWith('-module.ts'))
  .map((file) => declaredInTypeScript(readSource(file)));

/** The list of modules that an Xcode build generates and compiles into the app. */
function generateModuleList() {
  const { root } = prebuild();
  const provider = path.join(root, 'ExpoModulesProvider.swift');
  runTool(root, 'expo-modules-autolinking', [
    'generate-modules-provider',
    '--platform=apple',
    '--target-name=Dogged',
    `--target=${provider}`,
    `--app-root=${root}`,
    '--podfile-properties-file-path=ios/Podfile.properties.json',
  ]);
  return readSource(provider);
}

const moduleList = generateModuleList();

test('the app asks for exactly the modules that have a contract', () => {
  const requested = readSource('iphone-services.ts').match(/(?<=requireNativeModule\S*\(')\w+/g);

  assert.deepEqual(requested.toSorted(), contracts.map(({ name }) => name).toSorted());
});

for (const { name, functions, events } of contracts) {
  describe(name, () => {
    const swift = () => declaredInSwift(readSource(`modules/${name}.swift`));

    test('is registered with Expo', () => {
      assert.match(moduleList, new RegExp(`\\b${name}\\.self`));
    });

    test('goes by the name that TypeScript asks for', () => {
      assert.equal(swift().name, name);
    });

    test('declares the events that TypeScript listens for', () => {
      assert.deepEqual(swift().events, events);
    });

    test('declares no function that the contract lacks', () => {
      const extra = Object.keys(swift().functions).filter((declared) => !(declared in functions));

      assert.deepEqual(extra, []);
    });

    for (const [functionName, signature] of Object.entries(functions)) {
      test(`declares ${functionName} as TypeScript calls it`, () => {
        assert.deepEqual(swift().functions[functionName], signature);
      });
    }
  });
}
