const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const { addPreviewRoutes } = require('./server/previewRoutes');

const config = getDefaultConfig(__dirname);

config.watchFolders.push(path.join(__dirname, '../src'), path.join(__dirname, '../assets'));
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = addPreviewRoutes;

module.exports = config;
