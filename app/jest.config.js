// Each platform compiles React Native afresh, which takes most of the time.
const platforms = process.env.THOROUGH ? ['android', 'ios'] : ['android'];

module.exports = {
  testTimeout: 60_000,
  projects: platforms.map((platform) => ({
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
