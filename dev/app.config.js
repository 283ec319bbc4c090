const { expo } = require('../app.json');

// The identifiers are the app's own, so that its development build finds this server.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  userInterfaceStyle: expo.userInterfaceStyle,
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
  platforms: [...expo.platforms, 'web'],
  web: { bundler: 'metro', output: 'single' },
};
