export * from './storage';
export * from './tables';
