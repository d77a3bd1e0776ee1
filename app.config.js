// Set these two before building. Every target's id and the app group follow from them.
const bundleIdentifier = process.env.DOGGED_BUNDLE_ID ?? 'app.dogged.reminders';
const appleTeamId = process.env.DOGGED_TEAM_ID;

module.exports = {
  name: 'Dogged',
  slug: 'dogged',
  scheme: 'dogged',
  version: require('./package.json').version,
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier, appleTeamId, deploymentTarget: '18.0' },
  plugins: [
    'expo-router',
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
