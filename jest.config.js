// Tests in these directories need no React Native, so they run once, in plain Node.
const LOGIC_DIRECTORIES = [
  'src/atoms',
  'src/domain',
  'src/lib',
  'src/storage',
  'test/integration',
].map((directory) => `<rootDir>/${directory}/`);

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'react-error-boundary',
];

const PLAIN_BABEL_OPTIONS = { configFile: false, presets: ['babel-preset-expo'] };

const ALIASES = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };

const createPlatformProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: {
    // Packages need neither NativeWind nor the React Compiler, and both slow the first run.
    '/node_modules/.*\\.[jt]sx?$': [
      'babel-jest',
      { ...PLAIN_BABEL_OPTIONS, caller: { name: 'metro', bundler: 'jest', platform } },
    ],
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch,
  testPathIgnorePatterns: LOGIC_DIRECTORIES,
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    ...ALIASES,

    // The CommonJS builds of these packages load every lazy export of react-native.
    '^(@gorhom/bottom-sheet|react-native-draggable-flatlist)$': '<rootDir>/node_modules/$1/src',
  },
});

module.exports = {
  maxWorkers: '100%',
  testSequencer: './test/TestSequencer.js',
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: LOGIC_DIRECTORIES.map((directory) => `${directory}**/*.test.ts`),
      transform: {
        '\\.ts$': ['babel-jest', PLAIN_BABEL_OPTIONS],
      },
      moduleNameMapper: ALIASES,
    },
    createPlatformProject('ios', ['<rootDir>/{src,test}/**/*.test.{ts,tsx}']),

    // Android repeats the acceptance checks, and the tests whose code differs by platform.
    createPlatformProject('android', [
      '<rootDir>/src/device/**/*.test.ts',
      '<rootDir>/test/acceptance/{specification,device}.test.tsx',
    ]),
  ],
};
