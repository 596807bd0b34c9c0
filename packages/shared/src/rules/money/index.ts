export * from './conversion';
export * from './currencies';
export * from './parseAmount';
