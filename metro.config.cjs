const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The address is written into the bundle, so a cache made for another address must not be used.
  cacheVersion: process.env.TANKER_API_URL ?? 'local',
});
