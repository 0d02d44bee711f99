const { createMetroConfig } = require('../config/metro.js');

module.exports = createMetroConfig(__dirname);
