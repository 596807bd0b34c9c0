export * from './countryInfo';
export * from './fuelComparison';
export * from './merge';
export * from './shippedData';
export * from './speedSigns';
