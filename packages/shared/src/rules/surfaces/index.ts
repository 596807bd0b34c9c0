// What the lock screen and the widgets show, and when it changes.

export * from './follow';
export * from './links';
export * from './timeline';
export * from './waitCard';
