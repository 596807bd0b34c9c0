export * from './evaluateAlert';
