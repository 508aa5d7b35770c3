const { name, slug, version, scheme, orientation, userInterfaceStyle, extra } = require('../app.config');

// Native settings come from the root configuration when a development build is compiled.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  extra,
  platforms: ['ios', 'android', 'web'],
  web: { lang: 'de' },
  experiments: { reactCompiler: true },
};
