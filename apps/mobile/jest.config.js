const ESM_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@shopify',
  '@reduxjs',
  'd3-.*',
  'immer',
  'internmap',
  'lucide-react-native',
  'nativewind',
  'react-redux',
  'standard-navigation',
  'victory-native',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transform: { '\\.(m?js|tsx?)$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^axios$': require.resolve('axios'),
  },
};

// Screens (*.test.tsx) run under both phone presets. Logic (*.test.ts) runs once, in plain Node.
const phoneProjects = ['ios', 'android'].map((platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  testEnvironment: '<rootDir>/test/environment.js',
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
  },
  setupFiles: ['@shopify/react-native-skia/jestSetup.js', '<rootDir>/test/native-mocks.js'],
}));

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    ...phoneProjects,
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/fixed-clock.ts'],
    },
  ],
};
