const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp } = getConfig(path.resolve(__dirname, '..'), { isPublicConfig: true });

// The app's own configuration, with asset paths relative to this directory.
module.exports = JSON.parse(JSON.stringify(exp).replaceAll('"./assets/', '"../assets/'));
