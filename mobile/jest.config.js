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
  // From a cold cache, a test's first render also compiles the parts of React Native that it uses.
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{src,test}/**/*.spec.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // Metro follows Socket.IO's `browser` field past these files, which open Node's own sockets.
    moduleNameMapper: { '^(\\..*(?:websocket|polling-xhr|globals))\\.node\\.js$': '$1.js' },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')})/)`],
  })),
};
