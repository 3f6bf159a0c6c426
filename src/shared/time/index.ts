export * from './calendar';
export * from './local-time';
export * from './types';
export * from './zone-offsets';
