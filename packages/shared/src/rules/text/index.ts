// The wording of waits, directions and dates, for screens, refusals and pushes.

export * from './dateText';
export * from './directionText';
export * from './translateText';
export * from './waitText';
