const { name, slug, scheme, userInterfaceStyle, ios } = require('../app.config');

// This project only serves JavaScript. The native app is built from the repository's root.
module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  platforms: ['ios', 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
};
