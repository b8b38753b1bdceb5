const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testPathIgnorePatterns: ['/src/domain/', '\\.node\\.test\\.ts$'],
  setupFilesAfterEnv: ['<rootDir>/test/setupPhone.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/{src/domain,scripts,plugins}/**/*.test.ts',
        '<rootDir>/**/*.node.test.ts',
      ],
      transform: {'\\.[jt]sx?$': ['babel-jest', {caller: {preserveEnvVars: true}}]},
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
    },
    phone('ios'),
    phone('android'),
  ],
};
