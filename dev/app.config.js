const {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
} = require('../app.config.js');

// Icons, permissions and file associations apply to native builds, which use the repository root.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  web: { output: 'single' },
};
