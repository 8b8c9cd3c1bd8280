const { name, slug, scheme, version, orientation, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['android', 'ios', 'web'],
  web: { output: 'single', favicon: require.resolve('../assets/icons/logo.png') },
};
