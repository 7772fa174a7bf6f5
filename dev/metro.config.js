const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.dirname(__dirname);

// This directory is a second Expo project that shares the repository's source and packages.
const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
config.resolver.nodeModulesPaths = [path.join(repositoryRoot, 'node_modules')];

// Start Expo from this directory. NativeWind locates its compiled styles from the working
// directory, and otherwise leaves a phone without any style.
module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'src/global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
