process.env.TZ = 'Europe/Paris';

// Packages that are published as ES modules, JSX or TypeScript.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@notifee',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  'd3-',
  'internmap',
  'supercluster',
  'kdbush',
  'memoize-one',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/__tests__/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      // jest-expo would follow the types-only entry in tsconfig.json's paths.
      '^react-native-swiper-flatlist$': require.resolve('react-native-swiper-flatlist'),
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(assets|dev|test)/(.*)$': '<rootDir>/$1/$2',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  // A worker's heap grows with each test file, and a large one exceeds Jest's 500 ms exit timeout.
  workerIdleMemoryLimit: '400MB',
};
