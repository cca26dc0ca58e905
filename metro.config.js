const { getSentryExpoConfig } = require("@sentry/react-native/metro");

// Expo's default configuration, with a debug id in each bundle and its source map.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
