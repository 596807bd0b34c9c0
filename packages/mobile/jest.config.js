// Jest renders the real navigation, sheet, carousel and charts.

module.exports = {
  preset: 'react-native',
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  testTimeout: 60000,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|@gorhom|lucide-react-native|supercluster|kdbush|@formatjs|@notifee))',
  ],
  // Metro resolves the same source. The CommonJS build fails to load in Jest.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
};
