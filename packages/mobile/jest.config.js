// Jest renders the real navigation, sheet, carousel and charts.

// On a cold cache Babel costs many times what esbuild does. It gets the app's own
// code, as in Metro, and the libraries that contain Flow or worklets.
const BABEL_PATTERN =
  '/(packages/(mobile|shared)|test/support|node_modules/(@react-native[^/]*|react-native|@gorhom|react-native-reanimated-carousel))/.*\\.(js|tsx?)$';

module.exports = {
  preset: 'react-native',
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  testTimeout: 60000,
  // The default on two cores is one worker, and more repeat each other's transforms.
  maxWorkers: 2,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  transform: {
    [BABEL_PATTERN]: 'babel-jest',
    // esbuild would apply Node's default-import interop to these.
    '\\.mjs$': 'babel-jest',
    '\\.(js|tsx?)$':
      '<rootDir>/../../test/support/mobile/esbuildTransformer.cjs',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|@gorhom|lucide-react-native|supercluster|kdbush|@formatjs|@notifee))',
  ],
  // Metro resolves the same source. The CommonJS build fails to load in Jest.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
};
