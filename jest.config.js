// Far from UTC and from every zone in the tests, so that nothing can lean on the computer's own.
process.env.TZ = 'Pacific/Chatham';

const common = {
  roots: ['<rootDir>/tests'],
  setupFiles: ['<rootDir>/tests/support/seeded.js'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/tests/support/empty-module.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^~(app|tools|tests)/(.*)$': '<rootDir>/$1/$2',
  },
};

const phone = (platform) => {
  // jest-expo's watch plugins are options of a whole run, which a project may not set.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    ...common,
    displayName: platform,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/screen-setup.js'],
    moduleNameMapper: { ...common.moduleNameMapper, ...preset.moduleNameMapper },
    setupFiles: [
      ...preset.setupFiles,
      ...common.setupFiles,
      '<rootDir>/tests/support/phone-modules.js',
    ],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|nativewind|@shopify/flash-list|@gorhom|country-to-currency))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
    },
    phone('android'),
    phone('ios'),
  ],
};
