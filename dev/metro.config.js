const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo watches only the workspaces, and the app's source lies above this one.
config.watchFolders = [path.dirname(__dirname)];

// In a browser, expo-sqlite is a WebAssembly file.
config.resolver.assetExts.push('wasm');

module.exports = config;
