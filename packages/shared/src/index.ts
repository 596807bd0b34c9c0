// The rules, contracts and messages that the app and the server share.
// Nothing here performs I/O or reads the clock.

export * from './contracts';
export * from './messages';
export * from './rules/alerts';
export * from './rules/calendarDate';
export * from './rules/crossings';
export * from './rules/duration';
export * from './rules/guide';
export * from './rules/money';
export * from './rules/plans';
export * from './rules/schengen';
export * from './rules/statistics';
export * from './rules/surfaces';
export * from './rules/text';
export * from './rules/trends';
export * from './rules/waits';
