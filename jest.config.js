const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'gifted-charts-core',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/test/environment.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
  };
}

module.exports = {
  // The first screen test on an empty Babel cache also compiles React Native.
  testTimeout: 120_000,
  // Each test file leaves a copy of React Native on its worker's heap.
  workerIdleMemoryLimit: '400MB',
  projects: [
    createProject('ios', ['<rootDir>/{src,test}/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/{test/acceptance,src/services/device}/*.test.{ts,tsx}']),
  ],
};
