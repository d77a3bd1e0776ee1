// Set these two before building. Every target's id and the app group follow from them.
const bundleIdentifier = process.env.DOGGED_BUNDLE_ID ?? 'app.dogged.reminders';
const appleTeamId = process.env.DOGGED_TEAM_ID;

/** Apple's codes for why the app and its libraries call each restricted API. */
const apiReasons = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'], // The app's own preferences.
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'], // Files in its own containers.
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'], // Timers.
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'], // Room to write a file.
};

module.exports = {
  name: 'Dogged',
  slug: 'dogged',
  scheme: 'dogged',
  version: require('./package.json').version,
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier,
    appleTeamId,
    buildNumber: '1',
    deploymentTarget: '18.0',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSSupportsLiveActivities: true },
    entitlements: {
      'com.apple.developer.family-controls': true,
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': [`group.${bundleIdentifier}`],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(apiReasons).map(([api, reasons]) => ({
        NSPrivacyAccessedAPIType: api,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  // Compiles modules/ into the app target, where it can see targets/_shared.
  experiments: { inlineModules: { watchedDirectories: ['modules'] } },
  plugins: [
    ['expo-router', { sitemap: false }],
    '@bacons/apple-targets',
    './targets/keep-screen-time-out-of-widget',
    // Without scene support, an app built with Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Dogged uses the camera for a photo that proves a task is done.',
        photosPermission: 'Dogged lets you choose a photo that proves a task is done.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#FFFBFE',
        dark: { image: './assets/splash.png', backgroundColor: '#10131C' },
      },
    ],
  ],
};
