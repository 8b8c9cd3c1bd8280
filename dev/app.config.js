const { name, slug, scheme, version, orientation, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['android', 'ios', 'web'],
  web: { output: 'single', favicon: '../assets/icons/logo.png' },
};
