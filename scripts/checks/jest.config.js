module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/scripts/checks'],
  transform: { '\\.ts$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  testTimeout: 600_000,
  verbose: true,
};
