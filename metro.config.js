const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

// Expo's default config, plus the debug id that matches a crash report to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// NativeWind's default rem is 14 on a phone and 16 in a browser; 16 gives both the same sizes.
module.exports = withNativeWind(config, { input: './src/global.css', inlineRem: 16 });
