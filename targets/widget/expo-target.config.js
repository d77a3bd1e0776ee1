const APP_GROUPS = 'com.apple.security.application-groups';

module.exports = ({ ios }) => ({
  type: 'widget',
  name: 'DoggedWidget',
  displayName: 'Dogged',
  bundleIdentifier: '.widget',
  deploymentTarget: ios.deploymentTarget,
  frameworks: ['UserNotifications'],
  entitlements: { [APP_GROUPS]: ios.entitlements[APP_GROUPS] },
});
