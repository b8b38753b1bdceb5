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

/** The tests of what Android does differently. iOS runs these and all the others. */
const ON_BOTH_PHONES = 'notifications,ringing,speech,timerModel,backup*,share*,screenReader*';

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testPathIgnorePatterns: ['/src/domain/', '\\.node\\.test\\.ts$'],
  setupFilesAfterEnv: ['<rootDir>/test/setupPhone.ts'],
  // As Metro builds it, with React Compiler.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {caller: {name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true}},
    ],
  },
  moduleNameMapper: {
    // Metro takes the sheet's source. In its CommonJS build, worklets capture whole modules.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    // As in metro.config.js.
    'vector-icons/MaterialCommunityIcons$': '<rootDir>/src/components/Icon.tsx',
  },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
});

module.exports = {
  // On a fresh machine, the first test also waits for Babel to compile React Native.
  testTimeout: 400_000,
  // Each worker compiles the same modules at first, and `npm test` runs other stages beside this.
  maxWorkers: '50%',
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
    {...phone('android'), testMatch: [`**/{${ON_BOTH_PHONES}}.test.ts`]},
  ],
};
