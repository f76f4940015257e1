const ES_MODULE_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>', '<rootDir>/../test/phone', '<rootDir>/../dev/app'],
  testMatch: ['**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/../test/phone/support/setup.js'],
  moduleNameMapper: { '^doorsill-adapters$': '<rootDir>/../test/phone/support/adapters.js' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./babel.config.js'),
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES})`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000, maxWorkers: 2 };
