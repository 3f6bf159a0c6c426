export * from './phone-number';
export * from './rent-message';
