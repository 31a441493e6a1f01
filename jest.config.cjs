const project = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  testMatch: ['<rootDir>/test/native/*.test.tsx'],
  setupFiles: ['<rootDir>/test/native/device.tsx'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|lucide-react-native|yaml|uqr|standard-navigation))',
  ],
});

module.exports = { projects: [project('android'), project('ios')], testTimeout: 180_000 };
