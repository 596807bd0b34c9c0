export * from './countryInfo';
export * from './merge';
export * from './shippedData';
