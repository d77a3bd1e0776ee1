const FAMILY_CONTROLS = 'com.apple.developer.family-controls';
const APP_GROUPS = 'com.apple.security.application-groups';

/** Screen Time extensions inherit nothing from the app, so each is handed what it needs. */
module.exports = function screenTimeTarget(target) {
  return ({ ios }) => ({
    ...target,
    displayName: 'Dogged',
    deploymentTarget: ios.deploymentTarget,
    entitlements: { [FAMILY_CONTROLS]: true, [APP_GROUPS]: ios.entitlements[APP_GROUPS] },
  });
};
