const { icon, ios, android, web, plugins, ...sharedConfig } = require('../app.config.js');

// Icons, permissions and file associations apply to native builds, which use the repository root.
module.exports = { ...sharedConfig, web: { output: web.output } };
