const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { API_PORT, PELMET_API_URL, PELMET_SENTRY_DSN } = process.env;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these values, so a cached transform is valid only for the same ones.
  cacheVersion: JSON.stringify([API_PORT, PELMET_API_URL, PELMET_SENTRY_DSN]),
  resolver: {
    blockList: [
      /[\\/]server[\\/]\.\w+[\\/]/,
      /[\\/]build[\\/](cache|media|preview|screenshots|test-results)[\\/]/,
    ],
  },
});
