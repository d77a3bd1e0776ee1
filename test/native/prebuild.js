const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const plist = require('@expo/plist').default;
const { IOSConfig } = require('expo/config-plugins');

const { getPbxproj, getBuildConfigurationsForListId, isNotComment, unquote } = IOSConfig.XcodeUtils;

const REPOSITORY = path.resolve(__dirname, '../..');
const INPUTS = ['app.config.js', 'package.json', 'assets', 'modules', 'targets'];
// Not the defaults, so that an id written out anywhere else fails a check.
const BUNDLE_ID = 'org.example.nag';
const TEAM_ID = 'EXAMPLE123';

/** Generates the Xcode project in a copy that goes when the process ends. */
function prebuild() {
  const root = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'dogged-prebuild-')));
  process.on('exit', () => fs.rmSync(root, { recursive: true }));
  for (const input of INPUTS) {
    fs.cpSync(path.join(REPOSITORY, input), path.join(root, input), { recursive: true });
  }
  fs.symlinkSync(path.join(REPOSITORY, 'node_modules'), path.join(root, 'node_modules'));
  runTool(root, 'expo', ['prebuild', '--platform', 'ios', '--no-install']);

  return {
    root,
    targets: readTargets(root),
    readPlist: (file) => plist.parse(fs.readFileSync(path.join(root, 'ios', file), 'utf8')),
  };
}

function runTool(root, tool, args) {
  execFileSync(path.join(root, 'node_modules/.bin', tool), args, {
    cwd: root,
    stdio: 'pipe',
    encoding: 'utf8',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      DOGGED_BUNDLE_ID: BUNDLE_ID,
      DOGGED_TEAM_ID: TEAM_ID,
    },
  });
}

/** Each target's name, its files from `modules` and `targets`, and its build settings. */
function readTargets(root) {
  const project = getPbxproj(root);

  return IOSConfig.Target.getNativeTargets(project).map(([id, target]) => ({
    name: unquote(target.name),
    files: readMembers(project.hash.project.objects, id),
    setting(key) {
      const builds = getBuildConfigurationsForListId(project, target.buildConfigurationList);
      const [debug, release] = builds.map(([, build]) => unquote(String(build.buildSettings[key])));
      if (debug !== release) throw new Error(`${key} differs between Debug and Release`);
      return release;
    },
  }));
}

/** An exception takes a file out of a target that owns its folder, and adds it to any other. */
function readMembers(objects, targetId) {
  const owned = objects.PBXNativeTarget[targetId].fileSystemSynchronizedGroups;
  const groups = Object.entries(objects.PBXFileSystemSynchronizedRootGroup).filter(isNotComment);

  return groups.flatMap(([id, group]) => {
    // A path starts from targets/ or from its sibling ios/.
    const folder = path.join('targets', unquote(group.path));
    const isOwned = owned.some(({ value }) => value === id);
    const exceptions = (group.exceptions ?? [])
      .map(({ value }) => objects.PBXFileSystemSynchronizedBuildFileExceptionSet[value])
      .filter(({ target }) => target === targetId)
      .flatMap(({ membershipExceptions }) => membershipExceptions)
      .map((file) => path.join(folder, unquote(file)));
    return listFolder(folder).filter(
      (file) => path.extname(file) !== '' && isOwned !== exceptions.includes(file),
    );
  });
}

/** The paths of the files and folders under one of the project's folders. */
function listFolder(folder, root = REPOSITORY) {
  const entries = fs.readdirSync(path.join(root, folder), { recursive: true });
  return entries.map((entry) => path.join(folder, entry)).sort();
}

function readSource(file) {
  return fs.readFileSync(path.resolve(REPOSITORY, file), 'utf8');
}

module.exports = { BUNDLE_ID, TEAM_ID, listFolder, prebuild, readSource, runTool };
