const ES_MODULES = [
  '.*react-native.*',
  '@?expo.*',
  '@react-navigation/.*',
  '@gorhom/.*',
  '@shopify/.*',
  'i18n-js',
  'make-plural',
];

module.exports = {
  testTimeout: 30_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/src/**/*.spec.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')})/)`],
  })),
};
