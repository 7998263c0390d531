const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite loads its WebAssembly build as an asset on web.
config.resolver.assetExts.push('wasm');

module.exports = config;
