const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after, test } = require('node:test');

const MAX_BYTES = 4_500_000;

const output = fs.mkdtempSync(path.join(os.tmpdir(), 'dogged-export-'));
after(() => fs.rmSync(output, { recursive: true }));
execFileSync('npx', [
  'expo',
  'export',
  '--platform',
  'ios',
  '--source-maps',
  '--output-dir',
  output,
]);

const readJson = (file) => JSON.parse(fs.readFileSync(path.join(output, file), 'utf8'));
const { bundle, assets } = readJson('metadata.json').fileMetadata.ios;
const { sources } = readJson(`${bundle}.map`);

test('the iPhone bundle holds the screens', () => {
  assert.ok(sources.includes('/app/(tabs)/index.tsx'));
});

test('the iPhone bundle holds nothing from dev/ or test/, and no browser library', () => {
  const standIn = /^\/(dev|test)\/|node_modules\/(sql\.js|react-native-web)\//;

  assert.deepEqual(
    sources.filter((source) => standIn.test(source)),
    [],
  );
});

test('bytecode and assets together are at most 4.5 MB', (context) => {
  const files = [bundle, ...assets.map((asset) => asset.path)];
  const bytes = files.reduce((sum, file) => sum + fs.statSync(path.join(output, file)).size, 0);

  context.diagnostic(`${bytes} bytes`);
  assert.ok(bytes <= MAX_BYTES);
});
