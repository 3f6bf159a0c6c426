export * from './memoize';
export * from './sequences';
