const { name, slug, scheme, version, userInterfaceStyle } = require('../app.json').expo;

// The dev client is built from the root project, so no native settings are needed here.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
