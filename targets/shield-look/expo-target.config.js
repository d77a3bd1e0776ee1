const screenTimeTarget = require('../screen-time-target');

module.exports = screenTimeTarget({
  type: 'shield-config',
  name: 'DoggedShieldLook',
  bundleIdentifier: '.shield-look',
});
