export * from './digits';
export * from './read-date';
export * from './read-number';
