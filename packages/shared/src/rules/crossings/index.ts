// The rules of crossings: directions, geography, hours and alternatives.

export * from './directions';
export * from './geography';
export * from './neighbours';
export * from './openingHours';
