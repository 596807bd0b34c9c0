// The design tokens and the hooks that read them.

export * from './ColorSchemeProvider';
export * from './colors';
export * from './createThemedStyles';
export * from './layout';
export * from './typography';
export * from './windowSize';
