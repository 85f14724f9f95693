module.exports = {
  testTimeout: 60_000,
  projects: ['android', 'ios'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.phone.test.{ts,tsx}'],
    clearMocks: true,
    // These packages are published as untranspiled source or as ES modules.
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|iconsax-react-nativejs|immer|react-redux))',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
