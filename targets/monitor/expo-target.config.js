const screenTimeTarget = require('../screen-time-target');

module.exports = screenTimeTarget({
  type: 'device-activity-monitor',
  name: 'DoggedMonitor',
  bundleIdentifier: '.monitor',
});
