const screenTimeTarget = require('../screen-time-target');

module.exports = screenTimeTarget({
  type: 'shield-action',
  name: 'DoggedShieldAction',
  bundleIdentifier: '.shield-action',
});
