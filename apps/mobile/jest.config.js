function project(platform, testMatch) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: ['<rootDir>/jest', '<rootDir>/src'],
    testMatch,
    transform: {
      '\\.(m?js|tsx?)$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
    },
    // pnpm keeps every package under node_modules/.pnpm, and these ship as source or ES modules.
    transformIgnorePatterns: [
      'node_modules/(?!\\.pnpm/|@?react-native|@bugsnag|expo|uuid|@react-navigation|standard-navigation)',
    ],
    globalSetup: '<rootDir>/jest/start-server.ts',
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    project('ios', ['**/*.jest.ts?(x)', '!**/*.android.jest.*']),
    project('android', ['**/*.android.jest.ts?(x)']),
  ],
};
