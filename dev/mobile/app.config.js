const { name, slug, version, scheme, userInterfaceStyle } = require('../../mobile/app.config');

// Expo Go and the browser preview use none of the native settings.
module.exports = {
  ...{ name, slug, version, scheme, userInterfaceStyle },
  platforms: ['ios', 'android', 'web'],
};
