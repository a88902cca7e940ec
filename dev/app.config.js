const { name, slug, scheme, version, orientation, android } = require('../app.config');

// The phone's native side comes from the root config. This one only serves JavaScript.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  android: { package: android.package },
  platforms: ['android', 'web'],
};
