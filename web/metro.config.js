const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The QR decoder is served with the app, not from its maker's CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
